import { useState } from 'react';

import { toSheetOption } from '../../data/importChoices';
import BottomSheet from '../BottomSheet';
import Icon from '../Icon';
import ReadingFields from '../import/ReadingFields';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SelectField from '../SelectField';

/** The newer file, and the choices that decide how its table is read. */
const UpdateSource = ({ file, update: { preview, options }, onPickFile, onChangeChoices }) => {
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const isCsv = preview.sourceType === 'csv';

  // The screen below shows the progress of reading the file again.
  function handleChangeOptions(fields) {
    setAreOptionsOpen(false);
    onChangeChoices(fields);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="document-outline"
          label={file.name}
          description="Choose another file"
          trailing={<Icon name="chevron-forward" />}
          onPress={onPickFile}
        />
        {(isCsv || !preview.error) && (
          <ListRow
            icon="options-outline"
            label="Import options"
            description={isCsv ? 'Delimiter, encoding and header row' : 'Header row'}
            trailing={<Icon name="chevron-forward" />}
            onPress={() => setAreOptionsOpen(true)}
          />
        )}
      </RowGroup>
      {preview.sheets.length > 1 && (
        <SelectField
          label="Sheet"
          options={preview.sheets.map(toSheetOption)}
          value={preview.sheetName}
          onChange={(sheetName) => onChangeChoices({ sheetName, startRowIndex: undefined })}
        />
      )}
      {areOptionsOpen && (
        <BottomSheet title="Import options" onClose={() => setAreOptionsOpen(false)}>
          <ReadingFields preview={preview} options={options} onChange={handleChangeOptions} />
        </BottomSheet>
      )}
    </>
  );
};

export default UpdateSource;
