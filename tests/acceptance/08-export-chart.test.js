import { launchApp, openDataset, press } from '../support/app';
import { decodeText, listExportedUris } from '../support/exportedFiles';
import { exportAndShare } from '../support/exportSteps';

test('a chart exports to JPG and then to PDF, and the share sheet opens for each', async () => {
  const { adapters } = await launchApp({ files: { 'shares.csv': 'category,value\nA,30\nB,70\n' } });
  await openDataset('shares');
  await press('Chart');
  await press('Pie', 'radio');
  await press('Export chart');

  const jpg = await exportAndShare(adapters, 'JPG');
  const pdf = await exportAndShare(adapters, 'PDF');

  expect(listExportedUris(adapters)).toEqual([
    expect.stringMatching(/\.jpg$/),
    expect.stringMatching(/\.pdf$/),
  ]);
  expect([jpg.mimeType, pdf.mimeType]).toEqual(['image/jpeg', 'application/pdf']);
  expect(decodeText(jpg.bytes)).toContain('70.0%');
  expect(decodeText(pdf.bytes)).toContain(
    `data:image/jpeg;base64,${Buffer.from(jpg.bytes).toString('base64')}`,
  );
});
