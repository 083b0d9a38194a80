import { screen, waitFor } from '@testing-library/react-native';

import { enterText, launchApp, openDataset, press, queuePickedFile } from '../support/app';
import { decodeText, getSharedFile, listExportedUris, readWorkbook } from '../support/exportedFiles';
import { exportAndShare } from '../support/exportSteps';
import { importContent } from '../support/testServices';
import { createWorkbook } from '../support/workbooks';

const SCORES_CSV = 'team,score\nRed,40\nGreen,55\nBlue,70\n';
const createCsv = (rowCount, columnCount) =>
  Array.from({ length: rowCount + 1 }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, index) => (rowIndex === 0 ? `c${index}` : rowIndex)).join(','),
  ).join('\n');

async function openScores(content = SCORES_CSV) {
  const context = await launchApp({ files: { 'scores.csv': content } });
  await openDataset('scores');
  return context;
}

async function openExport(content) {
  const context = await openScores(content);
  await press('Export');
  await screen.findByText('Preview');
  return context;
}

function failNextWrite({ fileSystem }) {
  const { openWriter } = fileSystem;
  jest.spyOn(fileSystem, 'openWriter').mockImplementationOnce((uri) => ({
    ...openWriter(uri),
    writeBytes() {
      throw new Error('ENOSPC: no space left on device');
    },
  }));
}

describe('Export', () => {
  test('writes the chosen columns and rows under the chosen name', async () => {
    const { adapters } = await openExport();

    await enterText('File name', 'Top/teams');
    await press(/^Columns: /);
    await press('score', 'checkbox');
    await press('Done');
    await enterText('From row', '2');
    const file = await exportAndShare(adapters, 'CSV');

    expect(file.name).toBe('Top teams.csv');
    expect(decodeText(file.bytes)).toBe('\ufeffteam\r\nGreen\r\nBlue\r\n');
  });

  test('explains a row past the end and disables the button', async () => {
    await openExport();

    await enterText('To row', '4');

    expect(screen.getByText('Enter 1 to 3.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export XLSX' })).toBeDisabled();
  });

  test('refuses XLS past its limit before anything is written', async () => {
    await openExport(createCsv(1, 257));

    await press('XLS', 'radio');

    expect(
      await screen.findByText('An XLS file holds at most 256 columns. Use XLSX or CSV instead.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export XLS' })).toBeDisabled();
  });

  test('says first that a large selection becomes several files', async () => {
    await openExport(createCsv(120, 2));

    await press('JPG', 'radio');

    expect(await screen.findByText(/^This makes 3 JPG files in one ZIP/)).toBeOnTheScreen();
  });

  test('counts the cells that CSV will guard', async () => {
    await openExport('note,n\n=1+1,-5\n@home,2\n');

    await press('CSV', 'radio');

    expect(await screen.findByText(/^2 cells look like formulas/)).toBeOnTheScreen();
  });

  test('draws every cell into a JPG', async () => {
    const { adapters } = await openExport();

    const { bytes } = await exportAndShare(adapters, 'JPG');

    expect(decodeText(bytes)).toContain('scores\n3 rows\nteam\nscore\nRed\n40\nGreen\n55\nBlue\n70');
  });

  test('saves the file to a folder', async () => {
    const { adapters } = await openExport();

    await press('Export XLSX');
    await press('Save to a folder');

    expect(await screen.findByText('Saved to your folder')).toBeOnTheScreen();
    expect(adapters.sharing.saveFileToDirectory.mock.lastCall[0]).toBe(listExportedUris(adapters)[0]);
  });

  test('offers Retry on a full disk, which finishes the same job', async () => {
    const { adapters, services } = await openExport();
    failNextWrite(adapters);

    await press('Export XLSX');
    await screen.findByText(/^This device is out of storage/);
    await press('Retry');

    expect(await screen.findByText('Your file is ready')).toBeOnTheScreen();
    expect(await services.exports.listJobs()).toMatchObject([{ state: 'done' }]);
  });

  test('Cancel returns to the form and leaves no file', async () => {
    const { adapters } = await openExport();
    adapters.printer.printToFile.mockReturnValueOnce(new Promise(() => {}));
    await press('PDF', 'radio');
    await press('Export PDF');
    await waitFor(() => expect(adapters.printer.printToFile).toHaveBeenCalled());

    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
    expect(listExportedUris(adapters)).toEqual([]);
  });

  test('opens from Convert a file', async () => {
    const { adapters } = await launchApp();
    queuePickedFile(adapters, 'scores.csv', SCORES_CSV);

    await press('Tools', 'tab');
    await press(/^Convert a file/);
    await press('Import file');

    expect(await screen.findByRole('button', { name: 'Export XLSX' })).toBeOnTheScreen();
  });
});

