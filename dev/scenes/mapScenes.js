const toCsvFile = (name, header, rows) => ({
  name,
  content: [header, ...rows.map((cells) => cells.join(','))].join('\n'),
});

const CITY_READINGS = [
  ['Lisbon', 38.72, -9.14, 24.1, 'Sunny'],
  ['Madrid', 40.42, -3.7, 28.6, 'Sunny'],
  ['Paris', 48.86, 2.35, 17.2, 'Partly cloudy'],
  ['London', 51.51, -0.13, 14.4, 'Light rain'],
  ['Dublin', 53.35, -6.26, 12.8, 'Overcast'],
  ['Berlin', 52.52, 13.4, 15.9, 'Cloudy'],
  ['Oslo', 59.91, 10.75, 6.3, 'Fog'],
  ['Helsinki', 60.17, 24.94, -1.5, 'Light snow'],
  ['Rome', 41.9, 12.5, 25.7, 'Moderate or heavy rain with thunder'],
  ['Athens', 37.98, 23.73, 30.2, 'Sunny'],
  ['Bucharest', 44.43, 26.1, 21.4, 'Partly cloudy'],
  ['Unknown station', '', '', 10, 'Cloudy'],
];

const WEATHER_FILE = toCsvFile(
  'Europe weather.csv',
  'City,Latitude,Longitude,Temperature (°C),Condition,Time',
  CITY_READINGS.map((cells) => [...cells, '2024-05-06 14:00']),
);

const ROUTE_FILE = toCsvFile(
  'Morning ride.csv',
  'Latitude,Longitude',
  Array.from({ length: 8000 }, (_, index) => {
    const angle = (index / 8000) * 5.4;
    const radius = 0.03 * (1 + 0.2 * Math.sin(angle * 3) + 0.05 * Math.sin(angle * 11));
    return [(46.2 + radius * Math.sin(angle)).toFixed(6), (6.15 + 1.6 * radius * Math.cos(angle)).toFixed(6)];
  }),
);

const NOTE_TEXTS = [
  'Needs a new coat of paint before the winter.',
  'In good order.',
  'The lamp beside it is out. Reported twice; check again on the next evening round.',
];

const createNotesFile = (name, noteCount) =>
  toCsvFile(
    name,
    'Title,Note,Latitude,Longitude',
    Array.from({ length: noteCount }, (_, index) => [
      `Bench ${index + 1}`,
      NOTE_TEXTS[index % NOTE_TEXTS.length],
      (52.37 + 0.004 * Math.sqrt(index) * Math.sin(index * 2.4)).toFixed(5),
      (4.89 + 0.007 * Math.sqrt(index) * Math.cos(index * 2.4)).toFixed(5),
    ]),
  );

/** Imports `file`, opens it as a chart of `typeLabel`, and waits for the grid. */
async function openMap(app, file, typeLabel) {
  await app.importFile(file);
  await app.press('Chart');
  await app.press(typeLabel, 'radio');
  await app.press('Hide settings');
  await app.getControl('Borders', 'switch').waitFor();
}

export async function captureWeatherMap(app, capture) {
  await openMap(app, WEATHER_FILE, 'Weather map');
  await capture('map-weather');
  await app.page.context().setOffline(true);
  await app.press('Borders', 'switch');
  await app.press(/^Rome, /);
  await capture('map-weather-offline-selected');
  await app.press('Full screen');
  await capture('map-weather-full-screen');
  await app.press('Exit full screen');
  await app.press('Export chart');
  await app.getControl('Export JPG').waitFor();
  await capture('map-weather-export');
}

export async function captureRouteMap(app, capture) {
  await openMap(app, ROUTE_FILE, 'Map route');
  await capture('map-route');
  await app.press('Finish');
  await capture('map-route-selected');
}

export async function captureNoteMap(app, capture) {
  await openMap(app, createNotesFile('Park benches.csv', 14), 'Map note');
  await capture('map-notes');
  await app.press(/^3\. Bench 3/);
  await capture('map-notes-selected');
  await app.press('Full screen');
  await capture('map-notes-full-screen');
}

export async function captureClusteredNoteMap(app, capture) {
  await openMap(app, createNotesFile('City benches.csv', 20_000), 'Map note');
  await capture('map-notes-clustered');
}
