import { useStore } from 'zustand';

import { COLUMN_TYPES } from '../../data/columnTypes';
import { DATE_ORDER_OPTIONS, DECIMAL_SEPARATOR_OPTIONS } from '../../data/importChoices';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import SelectField from '../SelectField';
import ReadingFields from './ReadingFields';

function toColumnOption({ index, name, type }) {
  return { value: index, label: name, description: COLUMN_TYPES[type].label, icon: COLUMN_TYPES[type].icon };
}

/** Overrides what `preview` detected. A preview that failed has only the text options. */
const ImportOptionsSheet = ({ store, preview, onSelectColumn, onClose }) => {
  const { options, updateOptions, resetOptions } = useStore(store);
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
      <ReadingFields preview={preview} options={options} onChange={updateOptions} />
      {!preview.error && (
        <>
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
