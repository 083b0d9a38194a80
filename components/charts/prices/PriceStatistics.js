import { formatValue } from '../../../analysis/charts/valueFormat';
import { formatRatio, formatSignedPrice, formatSignedRatio } from '../../../analysis/prices/priceFormat';
import { formatDay } from '../../../utils/formatDate';
import CardGrid from '../../CardGrid';
import StatisticCard from '../../StatisticCard';
import { getChangeColor } from './priceColors';

const MIN_THREE_COLUMN_WIDTH = 480;

function describeDrawdown(maxDrawdown) {
  if (!maxDrawdown) return 'Needs a price above zero';
  return maxDrawdown.ratio < 0
    ? `${formatDay(maxDrawdown.peakDate)} to\n${formatDay(maxDrawdown.troughDate)}`
    : 'Never fell';
}

function listFigures({ change, annualizedReturn, volatility, maxDrawdown, high, low }, valueFormat) {
  const describeMissing = (requirement) => (low.price > 0 ? requirement : 'Needs prices above zero');
  const amountText = formatSignedPrice(change.amount, valueFormat);
  return [
    {
      label: 'Change',
      value: change.ratio === null ? amountText : formatSignedRatio(change.ratio),
      valueColor: getChangeColor(change.amount),
      detail: change.ratio === null ? 'From a price of zero or less' : amountText,
    },
    {
      label: 'Annualized return',
      value: formatSignedRatio(annualizedReturn),
      valueColor: getChangeColor(annualizedReturn),
      detail: annualizedReturn === null ? describeMissing('Needs four weeks') : 'Compounded',
    },
    { label: 'High', value: formatValue(high.price, valueFormat), detail: formatDay(high.date) },
    { label: 'Low', value: formatValue(low.price, valueFormat), detail: formatDay(low.date) },
    {
      label: 'Volatility',
      value: formatRatio(volatility),
      detail: volatility === null ? describeMissing('Needs three prices') : 'Per year',
    },
    {
      label: 'Max drawdown',
      value: formatRatio(maxDrawdown?.ratio ?? null),
      detail: describeDrawdown(maxDrawdown),
    },
  ];
}

/** The figures of a live chart's range. */
const PriceStatistics = ({ model: { statistics, valueFormat }, width }) => (
  <CardGrid columnCount={width >= MIN_THREE_COLUMN_WIDTH ? 3 : 2}>
    {listFigures(statistics, valueFormat).map((figure) => (
      <StatisticCard key={figure.label} {...figure} />
    ))}
  </CardGrid>
);

export default PriceStatistics;
