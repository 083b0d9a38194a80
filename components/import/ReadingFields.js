import { DELIMITER_OPTIONS, ENCODING_OPTIONS } from '../../data/importChoices';
import SelectField from '../SelectField';

const MAX_EXCERPT_LENGTH = 70;

function toRowOption({ index, cells }) {
  const text = cells.filter((cell) => cell.trim() !== '').join(' · ');
  const description = text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
  return { value: index, label: `Row ${index + 1}`, description };
}

/** Overrides how the table is found in a file. A `preview` that failed has no rows to choose from. */
const ReadingFields = ({ preview, options, onChange }) => (
  <>
    {preview.sourceType === 'csv' && (
      <>
        <SelectField
          label="Delimiter"
          options={DELIMITER_OPTIONS}
          value={preview.delimiter}
          // Another delimiter gives other columns.
          onChange={(delimiter) => onChange({ delimiter, columnOverrides: {} })}
        />
        <SelectField
          label="Text encoding"
          placeholder="Automatic"
          options={ENCODING_OPTIONS}
          value={options.encoding ?? preview.encoding}
          onChange={(encoding) => onChange({ encoding })}
        />
      </>
    )}
    {!preview.error && (
      <SelectField
        label={options.hasHeader === false ? 'First row' : 'Header row'}
        hint="The rows above it are left out."
        options={preview.startRowChoices.map(toRowOption)}
        value={preview.startRowIndex}
        onChange={(startRowIndex) => onChange({ startRowIndex })}
      />
    )}
  </>
);

export default ReadingFields;
