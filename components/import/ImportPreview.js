import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { toSheetOption } from '../../data/importChoices';
import { formatCount } from '../../utils/formatNumber';
import { getUserMessage } from '../../utils/messages';
import Banner from '../Banner';
import PreviewTable from '../PreviewTable';
import ScrollContent from '../ScrollContent';
import Section from '../Section';
import SelectField from '../SelectField';
import ImportColumnSheet from './ImportColumnSheet';
import ImportOptionsSheet from './ImportOptionsSheet';
import ImportQuestion from './ImportQuestion';
import ImportSummary from './ImportSummary';

function describeRows({ rows, rowCount }) {
  if (rows.length === 0) return 'There are no rows below the header.';
  if (rowCount === rows.length) return 'Tap a column to change its type.';
  return `The first ${formatCount(rows.length, 'row')}. Tap a column to change its type; otherwise all rows decide it.`;
}

/** The start of the file as it would be imported, with the controls that change how it is read. */
const ImportPreview = ({ store, preview, isLocked }) => {
  const { options, updateOptions, selectSheet, overrideColumn } = useStore(store);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [columnIndex, setColumnIndex] = useState(null);
  const column = preview.columns?.[columnIndex];
  const handleOpenOptions = () => setAreOptionsOpen(true);

  function handleSelectColumn(index) {
    setAreOptionsOpen(false);
    setColumnIndex(index);
  }

  return (
    <ScrollContent style={isLocked && styles.locked} aria-hidden={isLocked}>
      {preview.sheets.length > 1 && (
        <SelectField
          label="Sheet"
          hint={`This workbook has ${formatCount(preview.sheets.length, 'sheet')}.`}
          options={preview.sheets.map(toSheetOption)}
          value={options.sheetName ?? preview.sheetName}
          onChange={selectSheet}
        />
      )}
      {preview.error ? (
        <Banner
          tone="error"
          message={getUserMessage(preview.error)}
          actionLabel="Options"
          onAction={preview.sourceType === 'csv' ? handleOpenOptions : undefined}
        />
      ) : (
        <>
          <ImportSummary
            preview={preview}
            hasHeader={options.hasHeader ?? true}
            onChangeHasHeader={(hasHeader) => updateOptions({ hasHeader })}
            onOpenOptions={handleOpenOptions}
          />
          {preview.questions.map((question) => (
            <ImportQuestion key={question.key} question={question} onChange={updateOptions} />
          ))}
          {preview.notices.length > 0 && <Banner message={preview.notices.join(' ')} />}
          <Section title="Preview" description={describeRows(preview)}>
            <PreviewTable columns={preview.columns} rows={preview.rows} onPressColumn={setColumnIndex} />
          </Section>
        </>
      )}
      {areOptionsOpen && (
        <ImportOptionsSheet
          store={store}
          preview={preview}
          onSelectColumn={handleSelectColumn}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
      {column && (
        <ImportColumnSheet
          column={column}
          cells={preview.rows.map((cells) => cells[columnIndex])}
          onChange={(fields) => overrideColumn(preview.firstColumnIndex + columnIndex, fields)}
          onClose={() => setColumnIndex(null)}
        />
      )}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  locked: { opacity: 0.5, pointerEvents: 'none' },
});

// Each step of the progress bar renders the parent, and a wide table is slow to render.
export default memo(ImportPreview);
