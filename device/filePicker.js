import { getDocumentAsync } from 'expo-document-picker';

export const filePicker = {
  /** Resolves to `[{ uri, name }]`, copies in the cache that the caller deletes. Cancelling gives `[]`. */
  async pickFiles({ allowsMultiple = false } = {}) {
    // Android providers disagree on the MIME type of CSV, so every file is offered.
    const result = await getDocumentAsync({
      type: '*/*',
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return result.canceled ? [] : result.assets.map(({ uri, name }) => ({ uri, name }));
  },
};
