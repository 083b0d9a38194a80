import { useMemo, useState } from 'react';

import { countExportPages } from '../components/charts/renderers';
import CaptureStage from '../components/export/CaptureStage';
import ChartPage from '../components/export/ChartPage';
import TablePage from '../components/export/TablePage';
import { waitWithTimeout } from '../utils/waitWithTimeout';
import { useAdapters } from './contexts';

const PIXELS_PER_POINT = 3;
// Past this size iOS returns a blank image, and Android can run out of memory.
const MAX_IMAGE_SIDE = 4_096;
const CAPTURE_TIMEOUT_MS = 30_000;

function getImageSize({ width, height }) {
  const scale = Math.min(PIXELS_PER_POINT, MAX_IMAGE_SIDE / Math.max(width, height));
  return { width: Math.floor(width * scale), height: Math.floor(height * scale) };
}

/**
 * Returns `{ imageCapture, captureStage }`. The screen must render `captureStage`, where pages are
 * drawn out of sight. Each capture of `imageCapture` resolves to `{ bytes, width, height }` of a JPEG.
 */
export function useImageCapture() {
  const { viewCapture } = useAdapters();
  const [captureStage, setCaptureStage] = useState(null);

  const imageCapture = useMemo(() => {
    let captureCount = 0;

    async function drawAndCapture(page) {
      captureCount += 1;
      const { view, size } = await new Promise((resolve) =>
        setCaptureStage(
          <CaptureStage key={captureCount} onDrawn={resolve}>
            {page}
          </CaptureStage>,
        ),
      );
      const imageSize = getImageSize(size);
      return { ...imageSize, bytes: await viewCapture.captureJpeg(view, imageSize) };
    }

    async function capturePage(page, { signal } = {}) {
      try {
        const limits = { timeoutMs: CAPTURE_TIMEOUT_MS, timeoutCode: 'CAPTURE_TIMED_OUT', signal };
        return await waitWithTimeout(drawAndCapture(page), limits);
      } finally {
        setCaptureStage(null);
      }
    }

    return {
      countChartPages: countExportPages,
      captureChartPage: (model, pageIndex, options) =>
        capturePage(<ChartPage model={model} pageIndex={pageIndex} />, options),
      captureTablePage: (page, options) => capturePage(<TablePage page={page} />, options),
    };
  }, [viewCapture]);

  return { imageCapture, captureStage };
}