describe('Share', () => {
  test('shares a CSV in one tap and returns to the dataset', async () => {
    const { adapters } = await openScores();

    await press('Share');

    await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalledTimes(1));
    expect(getSharedFile(adapters)).toMatchObject({ name: 'scores.csv', mimeType: 'text/csv' });
    expect(await screen.findByRole('button', { name: 'Chart' })).toBeOnTheScreen();
  });

  test('offers a folder when the share sheet cannot open', async () => {
    const { adapters } = await openScores();
    adapters.sharing.shareFile.mockRejectedValueOnce(new Error('no activity'));

    await press('Share');

    expect(await screen.findByText(/no activity/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save to a folder' })).toBeOnTheScreen();
  });
});

describe('Save XLSX', () => {
  async function pressSaveXlsx() {
    await press('More actions');
    await press('Save XLSX');
  }

  test('warns only the first time that formulas and styles are not kept', async () => {
    await openScores();
    await pressSaveXlsx();
    await screen.findByText(/Formulas and styles are not kept/);
    await press('Continue');
    await screen.findByText('Your workbook is ready');
    await press('Close');

    await pressSaveXlsx();

    expect(await screen.findByText('This is a new file. The original is unchanged.')).toBeOnTheScreen();
  });

  test('writes nothing when the warning is cancelled', async () => {
    const { services } = await openScores();

    await pressSaveXlsx();
    await press('Cancel');

    expect(await services.exports.listJobs()).toEqual([]);
  });

  test('offers XLSX when an edit no longer fits in XLS', async () => {
    const { adapters } = await launchApp({
      async prepare(context) {
        const dataset = await importContent(
          context,
          'notes.xls',
          createWorkbook({ Notes: [['note'], ['short']] }, 'xls'),
        );
        await context.services.data.updateRow(
          dataset.id,
          0,
          new Map([[dataset.columns[0].id, 'x'.repeat(4_001)]]),
        );
      },
    });
    await openDataset('notes');
    await pressSaveXlsx();
    await press('Continue');

    await press('Save as XLSX instead');
    await screen.findByText('notes.xlsx');
    await press('Share');

    expect(readWorkbook(getSharedFile(adapters).bytes).SheetNames).toEqual(['Notes']);
  });
});

describe('Recent exports', () => {
  async function openRecentExports(afterExport) {
    const context = await launchApp({
      async prepare(setup) {
        const { id: datasetId } = await importContent(setup, 'scores.csv', SCORES_CSV);
        const job = await setup.services.exports.startExport({ kind: 'table', format: 'csv', datasetId });
        afterExport?.(setup, job);
      },
    });
    await press('Tools', 'tab');
    await press('Recent exports');
    await press(/^scores\.csv, /);
    return context;
  }

  test('shares a file again', async () => {
    const { adapters } = await openRecentExports();

    await press('Share');

    expect(getSharedFile(adapters).name).toBe('scores.csv');
  });

  test('deletes a file after a confirmation', async () => {
    const { adapters } = await openRecentExports();

    await press('Delete');
    await press('Delete');

    expect(await screen.findByText('No exports yet')).toBeOnTheScreen();
    expect(listExportedUris(adapters)).toEqual([]);
  });

  test('exports again when the file is gone', async () => {
    const { adapters } = await openRecentExports((setup, job) =>
      setup.adapters.fileSystem.deletePath(job.file.uri),
    );

    await press('Export again');

    expect(await screen.findByText('Your file is ready')).toBeOnTheScreen();
    expect(listExportedUris(adapters)).toHaveLength(1);
  });
});
