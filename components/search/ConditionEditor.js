import { StyleSheet, View } from 'react-native';

import { changeDraftColumn, listValueKeys } from '../../analysis/conditionDrafts';
import { MAX_SEARCH_TEXT_LENGTH } from '../../analysis/filters';
import { getExampleCell } from '../../analysis/typedValues';
import { toColumnOption } from '../../data/columnTypes';
import { spacing } from '../../theme/tokens';
import { getUserMessage } from '../../utils/messages';
import ButtonRow from '../ButtonRow';
import SelectField from '../SelectField';
import ValueField from '../ValueField';

const ORDER_DESCRIPTIONS = {
  text: ['Later in the alphabet', 'Earlier in the alphabet'],
  date: ['After', 'Before'],
};

function listOperatorOptions({ type }) {
  const [greater, less] = ORDER_DESCRIPTIONS[type] ?? ['Greater than', 'Less than'];
  const options = [
    { value: 'contains', label: 'contains', description: 'Part of the text, in any case' },
    { value: 'eq', label: '=', description: type === 'date' ? 'On that day, or at that time' : 'Equal to' },
    { value: 'gt', label: '>', description: greater },
    { value: 'lt', label: '<', description: less },
    { value: 'between', label: 'between', description: 'Both ends included' },
    { value: 'empty', label: 'is empty', description: 'The cell has no value' },
  ];
  const mismatchOptions = [
    { value: 'mismatched', label: 'is mismatched', description: "Not of the column's type" },
    { value: 'valueless', label: 'is empty or mismatched', description: 'What charts show as (blank)' },
  ];
  return type === 'text' ? options : [...options, ...mismatchOptions];
}

/** The column, operator and values of one condition. `entry` comes from `useSearchForm`. */
const ConditionEditor = ({ columns, entry: { draft, column, errors }, onChange }) => {
  const valueKeys = listValueKeys(draft.operator);
  const labels = valueKeys.length === 2 ? { value: 'From', value2: 'To' } : { value: 'Value' };
  const fieldColumn = draft.operator === 'contains' ? { ...column, type: 'text' } : column;

  const handleColumnChange = (columnId) =>
    onChange(
      changeDraftColumn(
        draft,
        column,
        columns.find(({ id }) => id === columnId),
      ),
    );

  return (
    <View style={styles.editor}>
      <ButtonRow>
        <SelectField
          label="Column"
          options={columns.map(toColumnOption)}
          value={column.id}
          onChange={handleColumnChange}
        />
        <SelectField
          label="Operator"
          options={listOperatorOptions(column)}
          value={draft.operator}
          onChange={(operator) => onChange({ ...draft, operator })}
        />
      </ButtonRow>
      {valueKeys.length > 0 && (
        // A date and its picker need the whole width of a phone.
        <View style={[styles.values, column.type !== 'date' && styles.sideBySide]}>
          {valueKeys.map((key) => (
            <View key={key} style={column.type !== 'date' && styles.value}>
              <ValueField
                column={fieldColumn}
                label={labels[key]}
                value={draft[key]}
                placeholder={fieldColumn.type === 'text' ? 'Text to find' : `e.g. ${getExampleCell(column)}`}
                error={errors[key] && getUserMessage(errors[key])}
                maxLength={MAX_SEARCH_TEXT_LENGTH}
                returnKeyType="search"
                onChangeText={(text) => onChange({ ...draft, [key]: text })}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  values: { rowGap: spacing.sm, columnGap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  value: { flex: 1 },
});

export default ConditionEditor;
