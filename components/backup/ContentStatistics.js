import { formatByteCount, formatInteger } from '../../utils/formatNumber';
import CardGrid from '../CardGrid';
import StatisticCard from '../StatisticCard';

const ContentStatistics = ({ datasetCount, rowCount, chartCount, byteCount }) => (
  <CardGrid>
    <StatisticCard icon="documents-outline" label="Datasets" value={formatInteger(datasetCount)} />
    <StatisticCard icon="list-outline" label="Rows" value={formatInteger(rowCount)} />
    <StatisticCard icon="bar-chart-outline" label="Charts" value={formatInteger(chartCount)} />
    <StatisticCard icon="server-outline" label="Size" value={formatByteCount(byteCount)} />
  </CardGrid>
);

export default ContentStatistics;
