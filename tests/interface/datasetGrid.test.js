import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { ROW_HEIGHT } from '../../components/grid/gridLayout';
import { enterText, flushUpdates, launchApp, openDataset, press, selectOption } from '../support/app';
import { storeTable } from '../support/storedTables';

const FRUIT_COLUMNS = [
  { name: 'fruit', type: 'text' },
  { name: 'weight', type: 'number' },
];
const FRUIT_ROWS = [
  ['pear', '180'],
  ['fig', 'light'],
  ['Pear', '1,200'],
  ['plum', '60'],
];

async function openTable(columns = FRUIT_COLUMNS, rows = FRUIT_ROWS) {
  await launchApp({ prepare: ({ services }) => storeTable(services, columns, rows) });
  await openDataset('Table');
  await findButton(/^Row 1, /);
}

const openIdTable = (rowCount) =>
  openTable(
    [{ name: 'id', type: 'text' }],
    range(rowCount).map((index) => [`id ${index + 1}`]),
  );

const findButton = (name) => screen.findByRole('button', { name });
const listRowLabels = () =>
  screen.getAllByRole('button', { name: /^Row \d/ }).map(({ props }) => props.accessibilityLabel);

async function scrollGrid(testId, contentOffset) {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: { contentOffset: { x: 0, y: 0, ...contentOffset } },
  });
  await flushUpdates();
}

describe('the grid', () => {
  test('marks a mismatched cell', async () => {
    await openTable();
    expect(listRowLabels()[1]).toBe('Row 2, fruit: fig, weight: light (mismatched)');
  });

  test('draws only the rows near the viewport', async () => {
    await openIdTable(1_000);

    await scrollGrid('grid-rows', { y: 500 * ROW_HEIGHT });

    expect(await findButton('Row 501, id: id 501')).toBeOnTheScreen();
    expect(listRowLabels().length).toBeLessThan(50);
  });

  test('draws only the columns near the viewport', async () => {
    const names = range(200).map((index) => `c${index}`);
    await openTable(
      names.map((name) => ({ name, type: 'text' })),
      [names],
    );

    await scrollGrid('grid-columns', { x: 9_400 });

    expect(screen.queryByRole('button', { name: 'c0, Text' })).toBeNull();
    expect(screen.getAllByRole('button', { name: /^c\d+, Text/ }).length).toBeLessThan(12);
  });

  test('goes to a row beyond its scroll window', async () => {
    await openIdTable(22_000);

    await press('Go to row');
    await enterText('Row number', '21500');
    await press('Go');

    expect(await findButton('Row 21,500, id: id 21500')).toBeOnTheScreen();
  });

  test('keeps its rows when a late scroll event follows a move of the window', async () => {
    await openIdTable(22_000);

    await scrollGrid('grid-rows', { y: 19_900 * ROW_HEIGHT });
    await scrollGrid('grid-rows', { y: 19_901 * ROW_HEIGHT });

    expect(await findButton('Row 19,901, id: id 19901')).toBeOnTheScreen();
  });

  test('goes to a row at its position in the sorted order', async () => {
    await openIdTable(300);
    await press('id, Text');
    await press('Z to A', 'radio');
    await findButton('id, Text, sorted descending');

    await press('Go to row');
    await enterText('Row number', '1');
    await press('Go');

    expect(await findButton('Row 1, id: id 1')).toBeOnTheScreen();
  });

  test('refuses a row number past the end', async () => {
    await openTable();

    await press('Go to row');
    await enterText('Row number', '5');
    await press('Go');

    expect(screen.getByText('Enter a number from 1 to 4.')).toBeOnTheScreen();
  });
});

