import { useState } from 'react';

import Dialog from '../Dialog';
import ImportQuestion from './ImportQuestion';

/** Asks the `questions` that only the whole file raised, and passes the options that answer them. */
const ImportQuestionsDialog = ({ questions, onAnswer, onCancel }) => {
  const [answers, setAnswers] = useState({});
  return (
    <Dialog
      title="Before the import finishes"
      confirmLabel="Continue"
      onConfirm={() => onAnswer(answers)}
      onCancel={onCancel}
    >
      {questions.map((question) => (
        <ImportQuestion
          key={question.key}
          question={question}
          value={answers[question.key]}
          onChange={(answer) => setAnswers({ ...answers, ...answer })}
        />
      ))}
    </Dialog>
  );
};

export default ImportQuestionsDialog;
