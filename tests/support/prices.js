import { enterText, press } from './app';

/** Opens Tools and then the Live chart. */
export async function openLiveChart() {
  await press('Tools', 'tab');
  await press('Live chart');
}

/** Opens the form for online prices. */
export async function openOnlineForm() {
  await openLiveChart();
  await press('Online', 'radio');
}

/** Requests the last year of `assetId` from the open form. */
export async function requestPrices(assetId) {
  await enterText('Asset ID', assetId);
  await press('Get prices');
}
