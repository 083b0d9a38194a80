import { layOutColumns } from './gridLayout';

test('a long column name leaves its short values on a 320-point screen', () => {
  const columns = [
    { index: 0, name: 'Date', type: 'date' },
    { index: 1, name: 'Spot price in dollars per barrel, free on board', type: 'number' },
  ];
  const source = { dataset: { rowCount: 9, columns }, sampleCells: [['1987-05-20', '18.63']] };

  expect(layOutColumns(source, 320, 1).width).toBeLessThanOrEqual(320);
});
