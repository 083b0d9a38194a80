const JPEG_START = [0xff, 0xd8, 0xff];

const listTexts = (node) => (typeof node === 'string' ? [node] : node.children.flatMap(listTexts));

// SVG text is a prop of its native element, not a child.
const listSvgTexts = (view) =>
  view.findAll(({ type }) => type === 'RNSVGTSpan').map(({ props }) => props.content);

// Required on use, because tests in plain Node also load this file.
function readCapturedTexts(testId) {
  const { screen } = require('@testing-library/react-native');
  const view = screen.getByTestId(testId, { includeHiddenElements: true });
  return [...listTexts(view), ...listSvgTexts(view)].join('\n');
}

/** A "PDF" is its signature and the printed HTML. A "JPEG" is its signature and the texts of the view. */
export function createTestExportAdapters(fileSystem) {
  let printCount = 0;
  return {
    printer: {
      printToFile: jest.fn(async ({ html }) => {
        printCount += 1;
        const uri = fileSystem.getCacheUri(`Print/${printCount}.pdf`);
        fileSystem.writeFile(uri, new Uint8Array(Buffer.from(`%PDF-${html}`)));
        return uri;
      }),
    },
    viewCapture: {
      captureJpeg: jest.fn(
        async (view) => new Uint8Array([...JPEG_START, ...Buffer.from(readCapturedTexts(view.props.testID))]),
      ),
    },
  };
}
