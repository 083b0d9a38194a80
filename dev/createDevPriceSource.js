import { DevSettings, Platform } from 'react-native';

import { createFakePriceSource, FAKE_PRICE_MODES } from './fakePriceSource';

/** The fake price source. A phone's developer menu switches its mode, as does `setPriceMode(mode)` in a console. */
export function createDevPriceSource() {
  const priceSource = createFakePriceSource();
  globalThis.setPriceMode = priceSource.setMode;
  if (Platform.OS !== 'web')
    FAKE_PRICE_MODES.forEach((mode) => DevSettings.addMenuItem(`Prices: ${mode}`, () => priceSource.setMode(mode)));
  return priceSource;
}
