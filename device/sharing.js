import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// The codes with which iOS and Android reject when the user closes the picker.
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

// iOS refuses a name that exists, so it is numbered here.
function copyToFileDirectory(source, directory) {
  const baseName = source.name.slice(0, source.name.length - source.extension.length);
  let destination = new File(directory, source.name);
  for (let number = 2; destination.exists; number += 1) {
    destination = new File(directory, `${baseName} (${number})${source.extension}`);
  }
  return source.copy(destination);
}

// Android's document provider numbers a name that exists, but only through `createFile`: `copy`
// refuses the name, or deletes the document that it is to overwrite.
async function copyToContentDirectory(source, directory, mimeType) {
  const bytes = await source.bytes();
  const destination = directory.createFile(source.name, mimeType);
  try {
    destination.write(bytes);
  } catch (error) {
    destination.delete();
    throw error;
  }
}

export const sharing = {
  /** Opens the share sheet. It resolves alike whether the user shares or cancels. */
  shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType }),

  /** Copies the file into a directory that the user picks, replacing nothing. Resolves to false if they cancel. */
  async saveFileToDirectory(uri, { mimeType }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    const copyToDirectory = Platform.OS === 'android' ? copyToContentDirectory : copyToFileDirectory;
    await copyToDirectory(new File(uri), directory, mimeType);
    return true;
  },
};
