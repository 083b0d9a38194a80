import { getExpectedGap, sortByGap } from '../../analysis/lottery/countNumbers';
import { describeGap, formatExpectedCount, getDrawLabel } from '../../analysis/lottery/descriptions';
import { formatCount } from '../../utils/formatNumber';
import Section from '../Section';
import BarRow from './BarRow';
import ResultList from './ResultList';

const GapTab = ({ results: { game, draws }, frequencies, tone, header, poolChips, onSelectNumber }) => {
  const entries = sortByGap(frequencies.entries);
  const expectedGap = getExpectedGap(frequencies.pool, game.allowsRepeats);

  function renderRow(index) {
    const { number, gap } = entries[index];
    return (
      <BarRow
        label={`${number}: ${describeGap(gap)}`}
        numbers={[number]}
        tone={tone}
        value={gap ?? draws.count}
        expectedValue={expectedGap}
        maxValue={Math.max(1, entries[0].gap ?? draws.count)}
        valueText={describeGap(gap)}
        detail={gap === null ? `in ${formatCount(draws.count, 'draw')}` : getDrawLabel(draws, gap)}
        hasLongFigures
        onPress={() => onSelectNumber(number)}
      />
    );
  }

  return (
    <ResultList rowCount={entries.length} renderRow={renderRow}>
      {header}
      {poolChips}
      <Section
        title="Last seen"
        description={`The line marks the average gap, ${formatExpectedCount(expectedGap)} draws. A long gap does not make a number due.`}
      />
    </ResultList>
  );
};

export default GapTab;
