import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, press } from '../support/app';
import {
  createNotesCsv,
  launchWithMap,
  NOTES_CSV,
  openGrid,
  openMap,
  ROUTE_CSV,
  WEATHER_CSV,
} from '../support/mapCharts';

function getGridMarkerLeft(name) {
  return screen
    .getByRole('button', { name })
    .props.style.flat()
    .findLast((style) => style?.transform).transform[0].translateX;
}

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
