import { useCallback } from 'react';

import { getChartDefinition } from '../../analysis/charts/registry';
import { useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import ListCard from '../ListCard';
import ChartThumbnail from './ChartThumbnail';

const Thumbnail = ({ chart }) => {
  const { charts } = useServices();
  const query = useQuery(
    useCallback((options) => charts.loadThumbnailModel(chart, options), [charts, chart]),
  );
  return <ChartThumbnail type={chart.type} model={query.data} width={84} height={60} />;
};

/** A saved chart with its thumbnail. Other props go to `ListCard`. */
const SavedChartCard = ({ chart, ...cardProps }) => (
  <ListCard
    // The key stops a recycled card from showing the previous chart's drawing.
    leading={<Thumbnail key={chart.id} chart={chart} />}
    title={chart.name}
    details={[`${getChartDefinition(chart.type).label} · ${chart.datasetName}`]}
    {...cardProps}
  />
);

export default SavedChartCard;
