import { createCsv, importTable } from '../../tests/support/importFixtures';

describe('types', () => {
  test.each([
    ['room\nHall 3\nHall 12', 'text'],
    ['visitors\n1987\n20415\n310112', 'number'],
    ['postcode\n00420\n73001', 'text'],
    ['order\n9007199254740993\n9007199254740992', 'text'],
    ['phone\n+15550100123', 'text'],
    ['amount\n$12.00\n $-   ', 'number'],
    ['ball\n02\n11', 'number'],
    ['rate\nN/A\n.\n-\n1.5', 'number'],
    ['rate\nN/A\nnull', 'text'],
    ['month\n2010-11\n2010-12', 'date'],
    ['year\n2010-11\n2011-12', 'text'],
    ['day\n2024-01-01\n2024-01-02\nTotal', 'date'],
    ['day\n2024-01-01\nTotal\n2024-01-02', 'text'],
    ['day\n2024-01-01\n2024-01-02\nsoon', 'text'],
    ['pickupLat\n40.123\n91', 'lat'],
    ['LONGITUDE E/W\n125.76W', 'lon'],
    ['long\n12\n14', 'number'],
    ['latency\n12\n14', 'number'],
  ])('%j is %s', async (content, expected) => {
    expect((await importTable(content)).types).toEqual([expected]);
  });

  test.each([
    [1, 'number'],
    [2, 'text'],
  ])('with %d of 10 cells mismatched a column is %s', async (mismatchCount, expected) => {
    const content = createCsv('n', 10, (index) => (index >= 10 - mismatchCount ? 'unknown' : index));
    expect((await importTable(content)).types).toEqual([expected]);
  });

  test('a mismatched cell keeps its text and has no value', async () => {
    const { rows, values } = await importTable(
      createCsv('n', 10, (index) => (index === 9 ? 'unknown' : index)),
    );
    expect([rows[9][0], values[0][9]]).toEqual(['unknown', null]);
  });

  test('a chosen type overrides detection', async () => {
    const { values } = await importTable('code\n00420', { columnOverrides: { 0: { type: 'number' } } });
    expect(values).toEqual([[420]]);
  });

  test('percentages and currencies are recorded in the format', async () => {
    const { columns } = await importTable('change,price\n4.96%,$4.50');
    expect(columns.map(({ format }) => format)).toMatchObject([{ isPercent: true }, { currencySymbol: '$' }]);
  });
});

describe('the whole column decides', () => {
  test('numbers that turn into text at row 150,000 are text', async () => {
    const { types, values } = await importTable(
      createCsv('n', 170_000, (index) => (index < 150_000 ? index : 'A')),
    );
    expect([types[0], values[0][7]]).toEqual(['text', '7']);
  });

  test('text that turns into numbers is numbers', async () => {
    const content = createCsv('n,m', 40_000, (index) => `${index < 3000 ? 'pending' : index},x`);
    expect((await importTable(content)).values[0][3000]).toBe(3000);
  });

  test('one late leading zero makes a column of codes', async () => {
    expect((await importTable(`${createCsv('n', 9000, () => '73001')}\n00420`)).types).toEqual(['text']);
  });

  test('one late date decides the order of all', async () => {
    const { values } = await importTable(`${createCsv('day', 9000, () => '04/05/2023')}\n25/05/2023`);
    expect(values[0][0]).toBe(Date.UTC(2023, 4, 4));
  });
});

describe('decimal separators', () => {
  test.each([
    ['decimal commas', 'Ort;Grad\nUlm;7,5\nKiel;-0,25', [7.5, -0.25]],
    ['thousands separators', 'town,people\nA,"2,300,000"\nB,"870,000"', [2_300_000, 870_000]],
    ['the other columns, where both fit', 'a;b\n2.5;1,234', [1234]],
    ['a semicolon, where nothing else decides', 'a;b\nx;1,234', [1.234]],
    ['a comma, where nothing else decides', 'a,b\nx,"1,234"', [1234]],
  ])('follow %s', async (_, content, expected) => {
    expect((await importTable(content)).values[1]).toEqual(expected);
  });

  test('do not follow the device', async () => {
    expect((await importTable('item,cost\ntea,42.50', {}, { regionCode: 'DE' })).values[1]).toEqual([42.5]);
  });

  test('a column that fits both raises a question', async () => {
    expect((await importTable('a;b\nx;1,234')).questions).toMatchObject([
      { key: 'decimalSeparator', columnNames: ['b'], reason: 'delimiter' },
    ]);
  });
});

describe('date order', () => {
  test('is one per column, without a question', async () => {
    const { values, questions } = await importTable('day\n04/05/2023\n25/05/2023');
    expect([values[0], questions]).toEqual([[Date.UTC(2023, 4, 4), Date.UTC(2023, 4, 25)], []]);
  });

  test.each([
    ['US', Date.UTC(2023, 3, 5)],
    ['GB', Date.UTC(2023, 4, 4)],
  ])('is preselected from region %s where both fit', async (regionCode, expected) => {
    expect((await importTable('day\n04/05/2023', {}, { regionCode })).values).toEqual([[expected]]);
  });

  test('is day first for dates with points, in any region', async () => {
    expect((await importTable('day\n04.05.2023')).values).toEqual([[Date.UTC(2023, 4, 4)]]);
  });

  test('is preselected from another date column', async () => {
    expect((await importTable('start,end\n04/05/2023,25/05/2023')).values[0]).toEqual([Date.UTC(2023, 4, 4)]);
  });

  test('may be year first when two-digit years repeat at the front', async () => {
    const { questions } = await importTable('day\n24-01-15\n24-01-16\n24-01-17');
    expect(questions).toMatchObject([{ choices: ['dmy', 'ymd'] }]);
  });

  test('an answer does not bind a column that contradicts it', async () => {
    const { values } = await importTable('day\n25/05/2023', { dateOrder: 'mdy' });
    expect(values).toEqual([[Date.UTC(2023, 4, 25)]]);
  });

  test('a question that only the full scan raises is asked after it', async () => {
    const content = `${createCsv('n,day', 9000, (index) => `${index},`)}\n1,04/05/2023`;
    const { values } = await importTable(content, {}, { askQuestions: async () => ({ dateOrder: 'dmy' }) });
    expect(values[1].at(-1)).toBe(Date.UTC(2023, 4, 4));
  });

  test('a question of the preview is not asked again', async () => {
    const askQuestions = jest.fn();
    await importTable('day\n04/05/2023', {}, { askQuestions });
    expect(askQuestions).not.toHaveBeenCalled();
  });
});

test('timestamps with different offsets sort by instant', async () => {
  const dataset = await importTable('at\n2024-02-29T06:00:00.250Z\n2024-02-29T08:30:00+03:00');
  const sort = { columnId: dataset.columns[0].id, isDescending: false };
  expect(await dataset.context.services.views.loadRowIndexes(dataset, { sort })).toEqual([1, 0]);
});
