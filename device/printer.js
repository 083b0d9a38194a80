import { printToFileAsync } from 'expo-print';

export const printer = {
  /** Prints `html` on pages of `width` by `height` points. Resolves to the URI of a PDF in the cache. */
  async printToFile({ html, width, height }) {
    // Android would otherwise scale the text by the system's font size, and overflow the pages.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    return uri;
  },
};
