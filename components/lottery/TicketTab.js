import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import {
  describeDraw,
  describeDrawOccasion,
  describeMatchLevel,
  NO_PREDICTION_NOTICE,
} from '../../analysis/lottery/descriptions';
import { listMatchLevels } from '../../analysis/lottery/odds';
import { buildTicketTable } from '../../analysis/lottery/resultTables';
import { checkTicket, isTicketComplete } from '../../analysis/lottery/ticket';
import { useProgressQuery } from '../../hooks/useProgressQuery';
import { formatCount } from '../../utils/formatNumber';
import Banner from '../Banner';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import ProgressPanel from '../ProgressPanel';
import Section from '../Section';
import MatchLevelRow from './MatchLevelRow';
import ResultList from './ResultList';
import TicketCard from './TicketCard';

function describeOutcome({ game, draws }, levels) {
  const best = levels.find(({ count }) => count > 0);
  const drawCountText = formatCount(draws.count, 'draw');
  if (best.mainMatchCount + best.bonusMatchCount === 0) return `No number matched in ${drawCountText}.`;
  const occasion = describeDrawOccasion(draws, best.latestDrawIndex);
  const occurrence = best.count === 1 ? 'once' : `${formatCount(best.count, 'time')}, most recently`;
  return `Your best result in ${drawCountText} is ${describeMatchLevel(best, game)}. It came up ${occurrence} ${occasion}.`;
}

const TicketTab = ({ name, results, header, ticket, onChangeTicket }) => {
  const navigation = useNavigation();
  const { game } = results;
  const isComplete = isTicketComplete(game, ticket);
  const query = useProgressQuery(
    useCallback(
      async (options) => (isComplete ? checkTicket(results, ticket, options) : null),
      [isComplete, results, ticket],
    ),
  );
  const uncheckedLevels = useMemo(() => listMatchLevels(game), [game]);
  const checkedLevels = query.isLoading ? null : query.data;
  const levels = checkedLevels ?? uncheckedLevels;

  function handleExport() {
    const ticketText = describeDraw(game, [...ticket.main, ...ticket.bonus]);
    navigation.navigate('Export', { table: buildTicketTable(`${name} ticket ${ticketText}`, game, levels) });
  }

  return (
    <ResultList
      rowCount={levels.length}
      renderRow={(index) => <MatchLevelRow game={game} level={levels[index]} />}
    >
      {header}
      <Section title="Check a ticket" description={NO_PREDICTION_NOTICE}>
        <TicketCard game={game} ticket={ticket} onChange={onChangeTicket} />
      </Section>
      <ErrorBanner error={query.error} onRetry={query.reload} />
      {query.progress !== null && <ProgressPanel label="Checking every draw…" progress={query.progress} />}
      {checkedLevels && <Banner message={describeOutcome(results, checkedLevels)} />}
      <Section
        title={checkedLevels ? 'Matches and odds' : 'Odds'}
        action={
          checkedLevels && (
            <Button
              label="Export"
              aria-label="Export matches"
              icon="share-outline"
              variant="plain"
              isCompact
              onPress={handleExport}
            />
          )
        }
      />
    </ResultList>
  );
};

export default TicketTab;