describe('the column sheet', () => {
  test('shows the statistics of a number column', async () => {
    await openTable();
    await press('weight, Number');
    expect(await screen.findByLabelText('Sum: 1,440')).toBeOnTheScreen();
  });

  test('sorts the grid, whose rows keep their numbers', async () => {
    await openTable();

    await press('weight, Number');
    await press('Low to high', 'radio');
    await findButton('weight, Number, sorted ascending');

    expect(listRowLabels().map((label) => label.split(',')[0])).toEqual(['Row 4', 'Row 1', 'Row 3', 'Row 2']);
  });

  test.each([
    ['fruit, Text', 'pear: 2 rows', '2 of 4 rows match'],
    ['weight, Number', 'Mismatched: 1', '1 of 4 rows matches'],
  ])('of "%s" leads from "%s" to its rows', async (header, control, expectedText) => {
    await openTable();

    await press(header);
    await press(control);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('renames the column', async () => {
    await openTable();
    await press('weight, Number');

    await press('Rename');
    await enterText('Name', 'grams');
    await press('Rename');
    await press('Close');

    expect(await findButton('grams, Number')).toBeOnTheScreen();
  });

  test('previews a new decimal separator', async () => {
    await openTable(FRUIT_COLUMNS, [['pear', '1,200']]);
    await press('weight, Number');
    await press('Change type');

    await selectOption('Decimal separator', /^Comma/);

    expect(screen.getByLabelText('1,200 reads as 1.2')).toBeOnTheScreen();
  });

  test('changes the type', async () => {
    await openTable();
    await press('weight, Number');
    await press('Change type');

    await selectOption('Type', 'Text');
    await press('Apply');

    expect(await findButton('weight, Text')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  test('offers Lottery analysis for columns of balls', async () => {
    const columns = range(5).map((index) => ({ name: `Ball ${index + 1}`, type: 'number' }));
    await openTable(
      columns,
      range(20).map((draw) => range(5).map((ball) => String(1 + ball * 10 + ((draw * 7) % 10)))),
    );

    await press('More actions');

    expect(await findButton('Lottery analysis')).toBeOnTheScreen();
  });

  test('offers no tool that the columns do not suit', async () => {
    await openTable();

    await press('More actions');

    expect(screen.queryByRole('button', { name: /Lottery analysis|Live chart/ })).toBeNull();
  });
});

describe('Search', () => {
  async function openSearch() {
    await openTable();
    await press('Search');
    await screen.findByText('4 rows in Table');
  }

  test('combines the text search with several conditions', async () => {
    await openSearch();

    await enterText('Search all columns', '0');
    await enterText('Value', 'PEAR');
    await press('Add condition');
    await selectOption('Column', 'weight');
    await selectOption('Operator', 'between');
    await enterText('From', '60');
    await enterText('To', '180');
    await screen.findByText('1 of 4 rows matches');

    expect(listRowLabels()).toEqual(['Row 1, fruit: pear, weight: 180']);
  });

  test('explains a value that does not parse, and offers no results', async () => {
    await openSearch();

    await selectOption('Column', 'weight');
    await enterText('Value', 'heavy');

    expect(screen.getByText(/^Enter a number, such as/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Chart results' })).toBeDisabled();
  });

  test('drops a result that an edit stops matching', async () => {
    await openSearch();
    await enterText('Value', 'pear');
    await screen.findByText('2 of 4 rows match');

    await press(/^Row 3, /);
    await enterText('fruit', 'melon');
    await press('Save');

    expect(await screen.findByText('1 of 4 rows matches')).toBeOnTheScreen();
  });

  test('typing does not render the grid', async () => {
    await openSearch();
    await flushUpdates();
    // Every render of the grid gives its scroll view a new props object.
    const getGridProps = () => screen.getByTestId('grid-rows').props;
    const renderedProps = new Set([getGridProps()]);

    for (const label of ['Search all columns', 'Value']) {
      for (const text of ['p', 'pe', 'pea', 'pear']) {
        fireEvent.changeText(screen.getByLabelText(label), text);
        renderedProps.add(getGridProps());
      }
    }

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('pear');
    expect(renderedProps.size).toBe(1);
  });
});
