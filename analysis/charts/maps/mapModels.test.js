import { openTestServices } from '../../../tests/support/testServices';
import { getChartDefinition } from '../registry';
import { createInitialConfig, suggestCharts } from '../suggestCharts';
import { getConditionIcon } from './conditionIcons';

const COORDINATE_COLUMNS = { Latitude: 'lat', Longitude: 'lon' };
const WEATHER_COLUMNS = {
  City: 'text',
  ...COORDINATE_COLUMNS,
  'Temperature (°C)': 'number',
  Condition: 'text',
  Time: 'date',
};
const NOTE_COLUMNS = { Slug: 'text', Title: 'text', Description: 'text', ...COORDINATE_COLUMNS };

async function storeDataset(typesByName, rows) {
  const { services } = await openTestServices();
  const datasetId = await services.datasets.createDataset({
    name: 'Places',
    sourceType: 'csv',
    columns: Object.entries(typesByName).map(([name, type]) => ({ name, type, format: {} })),
    rows: rows.map((cells) => cells.map(String)),
  });
  const profile = await services.charts.loadProfile(await services.datasets.getDataset(datasetId));
  return { services, datasetId, profile };
}

async function loadModel(type, typesByName, rows, configOverrides) {
  const { services, datasetId, profile } = await storeDataset(typesByName, rows);
  const config = { ...createInitialConfig(getChartDefinition(type), profile), ...configOverrides };
  return services.charts.loadChartModel({ datasetId, type, config });
}

async function getFirstSuggestion(typesByName, rows) {
  return suggestCharts((await storeDataset(typesByName, rows)).profile)[0].type;
}

function listTableRows(model) {
  const table = getChartDefinition(model.type).buildTable(model);
  return Array.from({ length: table.rowCount }, (_, index) => table.getRow(index));
}

const listTemperatures = (model) => listTableRows(model).map((row) => row[1]);
const createOsloReading = (temperature, time) => ['Oslo', 59.9, 10.7, temperature, 'Fog', time];

describe('weather', () => {
  const loadWeather = (rows, config) => loadModel('weather', WEATHER_COLUMNS, rows, config);

  test('a place shows its latest reading, whatever the row order', async () => {
    const model = await loadWeather([
      createOsloReading(7, '2024-05-06 14:00'),
      createOsloReading(3, '2024-05-06 08:00'),
    ]);

    expect(listTableRows(model)).toEqual([['Oslo', 7, 'Fog', '6 May 2024, 14:00', 59.9, 10.7]]);
  });

  test('equal times take the later row', async () => {
    const model = await loadWeather([createOsloReading(1, '2024-05-06'), createOsloReading(2, '2024-05-06')]);

    expect(model.getPoint(0)).toMatchObject({ temperature: 2, rowIndex: 1 });
  });

  test('an undated reading does not replace a dated one', async () => {
    const model = await loadWeather([createOsloReading(1, '2024-05-06'), createOsloReading(2, '')]);

    expect(listTemperatures(model)).toEqual([1]);
  });

  test('without a time column the last row is the latest', async () => {
    const rows = [createOsloReading(1, '2024-05-07'), createOsloReading(2, '2024-05-06')];

    expect(listTemperatures(await loadWeather(rows, { xColumnId: null }))).toEqual([2]);
  });

  test('a time column of text says that it does not order the readings', async () => {
    const rows = [createOsloReading(1, 'evening'), createOsloReading(2, 'morning')];

    const model = await loadModel('weather', { ...WEATHER_COLUMNS, Time: 'text' }, rows);

    expect(model.notices).toEqual(['“Time” holds no dates, so each place shows its last row.']);
  });

  test('without a place column the coordinates identify the place', async () => {
    const rows = [
      ['A', 1, 1, 10, '', '2024-05-06'],
      ['B', 1, 1, 11, '', '2024-05-07'],
      ['B', 2, 2, 12, '', '2024-05-07'],
    ];

    expect(listTemperatures(await loadWeather(rows, { labelColumnId: null }))).toEqual([11, 12]);
  });

  test('a row without a temperature is counted and hides no earlier reading', async () => {
    const model = await loadWeather([
      createOsloReading(4, '2024-05-06'),
      createOsloReading('', '2024-05-07'),
    ]);

    expect(listTemperatures(model)).toEqual([4]);
    expect(model.notices).toEqual(['1 row without a temperature is left out.']);
  });

  test.each([
    ['temperature_celsius', '21.5°C'],
    ['Temp (F)', '21.5°F'],
    ['temp_k', '21.5 K'],
    ['Temperature', '21.5°'],
  ])('a column named %s reads %s', async (name, expectedText) => {
    const model = await loadModel('weather', { ...COORDINATE_COLUMNS, [name]: 'number' }, [[1, 2, 21.5]]);

    expect(model.getPoint(0).temperatureText).toBe(expectedText);
  });

  test.each([
    [-0.4, '0°'],
    [-1.5, '−2°'],
    [28.8, '29°'],
  ])('the marker of %d reads %s', async (temperature, expectedText) => {
    const model = await loadWeather([createOsloReading(temperature, '2024-05-06')]);

    expect(model.getPoint(0).markerText).toBe(expectedText);
  });

  test.each([
    ['Patchy light rain with thunder', 'thunderstorm'],
    ['Light snow showers', 'snow'],
    ['Light drizzle', 'rainy'],
    ['Partly cloudy', 'partly-sunny'],
    ['Overcast', 'cloudy'],
    ['Clear', 'sunny'],
    ['', 'thermometer-outline'],
  ])('the condition "%s" has the icon %s', (condition, expectedIcon) => {
    expect(getConditionIcon(condition)).toBe(expectedIcon);
  });
});

