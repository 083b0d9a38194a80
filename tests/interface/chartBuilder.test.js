import { screen, waitFor } from '@testing-library/react-native';

import { enterText, launchApp, openDataset, press, selectOption } from '../support/app';

const FILES = { 'shares.csv': 'category,value,weight\nA,30,1\nB,70,3\n' };

async function openPieDraft() {
  const context = await launchApp({ files: FILES });
  await openDataset('shares');
  await press('Chart');
  await press('Pie', 'radio');
  await screen.findByText('70.0%');
  return context;
}

// Saves a pie with the `{ valueColumn, filter }` of `getFields(weightColumn)`, then gives that column `type`.
async function openChartAfterTypeChange(type, getFields) {
  async function prepare({ services }) {
    const [{ id: datasetId }] = await services.datasets.listDatasets();
    const [category, value, weight] = (await services.datasets.getDataset(datasetId)).columns;
    const { valueColumn = value, filter } = getFields(weight);
    const config = { groupColumnId: category.id, yColumnIds: [valueColumn.id] };
    await services.charts.saveChart({ datasetId, name: 'Shares', type: 'pie', config, filter });
    await services.data.changeColumnType(datasetId, weight.id, { type, format: {} });
  }
  const context = await launchApp({ files: FILES, prepare });
  await press('Charts', 'tab');
  await press(/^Shares, Pie/);
  return context;
}

async function launchWithSavedCharts(names) {
  async function prepare({ services }) {
    const [{ id: datasetId }] = await services.datasets.listDatasets();
    const { columns } = await services.datasets.getDataset(datasetId);
    const config = { groupColumnId: columns[0].id, yColumnIds: [columns[1].id] };
    for (const name of names) await services.charts.saveChart({ datasetId, name, type: 'pie', config });
  }
  const context = await launchApp({ files: FILES, prepare });
  await press('Charts', 'tab');
  return context;
}

describe('Chart Builder', () => {
  test('another value column redraws the chart', async () => {
    await openPieDraft();

    await press('Columns', 'radio');
    await selectOption('Value', 'weight');

    expect(await screen.findByText('75.0%')).toBeOnTheScreen();
  });

  test('a type that the data cannot support says what it needs', async () => {
    await openPieDraft();

    await press('Yearly', 'radio');

    expect(
      await screen.findByText('Needs a date column, which this dataset does not have.'),
    ).toBeOnTheScreen();
  });

  test('a chart is saved under the title that the user typed', async () => {
    const { services } = await openPieDraft();

    await press('Options', 'radio');
    await enterText('Title', 'Market shares');
    await press('Save');

    await screen.findByText('Saved to Charts');
    expect(await services.charts.listCharts()).toMatchObject([{ name: 'Market shares', type: 'pie' }]);
  });

  test('going back with a typed title asks first', async () => {
    await openPieDraft();

    await press('Options', 'radio');
    await enterText('Title', 'Market shares');
    await press('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('"View as table" lists the values', async () => {
    await openPieDraft();

    await press('View as table');

    expect(await screen.findByLabelText(/ B, \w+ 70/)).toBeOnTheScreen();
  });

  test('a value column that became text can be replaced', async () => {
    await openChartAfterTypeChange('text', (weight) => ({ valueColumn: weight }));

    await press('Columns', 'radio');
    await selectOption('Value', 'value');

    expect(await screen.findByText('70.0%')).toBeOnTheScreen();
  });

  test('a filter that no longer suits its column can be removed', async () => {
    const { services } = await openChartAfterTypeChange('date', (weight) => ({
      filter: { conditions: [{ columnId: weight.id, operator: 'gt', value: '0' }], text: '' },
    }));

    await press('Remove filter');
    await screen.findByText('70.0%');
    await press('Save');

    await screen.findByText('Saved to Charts');
    expect(await services.charts.listCharts()).toMatchObject([{ name: 'Shares', filter: null }]);
  });

  test('only the full-screen chart may rotate', async () => {
    const { screenOrientation } = (await openPieDraft()).adapters;

    await press('Full screen');
    expect(screenOrientation.allowRotation).toHaveBeenCalledTimes(1);
    await press('Exit full screen');

    await waitFor(() => expect(screenOrientation.lockPortrait).toHaveBeenCalledTimes(1));
  });
});

describe('Charts tab', () => {
  test('a saved chart reopens in the builder', async () => {
    await launchWithSavedCharts(['Shares']);

    await press(/^Shares, Pie/);

    expect(await screen.findByText('70.0%')).toBeOnTheScreen();
  });

  test('saving a renamed chart keeps its name', async () => {
    const { services } = await launchWithSavedCharts(['Shares']);

    await press(/^Shares, Pie/);
    await press('Columns', 'radio');
    await selectOption('Value', 'weight');
    await press('Save');

    await screen.findByText('Saved to Charts');
    expect(await services.charts.listCharts()).toMatchObject([{ name: 'Shares' }]);
  });

  test('a chart can be duplicated', async () => {
    await launchWithSavedCharts(['Shares']);

    await press('Actions for Shares');
    await press('Duplicate');

    expect(await screen.findByText('Copy of Shares')).toBeOnTheScreen();
  });

  test('a deleted chart returns with Undo', async () => {
    await launchWithSavedCharts(['Shares']);

    await press('Actions for Shares');
    await press('Delete');
    await screen.findByText('No charts yet');
    await press('Undo');

    expect(await screen.findByText('Shares')).toBeOnTheScreen();
  });

  test('only the first cards of 200 saved charts are mounted', async () => {
    await launchWithSavedCharts(Array.from({ length: 200 }, (_, index) => `Chart ${index}`));

    await screen.findByText('Chart 199');

    expect(screen.getAllByText(/^Chart \d+$/).length).toBeLessThan(40);
  });
});
