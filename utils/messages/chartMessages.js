export const chartMessages = {
  CHART_NOT_FOUND: () => 'This chart has been deleted.',
};
