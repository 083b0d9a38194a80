import { StyleSheet, View } from 'react-native';

import { describeQuestion } from '../../analysis/detection/describeQuestion';
import { spacing } from '../../theme/tokens';
import OptionCard from '../OptionCard';
import Section from '../Section';

const ICONS = { dateOrder: 'calendar-outline', decimalSeparator: 'calculator-outline' };

/** Asks how to read values that fit several formats, showing what each answer makes of an example. */
const ImportQuestion = ({ question, value = question.value, onChange }) => {
  const { title, message, choices } = describeQuestion(question);
  return (
    <Section title={title} description={message}>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {choices.map((choice) => (
          <OptionCard
            key={choice.value}
            icon={ICONS[question.key]}
            label={choice.label}
            description={choice.reading}
            isSelected={choice.value === value}
            onPress={() => onChange({ [question.key]: choice.value })}
            style={styles.choice}
          />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexBasis: 160 },
});

export default ImportQuestion;
