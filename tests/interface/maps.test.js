import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getChartDefinition } from '../../analysis/charts/registry';
import { createInitialConfig } from '../../analysis/charts/suggestCharts';
import { flushUpdates, launchApp, press } from '../support/app';
import { createTestMaps } from '../support/testMaps';

const OFFLINE_NOTICE = 'You are offline. Map tiles need a connection.';
const IS_ANDROID = Platform.OS === 'android';

const WEATHER_CSV = `City,Latitude,Longitude,Temperature (°C),Condition,Time
Oslo,59.9,10.7,6.3,Fog,2024-05-06 14:00
Oslo,59.9,10.7,2.1,Snow,2024-05-06 06:00
Rome,41.9,12.5,25.7,Sunny,2024-05-06 14:00`;
const ROUTE_CSV = 'Latitude,Longitude\n10,20\n12,21\n11,24';
const NOTES_CSV = `Title,Note,Latitude,Longitude
Mill,Open on <b>Sundays</b>,50,4
Bridge,Closed,50.001,4.001
Tower,Steep stairs,51,6`;

function createNotesCsv(noteCount, getCoordinate) {
  const lines = Array.from(
    { length: noteCount },
    (_, index) => `Bench ${index + 1},Text,${getCoordinate(index)}`,
  );
  return ['Title,Note,Latitude,Longitude', ...lines].join('\n');
}

/** Launches the app with one saved map, and shows it in the Charts tab. */
async function launchWithMap(type, csv, { isOnline = true, adapters: overrides } = {}) {
  async function prepare({ adapters, services }) {
    const [{ id: datasetId }] = await services.datasets.listDatasets();
    const profile = await services.charts.loadProfile(await services.datasets.getDataset(datasetId));
    const config = createInitialConfig(getChartDefinition(type), profile);
    await services.charts.saveChart({ datasetId, name: 'My map', type, config });
    adapters.network.setOnline(isOnline);
  }
  const { adapters } = await launchApp({ files: { 'places.csv': csv }, adapters: overrides, prepare });
  await press('Charts', 'tab');
  return adapters;
}

async function openMap(type, csv, options) {
  const adapters = await launchWithMap(type, csv, options);
  await press(/^My map, /);
  await screen.findByTestId(/^(tile|grid)-map$/);
  const tileMap = screen.queryByTestId('tile-map');
  if (tileMap) fireEvent(tileMap, 'mapReady');
  return adapters;
}

const openGrid = (type, csv) => openMap(type, csv, { isOnline: false });
const getTileMapProps = () => screen.getByTestId('tile-map').props;
const listTileMarkers = () => screen.getAllByTestId('tile-marker').map(({ props }) => props);
const listTileMarkerLabels = () => listTileMarkers().map(({ accessibilityLabel }) => accessibilityLabel);
const reportRegion = (region) => fireEvent(screen.getByTestId('tile-map'), 'regionChangeComplete', region);

function containsCoordinate(region, { latitude, longitude }) {
  return (
    Math.abs(latitude - region.latitude) < region.latitudeDelta / 2 &&
    Math.abs(longitude - region.longitude) < region.longitudeDelta / 2
  );
}

function getGridMarkerLeft(name) {
  return screen
    .getByRole('button', { name })
    .props.style.flat()
    .findLast((style) => style?.transform).transform[0].translateX;
}

