import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EMPTY_TICKET } from '../../analysis/lottery/ticket';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import SegmentedControl from '../SegmentedControl';
import DrawTab from './DrawTab';
import FrequencyTab from './FrequencyTab';
import GapTab from './GapTab';
import NumberSheet from './NumberSheet';
import PairTab from './PairTab';
import TicketTab from './TicketTab';

const FREQUENCY_TAB = { value: 'frequency', label: 'Frequency', Tab: FrequencyTab };
const GAP_TAB = { value: 'gaps', label: 'Gaps', Tab: GapTab };
const PAIR_TAB = { value: 'pairs', label: 'Pairs', Tab: PairTab };
const DRAW_TAB = { value: 'draws', label: 'Draws', Tab: DrawTab };
const TICKET_TAB = { value: 'ticket', label: 'Ticket', Tab: TicketTab };
const ANALYSIS_TABS = [FREQUENCY_TAB, GAP_TAB, PAIR_TAB, DRAW_TAB, TICKET_TAB];
const SIMULATION_TABS = [DRAW_TAB, FREQUENCY_TAB, GAP_TAB, PAIR_TAB, TICKET_TAB];

/**
 * The tabs of the `results` of `analyzeDraws`. `controls` tops every tab and `hero` the first one.
 * It keeps a ticket and a pool, so give it a new `key` for another game.
 */
const LotteryResults = ({ name, results, isSimulated, controls, hero }) => {
  const tabs = isSimulated ? SIMULATION_TABS : ANALYSIS_TABS;
  const [tabValue, setTabValue] = useState(tabs[0].value);
  const [poolKey, setPoolKey] = useState('main');
  const [ticket, setTicket] = useState(EMPTY_TICKET);
  const [selectedNumber, setSelectedNumber] = useState(null);
  const { Tab } = tabs.find(({ value }) => value === tabValue);

  const header = (
    <>
      {controls}
      {tabValue === tabs[0].value && hero}
    </>
  );
  const poolChips = results.bonus && (
    <ChipRow contentStyle={styles.poolChips} isWrapped>
      <Chip label="Main numbers" isSelected={poolKey === 'main'} onPress={() => setPoolKey('main')} />
      <Chip label="Bonus numbers" isSelected={poolKey === 'bonus'} onPress={() => setPoolKey('bonus')} />
    </ChipRow>
  );

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl label="Results" options={tabs} value={tabValue} onChange={setTabValue} />
      </View>
      <Tab
        name={name}
        results={results}
        isSimulated={isSimulated}
        header={header}
        frequencies={results[poolKey]}
        tone={poolKey}
        poolChips={poolChips}
        onSelectNumber={setSelectedNumber}
        ticket={ticket}
        onChangeTicket={setTicket}
      />
      {selectedNumber !== null && (
        <NumberSheet
          results={results}
          poolKey={poolKey}
          number={selectedNumber}
          onClose={() => setSelectedNumber(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  poolChips: { marginVertical: -spacing.xs },
});

export default LotteryResults;
