import { requireOptionalNativeModule } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { createFakePriceSource, FAKE_PRICE_MODES } from './fakePriceSource';

/** The fake price source. `setPriceMode(mode)` in a console switches it, as does a development build's menu. */
export function createDevPriceSource() {
  const priceSource = createFakePriceSource();
  globalThis.setPriceMode = priceSource.setMode;
  // A browser has no developer menu.
  if (requireOptionalNativeModule('ExpoDevMenu')?.addDevMenuCallbacks) {
    registerDevMenuItems(
      FAKE_PRICE_MODES.map((mode) => ({
        name: `Prices: ${mode}`,
        callback: () => priceSource.setMode(mode),
        shouldCollapse: true,
      })),
    );
  }
  return priceSource;
}