describe("the phone's map", () => {
  test('receives one marker for the latest reading of each place', async () => {
    await openMap('weather', WEATHER_CSV);

    expect(listTileMarkers()).toMatchObject([
      { accessibilityLabel: 'Oslo, 6.3°C, Fog', coordinate: { latitude: 59.9, longitude: 10.7 } },
      { accessibilityLabel: 'Rome, 25.7°C, Sunny', coordinate: { latitude: 41.9, longitude: 12.5 } },
    ]);
  });

  test('opens on a region that closely fits the data', async () => {
    await openMap('weather', WEATHER_CSV);

    const { initialRegion } = getTileMapProps();
    expect(listTileMarkers().every(({ coordinate }) => containsCoordinate(initialRegion, coordinate))).toBe(
      true,
    );
    expect(initialRegion.latitudeDelta).toBeLessThan(27);
  });

  test('shows the place, condition and time of a tapped marker', async () => {
    await openMap('weather', WEATHER_CSV);

    fireEvent.press(screen.getByLabelText('Oslo, 6.3°C, Fog'));

    expect(screen.getByTestId('chart-readout')).toHaveTextContent(/Oslo.*6\.3°C.*Fog.*6 May 2024, 14:00/);
  });

  test('receives a route in row order, as a line over a casing', async () => {
    await openMap('route', ROUTE_CSV);

    const coordinates = [
      { latitude: 10, longitude: 20 },
      { latitude: 12, longitude: 21 },
      { latitude: 11, longitude: 24 },
    ];
    expect(screen.getAllByTestId('tile-polyline').map(({ props }) => props)).toMatchObject([
      { coordinates, strokeColor: '#FFFFFF' },
      { coordinates, strokeWidth: 3 },
    ]);
  });

  test('marks the start and the finish of a route', async () => {
    await openMap('route', ROUTE_CSV);

    expect(listTileMarkers()).toMatchObject([
      { accessibilityLabel: 'Start', coordinate: { latitude: 10, longitude: 20 } },
      { accessibilityLabel: 'Finish', coordinate: { latitude: 11, longitude: 24 } },
    ]);
  });

  test('gives the two ends of a loop one marker', async () => {
    await openMap('route', `${ROUTE_CSV}\n10,20`);

    expect(listTileMarkerLabels()).toContain('Start and finish');
  });

  test('clusters notes that are close together', async () => {
    await openMap('note', NOTES_CSV);

    expect(listTileMarkerLabels()).toEqual(['2 notes', 'Pin 3, Tower']);
  });

  test('moves to the notes of a tapped cluster', async () => {
    const { maps } = await openMap('note', NOTES_CSV);

    fireEvent.press(screen.getByLabelText('2 notes'));

    const [region] = maps.animateToRegion.mock.lastCall;
    expect(region).toMatchObject({ latitude: expect.closeTo(50), longitudeDelta: expect.closeTo(0, 1) });
    expect(listTileMarkerLabels()).toEqual(['Pin 1, Mill', 'Pin 2, Bridge']);
  });

  test('gets new markers after the user moves it, and is not moved back', async () => {
    const { maps } = await openMap('note', NOTES_CSV);

    reportRegion({ latitude: 50, longitude: 4, latitudeDelta: 0.003, longitudeDelta: 0.005 });

    expect(listTileMarkerLabels()).toEqual(['Pin 1, Mill', 'Pin 2, Bridge']);
    expect(maps.animateToRegion).not.toHaveBeenCalled();
  });

  test('gets a changed marker after the unchanged ones', async () => {
    await openMap('weather', WEATHER_CSV);

    fireEvent.press(screen.getByLabelText(/^Oslo, /));

    expect(listTileMarkerLabels()).toEqual(['Rome, 25.7°C, Sunny', 'Oslo, 6.3°C, Fog']);
  });

  test('gets at most 60 markers for 20,000 notes', async () => {
    await openMap(
      'note',
      createNotesCsv(20_000, (index) => `${50 + (index % 200) / 100},${Math.floor(index / 200) / 25}`),
    );

    expect(screen.getByText('20,000 notes')).toBeOnTheScreen();
    expect(listTileMarkers().length).toBeLessThanOrEqual(60);
  });

  test('stops redrawing its markers', async () => {
    await openMap('route', ROUTE_CSV);

    await waitFor(() =>
      expect(listTileMarkers().map(({ tracksViewChanges }) => tracksViewChanges)).toEqual([false, false]),
    );
  });

  test('leaves drags to the screen until some of the data is out of view', async () => {
    await openMap('route', ROUTE_CSV);
    expect(getTileMapProps().scrollEnabled).toBe(false);

    await press('Zoom in');

    expect(getTileMapProps().scrollEnabled).toBe(true);
  });
});

describe('the grid takes over', () => {
  afterEach(() => jest.useRealTimers());

  // The wait for the tiles restarts when the map is mounted again, now under the fake clock.
  async function remountTileMapWithFakeTimers() {
    await press('Show grid');
    jest.useFakeTimers();
    fireEvent.press(screen.getByRole('button', { name: 'Show map' }));
  }

  test('when the device is offline', async () => {
    await openGrid('route', ROUTE_CSV);

    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-map')).toBeNull();
  });

  test('when the connection drops, keeping the selection', async () => {
    const { network } = await openMap('weather', WEATHER_CSV);
    fireEvent.press(screen.getByLabelText(/^Rome, /));

    act(() => network.setOnline(false));

    expect(screen.getByRole('button', { name: /^Rome, /, selected: true })).toBeOnTheScreen();
  });

  test('until the connection returns', async () => {
    const { network } = await openGrid('route', ROUTE_CSV);

    act(() => network.setOnline(true));

    expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
  });

  test('when the user asks for it', async () => {
    await openMap('route', ROUTE_CSV);

    await press('Show grid');

    expect(screen.getByTestId('grid-map')).toBeOnTheScreen();
  });

  test('without a Google Maps key, on Android only', async () => {
    await openMap('route', ROUTE_CSV, { adapters: { maps: createTestMaps({ hasAndroidApiKey: false }) } });

    expect(screen.getByTestId(IS_ANDROID ? 'grid-map' : 'tile-map')).toBeOnTheScreen();
    expect(screen.queryAllByText(/^This build has no map tiles/)).toHaveLength(IS_ANDROID ? 1 : 0);
  });

  test('when no tiles load in 10 seconds, on Android only', async () => {
    await openMap('route', ROUTE_CSV);
    await remountTileMapWithFakeTimers();

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.getByTestId(IS_ANDROID ? 'grid-map' : 'tile-map')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Try again' })).toHaveLength(IS_ANDROID ? 1 : 0);
  });

  test('not once the tiles have loaded', async () => {
    await openMap('route', ROUTE_CSV);
    await remountTileMapWithFakeTimers();

    fireEvent(screen.getByTestId('tile-map'), 'mapLoaded');
    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
  });
});

