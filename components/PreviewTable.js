import { ScrollView, View } from 'react-native';

import { isNumericType } from '../analysis/values';
import { COLUMN_TYPES } from '../data/columnTypes';
import { createThemedStyles, selectStyles } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const MAX_COLUMN_COUNT = 50;
const CHARACTER_WIDTH = 8.6;
const CELL_PADDING = 24;
const MIN_COLUMN_WIDTH = 84;
const MAX_COLUMN_WIDTH = 220;
// A longer name is cut, since it would push short right-aligned values off a small screen.
const MAX_MEASURED_NAME_LENGTH = 14;

/** Returns a width that fits the header and the cells of the column at `index` in `rows`. */
export function measureColumnWidth(name, index, rows) {
  const length = rows.reduce(
    (longest, cells) => Math.max(longest, cells[index]?.length ?? 0),
    Math.min(name.length, MAX_MEASURED_NAME_LENGTH),
  );
  return Math.min(
    MAX_COLUMN_WIDTH,
    Math.max(MIN_COLUMN_WIDTH, Math.ceil(length * CHARACTER_WIDTH) + CELL_PADDING),
  );
}

/**
 * A short striped table that scrolls sideways. `columns` are `{ name, type }` and `rows` are arrays
 * of cell text. With `onPressColumn(index)` the headers are buttons.
 */
const PreviewTable = ({ columns, rows, showsTypes = true, onPressColumn }) => {
  const styles = useStyles();
  const shownColumns = columns.slice(0, MAX_COLUMN_COUNT);
  const cellStyles = shownColumns.map(({ name }, index) => [
    styles.cell,
    { width: measureColumnWidth(name, index, rows) },
  ]);
  const textStyles = shownColumns.map(({ type }) => isNumericType(type) && styles.numeric);
  const HeaderCell = onPressColumn ? Touchable : View;
  return (
    <View style={styles.table}>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <View style={styles.content}>
          <View style={[styles.row, styles.header]}>
            {shownColumns.map(({ name, type }, index) => (
              <HeaderCell
                key={index}
                accessible
                aria-label={`${name}, ${COLUMN_TYPES[type].label}`}
                onPress={onPressColumn && (() => onPressColumn(index))}
                style={[cellStyles[index], styles.headerCell]}
              >
                <AppText variant="captionStrong" numberOfLines={1} style={textStyles[index]}>
                  {name}
                </AppText>
                {showsTypes && (
                  <AppText variant="caption" color="primary" numberOfLines={1} style={textStyles[index]}>
                    {COLUMN_TYPES[type].label}
                  </AppText>
                )}
              </HeaderCell>
            ))}
          </View>
          {rows.map((cells, rowIndex) => (
            <View key={rowIndex} style={selectStyles(styles, 'row', { striped: rowIndex % 2 === 1 })}>
              {shownColumns.map((_, index) => (
                <AppText
                  key={index}
                  variant="detail"
                  isTabular={Boolean(textStyles[index])}
                  numberOfLines={1}
                  style={[cellStyles[index], textStyles[index]]}
                >
                  {cells[index]}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {columns.length > shownColumns.length && (
        <AppText variant="caption" color="secondaryText" style={styles.cell}>
          Showing the first {MAX_COLUMN_COUNT} of {columns.length} columns.
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  table: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.tint },
  striped: { backgroundColor: colors.stripe },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  headerCell: { minHeight: 44, justifyContent: 'center' },
  numeric: { textAlign: 'right' },
}));

export default PreviewTable;
