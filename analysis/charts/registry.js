import { MAP_DEFINITIONS } from './maps';
import { PRICE_DEFINITIONS } from './prices';
import { STANDARD_DEFINITIONS } from './standard';

/** Every chart type, in the order of the type picker. docs/architecture.md describes a definition. */
export const CHART_DEFINITIONS = [...STANDARD_DEFINITIONS, ...MAP_DEFINITIONS, ...PRICE_DEFINITIONS];

export function getChartDefinition(type) {
  const definition = CHART_DEFINITIONS.find((candidate) => candidate.type === type);
  if (!definition) throw new RangeError(`no chart definition has type ${type}`);
  return definition;
}
