import { COLUMN_TYPES } from '../../data/columnTypes';
import { DATE_ORDER_OPTIONS, DECIMAL_SEPARATOR_OPTIONS } from '../../data/importChoices';
import SelectField from '../SelectField';

const TYPE_OPTIONS = Object.entries(COLUMN_TYPES).map(([value, type]) => ({ value, ...type }));

/** The fields that set how a column is read. `onChange` receives `{ type }`, `{ decimalSeparator }` or `{ dateOrder }`. */
const ColumnFormatFields = ({ type, format, onChange }) => (
  <>
    <SelectField
      label="Type"
      options={TYPE_OPTIONS}
      value={type}
      onChange={(value) => onChange({ type: value })}
    />
    {type === 'number' && (
      <SelectField
        label="Decimal separator"
        options={DECIMAL_SEPARATOR_OPTIONS}
        value={format.decimalSeparator ?? '.'}
        onChange={(decimalSeparator) => onChange({ decimalSeparator })}
      />
    )}
    {type === 'date' && (
      <SelectField
        label="Date order"
        options={DATE_ORDER_OPTIONS}
        value={format.dateOrder}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
    )}
  </>
);

export default ColumnFormatFields;
