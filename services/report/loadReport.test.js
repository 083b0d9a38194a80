import { importContent, openTestServices } from '../../tests/support/testServices';
import { loadReport } from './loadReport';

async function listFindings(content) {
  const context = await openTestServices();
  const dataset = await importContent(context, 'table.csv', content);
  return (await loadReport(context.services, dataset.id)).findings;
}

test('a period is not reported as the largest category', async () => {
  const findings = await listFindings(
    'day,time,level\n2024-01-01,08:00,1\n2024-01-01,20:00,2\n2024-01-02,08:00,3\n2024-01-02,20:00,4\n',
  );

  expect(findings).toEqual([expect.stringContaining('“level” went from'), 'No values are missing.']);
});

test('a list of tasks has no change over time', async () => {
  const findings = await listFindings(
    'task,start,end,cost\nDesign,2024-01-01,2024-01-09,5\nBuild,2024-01-10,2024-02-01,9\n',
  );

  expect(findings).toEqual(['No values are missing.']);
});
