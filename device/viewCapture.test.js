import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { viewCapture } from './viewCapture';

const LOCATION = Platform.select({ ios: '/tmp/page.jpg', android: 'file:///tmp/page.jpg' });

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })) }));

const captureJpeg = () => viewCapture.captureJpeg({}, { width: 1_800, height: 900 });

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue(LOCATION);
});

test('asks iOS for points and Android for pixels', async () => {
  await captureJpeg();

  expect(captureRef.mock.lastCall[1]).toMatchObject(
    Platform.select({ ios: { width: 600, height: 300 }, android: { width: 1_800, height: 900 } }),
  );
});

test('reads the temporary file by URI and releases it', async () => {
  await expect(captureJpeg()).resolves.toBe('bytes of file:///tmp/page.jpg');

  expect(releaseCapture).toHaveBeenLastCalledWith(LOCATION);
});
