import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { commonAdapters } from '../device/commonAdapters';
import { createDevPriceSource } from './createDevPriceSource';

// The phone's libraries throw when a browser imports them, so only one side is loaded.
const platformAdapters =
  Platform.OS === 'web'
    ? require('./preview/previewAdapters').previewAdapters
    : require('../device/phoneAdapters').phoneAdapters;
const adapters = { ...commonAdapters, ...platformAdapters, priceSource: createDevPriceSource() };

registerRootComponent(() => <App adapters={adapters} />);
