import { screen, waitFor } from '@testing-library/react-native';

import { enterText, launchApp, openDataset, press } from '../support/app';
import { getSharedFile } from '../support/exportedFiles';
import { importContent, listAllCells } from '../support/testServices';
import { createWorkbook } from '../support/workbooks';

const FILES = {
  'stock.xlsx': createWorkbook({
    Stock: [
      ['item', 'count'],
      ['bolts', 7],
      ['nuts', 9],
    ],
  }),
};

async function openFirstRow() {
  const context = await launchApp({ files: FILES });
  await openDataset('stock');
  await press(/^Row 1, /);
  return context;
}

test('"abc" in a number cell blocks the save with a type error', async () => {
  const { services } = await openFirstRow();

  await enterText('count', 'abc');
  await press('Save');

  expect(await screen.findByText(/^Enter a number/)).toBeOnTheScreen();
  const [dataset] = await services.datasets.listDatasets();
  expect((await listAllCells(services, dataset.id))[0]).toEqual(['bolts', '7']);
});

test('12 saved with Save XLSX is there when the file is reopened', async () => {
  const context = await openFirstRow();

  await enterText('count', '12');
  await press('Save XLSX');
  await press('Continue');
  await screen.findByText('Your workbook is ready');
  await press('Share');

  await waitFor(() => expect(context.adapters.sharing.shareFile).toHaveBeenCalled());
  const { name, bytes } = getSharedFile(context.adapters);
  const reopened = await importContent(context, name, bytes);
  expect(reopened.sourceType).toBe('xlsx');
  expect(await listAllCells(context.services, reopened.id)).toEqual([
    ['bolts', '12'],
    ['nuts', '9'],
  ]);
});
