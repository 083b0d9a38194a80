import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press } from '../support/app';
import { createNotesCsv, NOTES_CSV, openGrid, openMap, ROUTE_CSV, WEATHER_CSV } from '../support/mapCharts';
import { createTestMaps } from '../support/testMaps';

const OFFLINE_NOTICE = 'You are offline. Map tiles need a connection.';
const IS_ANDROID = Platform.OS === 'android';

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

  test('leaves out a distance mark that would overlap the one before it', async () => {
    const lines = Array.from({ length: 500 }, (_, index) => `0,${index / 10}`);
    await openMap('route', ['Latitude,Longitude', ...lines].join('\n'));

    expect(listTileMarkerLabels()).toEqual(['Start', 'Finish', '1,000 km', '3,000 km']);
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
