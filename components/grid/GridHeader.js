import { memo } from 'react';
import { Animated, View } from 'react-native';

import { isNumericType } from '../../analysis/values';
import { COLUMN_TYPES } from '../../data/columnTypes';
import { createThemedStyles, selectStyles } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const HeaderCell = ({ column, sort, hint, onPress }) => {
  const styles = useStyles();
  const { label } = COLUMN_TYPES[column.type];
  const isSorted = sort?.columnId === column.id;
  const sortLabel = isSorted ? `, sorted ${sort.isDescending ? 'descending' : 'ascending'}` : '';
  return (
    <Touchable
      aria-label={`${column.name}, ${label}${sortLabel}`}
      accessibilityHint={hint}
      onPress={() => onPress(column.id)}
      style={[selectStyles(styles, 'cell', { numeric: isNumericType(column.type) }), { width: column.width }]}
    >
      <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
        {column.name}
      </AppText>
      <View style={styles.type}>
        <AppText variant="caption" color="primary" numberOfLines={1}>
          {label}
        </AppText>
        <Icon
          name={isSorted ? `arrow-${sort.isDescending ? 'down' : 'up'}-circle` : 'chevron-down'}
          size={isSorted ? 15 : 11}
          color="primary"
        />
      </View>
    </Touchable>
  );
};

/** The names and types of the drawn `columns`. `pinnedStyle` holds the corner above the row numbers. */
const GridHeader = ({ columns, sort, hint, pinnedStyle, onPressColumn }) => {
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingLeft: columns[0]?.left }]}>
      {columns.map((column) => (
        <HeaderCell key={column.id} column={column} sort={sort} hint={hint} onPress={onPressColumn} />
      ))}
      <Animated.View style={[styles.corner, pinnedStyle]} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.tint,
  },
  cell: { alignItems: 'flex-start', gap: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  numeric: { alignItems: 'flex-end' },
  name: { maxWidth: '100%' },
  type: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  corner: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.tint,
  },
}));

export default memo(GridHeader);
