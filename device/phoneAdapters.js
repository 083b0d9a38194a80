import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import DatePicker from './DatePicker';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { maps } from './maps';
import { printer } from './printer';
import { screenOrientation } from './screenOrientation';
import { sharing } from './sharing';
import { viewCapture } from './viewCapture';

/** The adapters whose libraries work only on a phone. */
export const phoneAdapters = {
  DatePicker,
  filePicker,
  fileSystem,
  maps,
  printer,
  screenOrientation,
  sharing,
  viewCapture,
  secretStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
};
