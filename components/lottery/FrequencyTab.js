import { formatDeviation, formatExpectedCount } from '../../analysis/lottery/descriptions';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import CardGrid from '../CardGrid';
import Section from '../Section';
import StatisticCard from '../StatisticCard';
import BarRow from './BarRow';
import FrequencyGrid from './FrequencyGrid';
import ResultList from './ResultList';

const MAX_TIED_NUMBER_COUNT = 3;

/** Names the numbers that share the count of `entry`. */
function describeTie(ranking, entry) {
  const numbers = ranking.filter(({ count }) => count === entry.count).map(({ number }) => number);
  return numbers.length > MAX_TIED_NUMBER_COUNT ? formatCount(numbers.length, 'number') : numbers.join(', ');
}

const FrequencyTab = ({ frequencies, tone, header, poolChips, onSelectNumber }) => {
  const { ranking, expectedCount, usualRange } = frequencies;
  const expectedText = formatExpectedCount(expectedCount);

  const renderExtreme = (icon, label, entry) => (
    <StatisticCard
      icon={icon}
      label={label}
      detail={formatCount(entry.count, 'time')}
      value={describeTie(ranking, entry)}
    />
  );

  function renderRow(index) {
    const { rank, number, count } = ranking[index];
    return (
      <BarRow
        label={`Rank ${rank}: ${number}, drawn ${formatCount(count, 'time')}, expected ${expectedText}`}
        rank={rank}
        numbers={[number]}
        tone={tone}
        value={count}
        expectedValue={expectedCount}
        maxValue={ranking[0].count}
        valueText={formatInteger(count)}
        detail={formatDeviation(count, expectedCount)}
        onPress={() => onSelectNumber(number)}
      />
    );
  }

  return (
    <ResultList rowCount={ranking.length} renderRow={renderRow}>
      {header}
      {poolChips}
      <CardGrid>
        {renderExtreme('flame-outline', 'Most drawn', ranking[0])}
        {renderExtreme('snow-outline', 'Least drawn', ranking[ranking.length - 1])}
      </CardGrid>
      <Section title="How often each number was drawn" description="Tap a number for its details.">
        <FrequencyGrid frequencies={frequencies} onPress={onSelectNumber} />
      </Section>
      <Section
        title="Ranking"
        description={`The line marks the expected count, ${expectedText}. Chance alone puts most numbers between ${formatInteger(usualRange.min)} and ${formatInteger(usualRange.max)}.`}
      />
    </ResultList>
  );
};

export default FrequencyTab;
