import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { sharing } from './sharing';

// Follows the native modules: `copy` refuses an existing name, and only Android's `createFile` numbers one.
jest.mock('expo-file-system', () => {
  class MockFile {
    static contentsByUri = new Map();

    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.name = this.uri.split('/').pop();
      this.extension = this.name.slice(this.name.lastIndexOf('.'));
      this.exists = MockFile.contentsByUri.has(this.uri);
    }

    bytes = async () => MockFile.contentsByUri.get(this.uri);
    write = (content) => MockFile.contentsByUri.set(this.uri, content);

    async copy(destination) {
      if (destination.exists) throw new Error('destination already exists');
      destination.write(await this.bytes());
    }
  }
  return { File: MockFile, Directory: { pickDirectoryAsync: jest.fn() } };
});

const saveFile = () => sharing.saveFileToDirectory('exports/Sales.csv', { mimeType: 'text/csv' });

beforeEach(() => {
  File.contentsByUri = new Map([
    ['exports/Sales.csv', 'new'],
    ['picked/Sales.csv', 'old'],
  ]);
});

test('a file of the same name is kept', async () => {
  const createFile = Platform.select({ android: () => new File('picked/Sales (2).csv') });
  Directory.pickDirectoryAsync.mockResolvedValueOnce({ uri: 'picked', createFile });

  await expect(saveFile()).resolves.toBe(true);

  expect(Object.fromEntries(File.contentsByUri)).toMatchObject({
    'picked/Sales.csv': 'old',
    'picked/Sales (2).csv': 'new',
  });
});

test('closing the picker resolves to false', async () => {
  const code = Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' });
  Directory.pickDirectoryAsync.mockRejectedValueOnce(Object.assign(new Error('cancelled'), { code }));

  await expect(saveFile()).resolves.toBe(false);
});

test('any other failure of the picker rejects', async () => {
  Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error('no view controller'));

  await expect(saveFile()).rejects.toThrow('no view controller');
});
