import { createStore } from 'zustand';

/** Holds the picked files that one Import screen imports in turn, and the options for the current one. */
export function createImportStore(files) {
  return createStore((set) => ({
    files,
    fileIndex: 0,
    datasetIds: [],
    options: {},

    updateOptions: (fields) => set(({ options }) => ({ options: { ...options, ...fields } })),
    resetOptions: () => set(({ options }) => ({ options: { sheetName: options.sheetName } })),
    selectSheet: (sheetName) => set({ options: { sheetName } }),

    overrideColumn: (sheetColumnIndex, fields) =>
      set(({ options }) => {
        const override = { ...options.columnOverrides?.[sheetColumnIndex], ...fields };
        const columnOverrides = { ...options.columnOverrides, [sheetColumnIndex]: override };
        return { options: { ...options, columnOverrides } };
      }),

    replaceFile: (file) =>
      set((state) => ({
        files: state.files.map((current, index) => (index === state.fileIndex ? file : current)),
        options: {},
      })),

    advanceFile: (datasetIds) =>
      set(({ fileIndex }) => ({ fileIndex: fileIndex + 1, datasetIds, options: {} })),
  }));
}
