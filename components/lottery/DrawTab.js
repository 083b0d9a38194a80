import { StyleSheet, View } from 'react-native';

import { describeDraw, getDrawLabel } from '../../analysis/lottery/descriptions';
import { getDraw } from '../../analysis/lottery/draws';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';
import AppText from '../AppText';
import Section from '../Section';
import BallRow from './BallRow';
import ResultList from './ResultList';

const LABEL_WIDTH = 80;
// With less room for each ball than this, the label goes on a line of its own.
const MIN_INLINE_BALL_WIDTH = 35;

const DrawTab = ({ results: { game, draws }, isSimulated, header }) => {
  const width = useCardContentWidth();
  const isInline = (width - LABEL_WIDTH) / draws.ballCount >= MIN_INLINE_BALL_WIDTH;

  function renderRow(index) {
    const drawIndex = isSimulated ? draws.count - 1 - index : index;
    const draw = getDraw(draws, drawIndex);
    const label = getDrawLabel(draws, drawIndex);
    return (
      <View
        accessible
        aria-label={`${label}: ${describeDraw(game, draw)}`}
        style={isInline ? styles.inline : styles.stacked}
      >
        <AppText variant="caption" color="secondaryText" isTabular style={isInline && styles.label}>
          {label}
        </AppText>
        <BallRow
          game={game}
          draw={draw}
          width={isInline ? width - LABEL_WIDTH : width}
          maxSize={40}
          mainTone="tint"
        />
      </View>
    );
  }

  return (
    <ResultList rowCount={draws.count} renderRow={renderRow}>
      {header}
      <Section title={formatCount(draws.count, 'draw')} description={isSimulated ? null : 'Newest first.'} />
    </ResultList>
  );
};

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 10,
  },
  stacked: { gap: spacing.xs, paddingVertical: 10 },
  label: { width: LABEL_WIDTH },
});

export default DrawTab;
