import { buildImagePdf } from './buildImagePdf';
import { collectPageStyles, rasterizeElement } from './rasterizeElement';

const PRINT_PIXELS_PER_POINT = 2;
const CSS_PIXELS_PER_POINT = 96 / 72;

async function rasterizePages(html, pageSize) {
  const printedDocument = new DOMParser().parseFromString(html, 'text/html');
  const styles = printedDocument.querySelector('style').textContent;
  const scaleSize = (scale) => ({ width: pageSize.width * scale, height: pageSize.height * scale });
  const imageSize = scaleSize(PRINT_PIXELS_PER_POINT);
  const images = [];
  for (const page of printedDocument.querySelectorAll('.page')) {
    const bytes = await rasterizeElement(page, {
      styles,
      elementSize: scaleSize(CSS_PIXELS_PER_POINT),
      imageSize,
    });
    images.push({ ...imageSize, bytes });
  }
  return images;
}

/** Stands in for the printer and the view capture. A page cannot print to a file, so its PDFs hold pictures. */
export function createPreviewExportAdapters(fileSystem) {
  return {
    printer: {
      async printToFile({ html, ...pageSize }) {
        const uri = fileSystem.getCacheUri(`Print/${crypto.randomUUID()}.pdf`);
        fileSystem.writeFile(uri, await buildImagePdf(await rasterizePages(html, pageSize), pageSize));
        return uri;
      },
    },
    viewCapture: {
      async captureJpeg(view, imageSize) {
        const elementSize = { width: view.offsetWidth, height: view.offsetHeight };
        return rasterizeElement(view, { styles: await collectPageStyles(), elementSize, imageSize });
      },
    },
  };
}
