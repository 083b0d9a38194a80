import { useStore } from 'zustand';

import { COLUMN_TYPES } from '../../data/columnTypes';
import {
  DATE_ORDER_OPTIONS,
  DECIMAL_SEPARATOR_OPTIONS,
  DELIMITER_OPTIONS,
  ENCODING_OPTIONS,
} from '../../data/importChoices';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import SelectField from '../SelectField';

const MAX_EXCERPT_LENGTH = 70;

function toRowOption({ index, cells }) {
  const text = cells.filter((cell) => cell.trim() !== '').join(' · ');
  const description = text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
  return { value: index, label: `Row ${index + 1}`, description };
}

function toColumnOption({ index, name, type }) {
  return { value: index, label: name, description: COLUMN_TYPES[type].label, icon: COLUMN_TYPES[type].icon };
}

/** Overrides what `preview` detected. A preview that failed has only the text options. */
const ImportOptionsSheet = ({ store, preview, onSelectColumn, onClose }) => {
  const { options, updateOptions, resetOptions, selectDelimiter } = useStore(store);
  const getAnswer = (key) =>
    options[key] ?? preview.questions.find((question) => question.key === key)?.value;

  const footer = (
    <ButtonRow>
      <Button label="Reset" variant="neutral" onPress={resetOptions} />
      <Button label="Done" onPress={onClose} />
    </ButtonRow>
  );

  return (
    <BottomSheet title="Import options" footer={footer} onClose={onClose}>
      {preview.sourceType === 'csv' && (
        <>
          <SelectField
            label="Delimiter"
            options={DELIMITER_OPTIONS}
            value={preview.delimiter}
            onChange={selectDelimiter}
          />
          <SelectField
            label="Text encoding"
            placeholder="Automatic"
            options={ENCODING_OPTIONS}
            value={options.encoding ?? preview.encoding}
            onChange={(encoding) => updateOptions({ encoding })}
          />
        </>
      )}
      {!preview.error && (
        <>
          <SelectField
            label={options.hasHeader === false ? 'First row' : 'Header row'}
            hint="The rows above it are left out."
            options={preview.startRowChoices.map(toRowOption)}
            value={preview.startRowIndex}
            onChange={(startRowIndex) => updateOptions({ startRowIndex })}
          />
          <SelectField
            label="Decimal separator"
            hint="For columns whose numbers fit both."
            placeholder="Automatic"
            options={DECIMAL_SEPARATOR_OPTIONS}
            value={getAnswer('decimalSeparator')}
            onChange={(decimalSeparator) => updateOptions({ decimalSeparator })}
          />
          <SelectField
            label="Date order"
            hint="For columns whose dates fit more than one."
            placeholder="Automatic"
            options={DATE_ORDER_OPTIONS}
            value={getAnswer('dateOrder')}
            onChange={(dateOrder) => updateOptions({ dateOrder })}
          />
          <SelectField
            label="Column type"
            placeholder="Choose a column"
            options={preview.columns.map(toColumnOption)}
            onChange={onSelectColumn}
          />
        </>
      )}
    </BottomSheet>
  );
};

export default ImportOptionsSheet;
