import { applyOptionDefaults, findUnfilledRole } from './chartConfig';
import { CHART_DEFINITIONS } from './registry';

const MAX_SUGGESTION_COUNT = 3;

/** Returns the config that a chart of `definition` starts with. */
export function createInitialConfig(definition, profile) {
  return applyOptionDefaults(definition, definition.mapColumns(profile));
}

/** Returns up to three `{ type, config }` that suit the profiled dataset, best first. */
export function suggestCharts(profile) {
  return CHART_DEFINITIONS.flatMap((definition) => {
    const config = createInitialConfig(definition, profile);
    if (findUnfilledRole(definition, config, profile.columns)) return [];
    const suggestion = definition.suggestChart?.(profile, config);
    return suggestion
      ? { type: definition.type, score: suggestion.score, config: { ...config, ...suggestion.config } }
      : [];
  })
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ type, config }) => ({ type, config }));
}
