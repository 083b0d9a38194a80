import { createStore } from 'zustand';

import { getChartDefinition } from '../analysis/charts/registry';
import { createInitialConfig } from '../analysis/charts/suggestCharts';

/** Holds the chart that one Chart Builder screen edits, and the version that it was opened or saved as. */
export function createChartBuilderStore(initialChart, profile) {
  return createStore((set) => ({
    chart: initialChart,
    baselineChart: initialChart,
    // Returning to a type restores the settings that it had.
    chartsByType: {},

    selectType: (type) =>
      set(({ chart, chartsByType }) => {
        if (type === chart.type) return {};
        const { config = createInitialConfig(getChartDefinition(type), profile), comparedSeries = [] } =
          chartsByType[type] ?? {};
        return {
          chart: { ...chart, type, comparedSeries, config: { ...config, title: chart.config.title } },
          chartsByType: { ...chartsByType, [chart.type]: chart },
        };
      }),

    updateConfig: (fields) =>
      set(({ chart }) => ({ chart: { ...chart, config: { ...chart.config, ...fields } } })),
    updateChart: (fields) => set(({ chart }) => ({ chart: { ...chart, ...fields } })),
    markSaved: (savedChart) => set({ chart: savedChart, baselineChart: savedChart }),
  }));
}
