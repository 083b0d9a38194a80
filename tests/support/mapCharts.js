import { fireEvent, screen } from '@testing-library/react-native';

import { getChartDefinition } from '../../analysis/charts/registry';
import { createInitialConfig } from '../../analysis/charts/suggestCharts';
import { launchApp, press } from './app';

export const WEATHER_CSV = `City,Latitude,Longitude,Temperature (°C),Condition,Time
Oslo,59.9,10.7,6.3,Fog,2024-05-06 14:00
Oslo,59.9,10.7,2.1,Snow,2024-05-06 06:00
Rome,41.9,12.5,25.7,Sunny,2024-05-06 14:00`;
export const ROUTE_CSV = 'Latitude,Longitude\n10,20\n12,21\n11,24';
export const NOTES_CSV = `Title,Note,Latitude,Longitude
Mill,Open on <b>Sundays</b>,50,4
Bridge,Closed,50.001,4.001
Tower,Steep stairs,51,6`;

export function createNotesCsv(noteCount, getCoordinate) {
  const lines = Array.from(
    { length: noteCount },
    (_, index) => `Bench ${index + 1},Text,${getCoordinate(index)}`,
  );
  return ['Title,Note,Latitude,Longitude', ...lines].join('\n');
}

/** Launches the app with one saved map, and shows it in the Charts tab. */
export async function launchWithMap(type, csv, { isOnline = true, adapters: overrides } = {}) {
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

export async function openMap(type, csv, options) {
  const adapters = await launchWithMap(type, csv, options);
  await press(/^My map, /);
  await screen.findByTestId(/^(tile|grid)-map$/);
  const tileMap = screen.queryByTestId('tile-map');
  if (tileMap) fireEvent(tileMap, 'mapReady');
  return adapters;
}

export const openGrid = (type, csv) => openMap(type, csv, { isOnline: false });
