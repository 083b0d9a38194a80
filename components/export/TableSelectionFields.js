import { toColumnOption } from '../../data/columnTypes';
import { formatInteger } from '../../utils/formatNumber';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Section from '../Section';
import SelectField from '../SelectField';
import TextField from '../TextField';

/** Chooses the columns and the row range of `table`. `form` is `{ columnIds, firstText, lastText }`. */
const TableSelectionFields = ({ table, form, firstError, lastError, onChange }) => {
  const { columns, rowCount, filterText, sortText } = table;
  const { columnIds } = form;
  const hasEveryColumn = columnIds.length === columns.length;
  const rowFieldProps = { keyboardType: 'number-pad', returnKeyType: 'done', maxLength: 7 };
  return (
    <Section
      title="Contents"
      description={[filterText, sortText].filter(Boolean).join(' · ')}
      action={
        <Button
          label={hasEveryColumn ? 'Clear columns' : 'All columns'}
          variant="plain"
          isCompact
          onPress={() => onChange({ columnIds: hasEveryColumn ? [] : columns.map(({ id }) => id) })}
        />
      }
    >
      <SelectField
        label="Columns"
        hint={`${formatInteger(columnIds.length)} of ${formatInteger(columns.length)} chosen`}
        error={columnIds.length === 0 ? 'Choose at least one column.' : null}
        options={columns.map(toColumnOption)}
        value={columnIds}
        maxCount={columns.length}
        onChange={(chosenIds) => onChange({ columnIds: chosenIds })}
      />
      {rowCount > 1 && (
        <ButtonRow>
          <TextField
            label="From row"
            placeholder="1"
            error={firstError}
            value={form.firstText}
            onChangeText={(firstText) => onChange({ firstText })}
            {...rowFieldProps}
          />
          <TextField
            label="To row"
            placeholder={String(rowCount)}
            error={lastError}
            value={form.lastText}
            onChangeText={(lastText) => onChange({ lastText })}
            {...rowFieldProps}
          />
        </ButtonRow>
      )}
    </Section>
  );
};

export default TableSelectionFields;
