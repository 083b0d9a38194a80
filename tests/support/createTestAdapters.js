import { createNodeAdapters } from '../../dev/standIns/createNodeAdapters';
import DatePickerStandIn from '../../dev/standIns/DatePickerStandIn';
import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { createTestExportAdapters } from './testExportAdapters';
import { createTestMaps } from './testMaps';

function createTestNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** Every adapter of `App`, with a real SQLite database that outlives a restart of the app. */
export function createTestAdapters(overrides = {}) {
  const connection = openSqliteConnection();
  const nodeAdapters = createNodeAdapters({ openConnection: async () => connection });
  return {
    ...nodeAdapters,
    ...createTestExportAdapters(nodeAdapters.fileSystem),
    DatePicker: DatePickerStandIn,
    maps: createTestMaps(),
    network: createTestNetwork(),
    filePicker: { pickFiles: jest.fn(async () => []) },
    sharing: { shareFile: jest.fn(async () => {}), saveFileToDirectory: jest.fn(async () => true) },
    screenOrientation: { allowRotation: jest.fn(async () => {}), lockPortrait: jest.fn(async () => {}) },
    copyText: jest.fn(async () => true),
    playSelectionHaptic: async () => {},
    hideSplashScreen: async () => {},
    ...overrides,
  };
}
