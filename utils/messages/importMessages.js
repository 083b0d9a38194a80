export const importMessages = {
  UNCLOSED_QUOTE: ({ lineNumber }) => `Line ${lineNumber} opens a quote that is never closed.`,
};
