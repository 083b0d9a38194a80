import { createStore } from 'zustand';

import { getChartDefinition } from '../analysis/charts/registry';
import { createInitialConfig } from '../analysis/charts/suggestCharts';

/** Holds the chart that one Chart Builder screen edits, and the version that it was opened or saved as. */
export function createChartBuilderStore(initialChart, profile) {
  return createStore((set) => ({
    chart: initialChart,
    baselineChart: initialChart,
    // Returning to a type restores the settings that it had.
    configsByType: {},

    selectType: (type) =>
      set(({ chart, configsByType }) => {
        if (type === chart.type) return {};
        const config = configsByType[type] ?? createInitialConfig(getChartDefinition(type), profile);
        return {
          chart: { ...chart, type, config: { ...config, title: chart.config.title } },
          configsByType: { ...configsByType, [chart.type]: chart.config },
        };
      }),

    updateConfig: (fields) =>
      set(({ chart }) => ({ chart: { ...chart, config: { ...chart.config, ...fields } } })),
    updateChart: (fields) => set(({ chart }) => ({ chart: { ...chart, ...fields } })),
    markSaved: (savedChart) => set({ chart: savedChart, baselineChart: savedChart }),
  }));
}
