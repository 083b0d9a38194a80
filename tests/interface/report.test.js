import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { enterText, launchApp, openDataset, press } from '../support/app';

const SALES_CSV =
  'day,city,total\n2024-01-01,Ulm,30\n2024-01-01,Kiel,10\n2024-01-02,Ulm,45\n2024-01-02,Kiel,15\n2024-01-02,Ulm,\n';

async function saveTwoCharts({ services }) {
  const [{ id: datasetId }] = await services.datasets.listDatasets();
  const [, city, total] = (await services.datasets.getDataset(datasetId)).columns;
  for (const name of ['Shares', 'Draft']) {
    await services.charts.saveChart({
      datasetId,
      name,
      type: 'pie',
      config: { groupColumnId: city.id, yColumnIds: [total.id] },
    });
  }
}

async function openReport() {
  const { adapters } = await launchApp({ files: { 'sales.csv': SALES_CSV }, prepare: saveTwoCharts });
  await openDataset('sales');
  await press('More actions');
  await press('Create report');
  await screen.findByLabelText('Title');
  return adapters;
}

async function createAndShareReport({ fileSystem, sharing }) {
  await press('Create report');
  await screen.findByRole('button', { name: 'Save to a folder' });
  await press('Share');
  return fileSystem.readFile(sharing.shareFile.mock.calls[0][0]);
}

test('a PDF report states the findings', async () => {
  const html = strFromU8(await createAndShareReport(await openReport()));

  expect(html).toContain('the largest category is Ulm, with 75.0% of “total”');
  expect(html).toContain('came to 40 in the first day and 60 in the last day: up 50.0%');
  expect(html).toContain('1 of 15 values is missing');
});

test('a report holds only the chosen charts', async () => {
  const adapters = await openReport();

  await press('Draft', 'switch');

  expect(strFromU8(await createAndShareReport(adapters)).match(/<img /g)).toHaveLength(1);
});

test('a DOCX report keeps markup in its title as text', async () => {
  const adapters = await openReport();

  await enterText('Title', 'Sales <b>&');
  await press('DOCX', 'radio');

  const entries = unzipSync(await createAndShareReport(adapters));
  expect(strFromU8(entries['word/document.xml'])).toContain('Sales &lt;b&gt;&amp;');
});
