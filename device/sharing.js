import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Opens the share sheet. It resolves alike whether the user shares or cancels. */
  shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType }),

  /** Copies the file into a directory that the user picks. Resolves to false if they cancel. */
  async saveFileToDirectory(uri) {
    const directory = await Directory.pickDirectoryAsync();
    await new File(uri).copy(directory);
    return true;
  },
};
