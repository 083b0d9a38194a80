import { formatExpectedCount } from '../../analysis/lottery/descriptions';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import Banner from '../Banner';
import Section from '../Section';
import BarRow from './BarRow';
import ResultList from './ResultList';

const PairTab = ({ results: { pairs }, header }) => {
  const { ranking, expectedCount } = pairs;

  function renderRow(index) {
    const { low, high, count } = ranking[index];
    return (
      <BarRow
        label={`${low} and ${high}, drawn together ${formatCount(count, 'time')}`}
        numbers={[low, high]}
        value={count}
        expectedValue={expectedCount}
        maxValue={ranking[0].count}
        valueText={formatInteger(count)}
        detail={count === 1 ? 'time' : 'times'}
      />
    );
  }

  return (
    <ResultList rowCount={ranking.length} renderRow={renderRow}>
      {header}
      {ranking.length > 0 ? (
        <Section
          title="Drawn together"
          description={`Pairs of main numbers. The line marks the expected count, ${formatExpectedCount(expectedCount)}.`}
        />
      ) : (
        <Banner message="No draw has two different main numbers, so there are no pairs." />
      )}
    </ResultList>
  );
};

export default PairTab;
