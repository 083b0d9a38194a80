import { useState } from 'react';

import { describeDraws, getDrawLabel } from '../../analysis/lottery/descriptions';
import { getDraw } from '../../analysis/lottery/draws';
import { describeGame } from '../../analysis/lottery/game';
import { FULL_RANGE, isSameRange, spansPoolChange } from '../../analysis/lottery/ranges';
import { useServices } from '../../hooks/contexts';
import { useTask } from '../../hooks/useTask';
import { formatDay } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ErrorBanner from '../ErrorBanner';
import HeroCard from './HeroCard';
import InvalidRowsSheet from './InvalidRowsSheet';
import LotteryResults from './LotteryResults';
import RangeChips from './RangeChips';

function describePoolChange({ startDate }) {
  return startDate === null ? 'The pools have changed' : `The pools changed around ${formatDay(startDate)}`;
}

/** The `analysis` of `analyzeDataset`, or the reason why it has no draws. */
const AnalysisView = ({ analysis, onOpenSettings }) => {
  const { dataset, config, isConfigOutdated, results, invalidRows, latestDate } = analysis;
  const { range, currentPoolsRange } = config;
  const { lottery } = useServices();
  const task = useTask();
  const [showsInvalidRows, setShowsInvalidRows] = useState(false);
  const changeRange = (newRange) =>
    task.run(() => lottery.saveConfig(dataset.id, { ...config, range: newRange }));

  if (!results) {
    return (
      <EmptyState
        icon="search-outline"
        title="No draws found"
        message="No columns here look like lottery numbers. If some are, choose them yourself."
      >
        <Button label="Choose columns" onPress={onOpenSettings} />
      </EmptyState>
    );
  }

  function renderEmptyState() {
    return invalidRows.length > 0 ? (
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title="No valid draws"
        message={`No row fits ${describeGame(config)}. Check the columns and the pools.`}
      >
        <Button label="Change columns and pools" onPress={onOpenSettings} />
        <Button label="See why" variant="secondary" onPress={() => setShowsInvalidRows(true)} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="calendar-outline"
        title="No draws in this range"
        message="Choose a wider range of dates."
      >
        <ErrorBanner error={task.error} />
        <Button label="Show all draws" onPress={() => changeRange(currentPoolsRange ?? FULL_RANGE)} />
      </EmptyState>
    );
  }

  function renderResults() {
    const { draws } = results;
    const controls = (
      <>
        <RangeChips config={config} latestDate={latestDate} onChange={changeRange} />
        <ErrorBanner error={task.error} />
        {isConfigOutdated && (
          <Banner message="The columns have changed, so they and the pools were proposed again." />
        )}
        {spansPoolChange(range, currentPoolsRange) && (
          <Banner
            tone="warning"
            message={`${describePoolChange(currentPoolsRange)}, so some numbers could not come up in every draw.`}
          />
        )}
        {invalidRows.length > 0 && (
          <Banner
            tone="warning"
            message={`${formatCount(invalidRows.length, 'invalid row is', 'invalid rows are')} left out.`}
            actionLabel="See why"
            onAction={() => setShowsInvalidRows(true)}
          />
        )}
      </>
    );
    const olderRowCount = dataset.rowCount - draws.count - invalidRows.length;
    const showsCurrentPools = currentPoolsRange && isSameRange(range, currentPoolsRange);
    const hero = (
      <>
        <HeroCard
          title="Latest draw"
          detail={getDrawLabel(draws, 0)}
          game={config}
          draw={getDraw(draws, 0)}
        />
        <AppText variant="detail" color="secondaryText">
          {describeDraws(draws)}
          {showsCurrentPools &&
            `. ${formatCount(olderRowCount, 'older draw')} used other pools and ${olderRowCount === 1 ? 'is' : 'are'} left out.`}
        </AppText>
      </>
    );
    return (
      <LotteryResults
        key={describeGame(config)}
        name={dataset.name}
        results={results}
        controls={controls}
        hero={hero}
      />
    );
  }

  return (
    <>
      {results.draws.count > 0 ? renderResults() : renderEmptyState()}
      {showsInvalidRows && invalidRows.length > 0 && (
        <InvalidRowsSheet analysis={analysis} onClose={() => setShowsInvalidRows(false)} />
      )}
    </>
  );
};

export default AnalysisView;
