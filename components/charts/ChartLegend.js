import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Swatch from './Swatch';

/**
 * Names the series in `items`, each `{ label, color, isSelected }`. With `onToggle(index)` they are
 * chips in one scrolling line; without it they are static and wrap.
 */
const ChartLegend = ({ items, onToggle }) =>
  onToggle ? (
    <ChipRow>
      {items.map(({ label, color, isSelected }, index) => (
        <Chip
          key={index}
          label={label}
          swatchColor={color}
          isSelected={isSelected}
          onPress={() => onToggle(index)}
        />
      ))}
    </ChipRow>
  ) : (
    <View style={styles.legend}>
      {items.map(({ label, color }, index) => (
        <View key={index} style={styles.item}>
          <Swatch color={color} />
          <AppText variant="caption" numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});

export default memo(ChartLegend);
