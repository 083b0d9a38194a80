import { randomUUID } from 'node:crypto';

import { createMemoryFileSystem } from './createMemoryFileSystem';
import { createMemoryStorage } from './createMemoryStorage';
import { openSqliteConnection } from './openSqliteConnection';

/** The adapters that the services need in Node. Everything is in memory unless `overrides` replaces it. */
export function createNodeAdapters(overrides = {}) {
  return {
    openConnection: async () => openSqliteConnection(),
    fileSystem: createMemoryFileSystem(),
    settingsStorage: createMemoryStorage(),
    secretStorage: createMemoryStorage(),
    createId: randomUUID,
    getRegionCode: () => 'US',
    ...overrides,
  };
}