describe('route', () => {
  const loadRoute = (rows, config) => loadModel('route', COORDINATE_COLUMNS, rows, config);
  const createEquatorRows = (longitudes) => longitudes.map((longitude) => [0, longitude]);

  test('the distance follows the row order', async () => {
    const model = await loadRoute(createEquatorRows([0, 2, 1]));

    expect(model.readout.value).toBe('333.59 km');
  });

  test('the distance can be given in miles', async () => {
    const model = await loadRoute(createEquatorRows([0, 1]), { unitSystem: 'imperial' });

    expect(model.readout.value).toBe('69.09 mi');
  });

  test('a step across 180° takes the short way', async () => {
    const { readout, bounds } = await loadRoute(createEquatorRows([179.5, -179.5]));

    expect(readout.value).toBe('111.2 km');
    expect((bounds.maxX - bounds.minX) * 360).toBeCloseTo(1);
  });

  test('rows with missing or out-of-range coordinates are skipped and counted', async () => {
    const model = await loadRoute([
      [0, 0],
      ['', 5],
      [91, 5],
      [5, -181],
      [0, 1],
    ]);

    expect(listTableRows(model)).toEqual([
      [0, 0, 0],
      [0, 1, 111.195],
    ]);
    expect(model.notices).toEqual(['3 rows with missing or out-of-range coordinates are left out.']);
  });

  test('distance marks fall on round distances', async () => {
    const model = await loadRoute(
      createEquatorRows(Array.from({ length: 900 }, (_, index) => index / 10_000)),
    );

    const titles = model.points.xs.map((_, index) => model.getPoint(index).title);
    expect(titles).toEqual(['Start', 'Finish', '2 km', '4 km', '6 km', '8 km']);
  });

  test('a distance that no row is near gets no mark', async () => {
    const model = await loadRoute(createEquatorRows([0, 1]));

    expect(model.points.xs).toHaveLength(2);
  });

  test('a sampled route still measures every row', async () => {
    const longitudes = Array.from({ length: 25_001 }, (_, index) => (index % 2) / 1000);

    const model = await loadRoute(createEquatorRows(longitudes));

    expect(model).toMatchObject({ isSampled: true, readout: { value: '2,780 km' } });
  });
});

describe('note', () => {
  test('the title and the text come from the columns that are named so', async () => {
    const model = await loadModel('note', NOTE_COLUMNS, [['mill', 'Old mill', 'See <b>inside</b>', 1, 2]]);

    expect(listTableRows(model)).toEqual([[1, 'Old mill', 'See <b>inside</b>', 1, 2]]);
  });

  test('a note keeps the index of its row when earlier rows are skipped', async () => {
    const model = await loadModel('note', NOTE_COLUMNS, [
      ['a', 'A', '', '', ''],
      ['b', '', 'Text', 1, 2],
    ]);

    expect(model.getPoint(0)).toMatchObject({ title: 'Note 1', text: 'Text', rowIndex: 1 });
  });
});

test.each(['weather', 'route', 'note'])(
  'a %s map without a valid coordinate explains why it is empty',
  async (type) => {
    const model = await loadModel(type, WEATHER_COLUMNS, [['Oslo', 95, 10, 4, 'Fog', '2024-05-06']]);

    expect(model.emptyMessage).toMatch(/^No row has a latitude from −90 to 90/);
  },
);

describe('the first suggestion', () => {
  const createRows = (createCells) => Array.from({ length: 60 }, (_, index) => createCells(index));
  const getScatteredCoordinate = (index) => [(index * 37) % 50, (index * 53) % 70];

  test('is the weather map for temperatures of named places', async () => {
    const rows = createRows((index) => [
      `City ${index}`,
      ...getScatteredCoordinate(index),
      index % 9,
      'Fog',
      '2024-05-06',
    ]);

    expect(await getFirstSuggestion(WEATHER_COLUMNS, rows)).toBe('weather');
  });

  test('is the route for a track, even one that logs the temperature', async () => {
    const rows = createRows((index) => [50 + Math.sin(index / 10), Math.cos(index / 10), index % 9]);

    expect(await getFirstSuggestion({ ...COORDINATE_COLUMNS, Temp: 'number' }, rows)).toBe('route');
  });

  test('is the note map for scattered places with text', async () => {
    const rows = createRows((index) => [
      `s${index}`,
      `Title ${index}`,
      'Text',
      ...getScatteredCoordinate(index),
    ]);

    expect(await getFirstSuggestion(NOTE_COLUMNS, rows)).toBe('note');
  });
});
