import { formatByteCount, formatCount } from '../../utils/formatNumber';

/** Gives "2 datasets and 1 chart", leaving out a count of zero, or null if both are zero. */
export function describeDatasetsAndCharts({ datasetCount, chartCount }) {
  const parts = [
    datasetCount > 0 && formatCount(datasetCount, 'dataset'),
    chartCount > 0 && formatCount(chartCount, 'chart'),
  ];
  return parts.filter(Boolean).join(' and ') || null;
}

/** Gives "2 datasets · 1 chart · 48 KB" for a database file on the device. */
export function describeFileContents({ recordCounts, size }) {
  const counts = recordCounts
    ? [formatCount(recordCounts.datasets, 'dataset'), formatCount(recordCounts.charts, 'chart')]
    : ['Cannot be read'];
  return [...counts, formatByteCount(size)].join(' · ');
}
