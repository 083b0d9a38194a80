import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { useSetting } from '../../stores/settingsStore';
import { createThemedStyles, useTheme } from '../../theme';
import { MIN_TARGET_SIZE } from '../../theme/tokens';
import AppText from '../AppText';
import ChartSuggestions from '../charts/ChartSuggestions';
import Icon from '../Icon';
import Touchable from '../Touchable';

// On a shorter screen the suggestions start collapsed, which leaves the grid its room.
const MIN_HEIGHT_FOR_SUGGESTIONS = 720;

const SortChip = ({ column, sort, isSorting, onClear }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={`Clear the sort by ${column.name}`} onPress={onClear} style={styles.sortTarget}>
      <View style={styles.sortChip}>
        {isSorting ? (
          <ActivityIndicator color={colors.primary} aria-label="Sorting" />
        ) : (
          <Icon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} size={14} color="primary" />
        )}
        <AppText variant="captionStrong" color="primary" numberOfLines={1} style={styles.shrinking}>
          {column.name}
        </AppText>
        <Icon name="close" size={14} color="primary" />
      </View>
    </Touchable>
  );
};

/** The strip above the grid: the collapsible chart suggestions, the current sort and "Go to row". */
const GridToolbar = ({ dataset, sort, isSorting, onClearSort, onGoToRow }) => {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [preference, setPreference] = useSetting('showsChartSuggestions');
  const isExpanded = preference ?? height >= MIN_HEIGHT_FOR_SUGGESTIONS;
  const sortColumn = dataset.columns.find(({ id }) => id === sort?.columnId);
  return (
    <View style={styles.toolbar}>
      <View style={styles.bar}>
        <Touchable
          aria-label="Suggested charts"
          aria-expanded={isExpanded}
          onPress={() => setPreference(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="labelStrong" numberOfLines={1} style={styles.shrinking}>
            Suggested charts
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="secondaryText" />
        </Touchable>
        {sortColumn && (
          <SortChip column={sortColumn} sort={sort} isSorting={isSorting} onClear={onClearSort} />
        )}
        <Touchable aria-label="Go to row" onPress={onGoToRow} style={styles.goToRow}>
          <Icon name="locate-outline" color="primary" />
          {!sortColumn && (
            <AppText variant="label" color="primary" maxFontSizeMultiplier={1.2}>
              Go to row
            </AppText>
          )}
        </Touchable>
      </View>
      {isExpanded && <ChartSuggestions dataset={dataset} style={styles.suggestions} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  toolbar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
  },
  goToRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  shrinking: { flexShrink: 1 },
  sortTarget: { maxWidth: '36%', minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  sortChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 28,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  suggestions: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));

export default GridToolbar;
