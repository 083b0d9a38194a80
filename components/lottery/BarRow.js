import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import Ball from './Ball';

const toPercent = (value, maxValue) => `${(100 * value) / maxValue}%`;

/**
 * Balls, a bar of `value` with a mark at `expectedValue`, and two lines of figures. `label` is read
 * by screen readers instead of all of them.
 */
const BarRow = ({
  label,
  rank,
  numbers,
  tone,
  value,
  expectedValue,
  maxValue,
  valueText,
  detail,
  hasLongFigures,
  onPress,
}) => {
  const styles = useStyles();
  const Row = onPress ? Touchable : View;
  const axisMax = Math.max(maxValue, expectedValue) * 1.02;
  return (
    <Row accessible aria-label={label} onPress={onPress} style={styles.row}>
      {rank && (
        <AppText variant="caption" color="secondaryText" isTabular style={styles.rank}>
          {rank}
        </AppText>
      )}
      <View style={styles.balls}>
        {numbers.map((number, index) => (
          <Ball key={index} number={number} tone={tone} />
        ))}
      </View>
      <View style={styles.track}>
        <View
          style={[styles.bar, tone === 'bonus' && styles.bonusBar, { width: toPercent(value, axisMax) }]}
        />
        <View style={[styles.expectedMark, { left: toPercent(expectedValue, axisMax) }]} />
      </View>
      <View style={hasLongFigures ? styles.longFigures : styles.figures}>
        <AppText variant="labelStrong" isTabular>
          {valueText}
        </AppText>
        <AppText variant="caption" color="secondaryText" isTabular>
          {detail}
        </AppText>
      </View>
    </Row>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  rank: { minWidth: 18 },
  balls: { flexDirection: 'row', gap: spacing.xs, marginRight: spacing.xs },
  track: { flex: 1, height: 12, borderRadius: 6, backgroundColor: colors.divider },
  bar: { height: 12, borderRadius: 6, backgroundColor: colors.primary },
  bonusBar: { backgroundColor: colors.warning },
  expectedMark: {
    position: 'absolute',
    top: -4,
    width: 2,
    height: 20,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  figures: { minWidth: 52, alignItems: 'flex-end' },
  longFigures: { minWidth: 112, alignItems: 'flex-end' },
}));

export default BarRow;
