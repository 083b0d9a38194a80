import { registerRootComponent } from 'expo';

import App from './App';
import { commonAdapters } from './device/commonAdapters';
import { phoneAdapters } from './device/phoneAdapters';
import { createHttpPriceSource } from './services/prices/createHttpPriceSource';

const adapters = {
  ...commonAdapters,
  ...phoneAdapters,
  priceSource: createHttpPriceSource({ secretStorage: phoneAdapters.secretStorage, fetch }),
};

registerRootComponent(() => <App adapters={adapters} />);
