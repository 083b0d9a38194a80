import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Swatch from './Swatch';

const ReadoutItem = ({ label, value, color, columnCount }) => (
  <View style={[styles.item, { width: `${100 / columnCount}%` }]}>
    {color && <Swatch color={color} />}
    <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.itemLabel}>
      {label}
    </AppText>
    <AppText variant="captionStrong" isTabular numberOfLines={1} style={styles.itemValue}>
      {value}
    </AppText>
  </View>
);

/**
 * The figures of one mark: `title` above the large `value`, then `items`, each
 * `{ label, value, color }`, in `columnCount` columns. Without `wrapsTitle` no text wraps, so the
 * height stays the same while scrubbing. `onShowRows` adds a button.
 */
const ChartReadout = ({
  title,
  value,
  items = [],
  columnCount = 2,
  actionLabel = 'Show rows',
  wrapsTitle = false,
  onShowRows,
}) => (
  <View testID="chart-readout" style={styles.readout}>
    <View style={[styles.header, !value && !wrapsTitle && styles.titleOnlyHeader]}>
      <View style={styles.texts}>
        <AppText variant="caption" color="secondaryText" isTabular numberOfLines={wrapsTitle ? 6 : 1}>
          {title}
        </AppText>
        {value ? (
          <AppText variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.6}>
            {value}
          </AppText>
        ) : null}
      </View>
      {onShowRows && (
        <Touchable aria-label={actionLabel} onPress={onShowRows} style={styles.action}>
          <AppText variant="labelStrong" color="primary">
            {actionLabel}
          </AppText>
          <Icon name="chevron-forward" size={14} color="primary" />
        </Touchable>
      )}
    </View>
    {items.length > 0 && (
      <View style={styles.items}>
        {items.map((item, index) => (
          <ReadoutItem key={index} {...item} columnCount={columnCount} />
        ))}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  readout: { paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TARGET_SIZE },
  // The button keeps its full target, and overlaps the space around a single line of text.
  titleOnlyHeader: { marginVertical: -10, zIndex: 1 },
  texts: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: MIN_TARGET_SIZE },
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, marginRight: -spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
  itemLabel: { flexShrink: 1 },
  itemValue: { flexShrink: 0, maxWidth: '85%' },
});

export default ChartReadout;