describe('the grid', () => {
  async function performGesture(testId, endValues) {
    const startValues = testId === 'map-pan' ? { translationX: 0, translationY: 0 } : { scale: 1 };
    act(() =>
      fireGestureHandler(getByGestureTestId(testId), [
        { state: State.BEGAN, ...startValues },
        { state: State.ACTIVE, ...startValues },
        { state: State.ACTIVE, ...endValues },
        { state: State.END, ...endValues },
      ]),
    );
    await flushUpdates();
  }

  test('moves its markers with a drag', async () => {
    await openGrid('weather', WEATHER_CSV);
    const initialLeft = getGridMarkerLeft(/^Rome, /);

    await performGesture('map-pan', { translationX: 40, translationY: 0 });

    expect(getGridMarkerLeft(/^Rome, /)).toBeCloseTo(initialLeft + 40);
  });

  test('returns to the fitted view on Reset zoom', async () => {
    await openGrid('weather', WEATHER_CSV);
    const initialLeft = getGridMarkerLeft(/^Rome, /);
    await performGesture('map-pan', { translationX: 40, translationY: 0 });

    await press('Reset zoom');

    expect(getGridMarkerLeft(/^Rome, /)).toBeCloseTo(initialLeft);
  });

  test('clusters again after a pinch', async () => {
    await openGrid('note', NOTES_CSV);

    await performGesture('map-zoom', { scale: 0.05, focalX: 195, focalY: 160 });

    expect(screen.getByRole('button', { name: '3 notes' })).toBeOnTheScreen();
  });

  test('draws borders only after the switch is turned on', async () => {
    await openGrid('weather', WEATHER_CSV);
    expect(screen.queryByTestId('map-borders')).toBeNull();

    await press('Borders', 'switch');

    expect(screen.getByTestId('map-borders')).toBeOnTheScreen();
  });

  test('remembers the Borders switch after a restart', async () => {
    const { settingsStorage } = await openGrid('weather', WEATHER_CSV);
    await press('Borders', 'switch');
    screen.unmount();

    await openMap('weather', WEATHER_CSV, { isOnline: false, adapters: { settingsStorage } });

    expect(screen.getByRole('switch', { name: 'Borders' })).toBeChecked();
  });

  test('draws the thumbnail, also while online', async () => {
    await launchWithMap('route', ROUTE_CSV);

    expect(await screen.findByTestId('map-line', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-map', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the list of notes', () => {
  test('shows markup as text', async () => {
    await openGrid('note', NOTES_CSV);

    expect(screen.getByText('Open on <b>Sundays</b>')).toBeOnTheScreen();
  });

  test('selects the pin of a tapped note, even inside a cluster', async () => {
    await openGrid('note', NOTES_CSV);

    await press('2. Bridge, Closed');

    expect(screen.getByRole('button', { name: 'Pin 2, Bridge, and 1 more nearby' })).toBeSelected();
  });

  test('turns to the note of a tapped pin', async () => {
    await openGrid(
      'note',
      createNotesCsv(9, (index) => `${Math.floor(index / 3)},${index % 3}`),
    );

    await press('Pin 8, Bench 8');

    expect(screen.getByRole('button', { name: '8. Bench 8, Text' })).toBeSelected();
  });

  test('steps through notes at one location with repeated taps', async () => {
    await openGrid(
      'note',
      createNotesCsv(3, () => '50,4'),
    );

    await press('3 notes');
    await press(/^Pin 1, /);

    expect(screen.getByRole('button', { name: '2. Bench 2, Text' })).toBeSelected();
  });
});

describe('an export', () => {
  // The stand-in's "JPEG" holds the texts of the captured view.
  async function exportMap(format, { viewCapture }) {
    await press('Export chart');
    await press(`Export ${format}`);
    await screen.findByRole('button', { name: 'Save to a folder' });
    const images = await Promise.all(viewCapture.captureJpeg.mock.results.map(({ value }) => value));
    return images.map((bytes) => Buffer.from(bytes).toString());
  }

  test('draws the grid while the screen shows tiles', async () => {
    const [imageText] = await exportMap('JPG', await openMap('route', ROUTE_CSV));

    expect(imageText).toMatch(/Total distance.*22°E/s);
  });

  test('names the places of a weather map, also offline', async () => {
    const [imageText] = await exportMap('JPG', await openGrid('weather', WEATHER_CSV));

    expect(imageText).toContain('Oslo · 6.3°C\nFog · 6 May 2024, 14:00');
  });

  test('lists every note over the pages of a PDF', async () => {
    const csv = createNotesCsv(30, (index) => `${index % 7},${index % 5}`);

    const pageTexts = await exportMap('PDF', await openGrid('note', csv));

    expect(pageTexts.join('\n').match(/Bench \d+/g)).toHaveLength(30);
  });
});
