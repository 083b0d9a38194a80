import { lockAsync, OrientationLock } from 'expo-screen-orientation';

export const screenOrientation = {
  allowRotation: () => lockAsync(OrientationLock.DEFAULT),
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
};
