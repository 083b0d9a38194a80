import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { describeDraw } from '../../analysis/lottery/descriptions';
import { describeGame } from '../../analysis/lottery/game';
import { formatOdds, getJackpotOdds } from '../../analysis/lottery/odds';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { BRAND_GRADIENT, lightTheme, radii, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import BallRow from './BallRow';

const TEXT_COLOR = lightTheme.colors.onPrimary;
// White has a contrast of 4.0 on the gradient's lightest stop, and of 5.1 over this scrim.
const SCRIM_COLOR = 'rgba(30, 18, 69, 0.18)';

/** The screen's one gradient card: a `draw` under `title`, with the pools and the jackpot odds. */
const HeroCard = ({ title, detail, game, draw }) => {
  const width = useCardContentWidth();
  const renderFact = (label, value) => (
    <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
      <AppText variant="caption" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="labelStrong" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
  return (
    <LinearGradient colors={BRAND_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View style={styles.content}>
        <View accessible aria-label={`${title}, ${detail}: ${describeDraw(game, draw)}`} style={styles.draw}>
          <View style={styles.line}>
            <AppText variant="subtitle" style={styles.text}>
              {title}
            </AppText>
            <AppText variant="label" style={styles.text}>
              {detail}
            </AppText>
          </View>
          <BallRow
            game={game}
            draw={draw}
            width={width}
            maxSize={48}
            mainTone="white"
            plusColor={TEXT_COLOR}
          />
        </View>
        <View style={[styles.line, styles.facts]}>
          {renderFact('Pools', describeGame(game))}
          {renderFact('Jackpot odds', formatOdds(getJackpotOdds(game)))}
        </View>
      </View>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.dialog, overflow: 'hidden' },
  content: { padding: spacing.lg, gap: spacing.lg, backgroundColor: SCRIM_COLOR },
  draw: { gap: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  facts: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: 'rgba(255, 255, 255, 0.25)' },
  fact: { flexShrink: 1 },
  text: { color: TEXT_COLOR },
});

export default HeroCard;
