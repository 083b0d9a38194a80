import { LOTTERY_RENDERERS } from './lottery';
import { MAP_RENDERERS } from './maps';
import { PRICE_RENDERERS } from './prices';
import { STANDARD_RENDERERS } from './standard';

const RENDERERS_BY_TYPE = {
  ...STANDARD_RENDERERS,
  ...MAP_RENDERERS,
  ...PRICE_RENDERERS,
  ...LOTTERY_RENDERERS,
};

export function getChartRenderer(type) {
  return RENDERERS_BY_TYPE[type];
}

/** Returns how many pages `model` takes in the 'export' mode. */
export function countExportPages(model) {
  return model.emptyMessage ? 1 : (getChartRenderer(model.type).countExportPages?.(model) ?? 1);
}
