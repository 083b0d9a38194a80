import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

const JPEG_QUALITY = 0.92;

export const viewCapture = {
  /** Resolves to the bytes of a JPEG of the mounted `view`, of `width` by `height` pixels. */
  async captureJpeg(view, { width, height }) {
    // iOS takes the size in points, and Android in pixels.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      result: 'tmpfile',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    try {
      // iOS returns a path, and Android a URI.
      return await new File(location.startsWith('/') ? `file://${location}` : location).bytes();
    } finally {
      releaseCapture(location);
    }
  },
};
