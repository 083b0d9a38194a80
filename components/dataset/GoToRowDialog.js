import { useState } from 'react';

import { formatInteger } from '../../utils/formatNumber';
import Dialog from '../Dialog';
import TextField from '../TextField';

const ROW_NUMBER_PATTERN = /^\d+$|^\d{1,3}([,. ]\d{3})+$/;

/** Asks for a row number from 1 to `rowCount`, passes it to `onSubmit` and closes. */
const GoToRowDialog = ({ rowCount, onSubmit, onClose }) => {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const rangeText = `1 to ${formatInteger(rowCount)}`;

  function handleSubmit() {
    const rowNumber = ROW_NUMBER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : 0;
    if (rowNumber < 1 || rowNumber > rowCount) {
      setIsInvalid(true);
      return;
    }
    onClose();
    onSubmit(rowNumber);
  }

  return (
    <Dialog title="Go to row" confirmLabel="Go" onConfirm={handleSubmit} onCancel={onClose}>
      <TextField
        label="Row number"
        placeholder={rangeText}
        value={text}
        error={isInvalid && `Enter a number from ${rangeText}.`}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        keyboardType="number-pad"
        returnKeyType="go"
        autoFocus
      />
    </Dialog>
  );
};

export default GoToRowDialog;
