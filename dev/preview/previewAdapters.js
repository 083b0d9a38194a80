import { getDocumentAsync } from 'expo-document-picker';

import { createMemoryFileSystem } from '../standIns/createMemoryFileSystem';
import { createMemoryStorage } from '../standIns/createMemoryStorage';
import DatePickerStandIn from '../standIns/DatePickerStandIn';
import { createPreviewExportAdapters } from './previewExportAdapters';
import { previewMaps } from './previewMaps';

const fileSystem = createMemoryFileSystem();

async function pickFiles({ allowsMultiple = false } = {}) {
  const result = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
  const copyToCache = async ({ name, file }) => {
    const uri = fileSystem.getCacheUri(`DocumentPicker/${crypto.randomUUID()}`);
    fileSystem.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
    return { uri, name };
  };
  return result.canceled ? [] : Promise.all(result.assets.map(copyToCache));
}

async function downloadFile(uri) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([fileSystem.readFile(uri)]));
  link.download = fileSystem.getFileInfo(uri).name;
  link.click();
  return true;
}

/** Stand-ins for `device/phoneAdapters.js` in a browser. Files last until a reload; sharing downloads them. */
export const previewAdapters = {
  DatePicker: DatePickerStandIn,
  filePicker: { pickFiles },
  fileSystem,
  maps: previewMaps,
  screenOrientation: { allowRotation: async () => {}, lockPortrait: async () => {} },
  sharing: { shareFile: downloadFile, saveFileToDirectory: downloadFile },
  secretStorage: createMemoryStorage(),
  // A browser may vibrate only after a tap, and logs an error otherwise.
  playSelectionHaptic: async () => {},
  ...createPreviewExportAdapters(fileSystem),
};
