import { max, range, sum } from 'd3-array';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, selectStyles } from '../../../theme';
import AppText from '../../AppText';
import { estimateTextWidth } from '../plotLayout';

const FONT_SIZE = 12;
const CELL_PADDING = 6;
const MIN_NAME_RATIO = 0.36;

const Column = ({ cells, isName, style }) => {
  const styles = useStyles();
  return (
    <View style={style}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={index === 0 ? 'captionStrong' : 'caption'}
          isTabular={!isName}
          numberOfLines={1}
          adjustsFontSizeToFit={!isName}
          style={selectStyles(styles, 'cell', {
            header: index === 0,
            striped: index > 0 && index % 2 === 0,
            numeric: !isName,
          })}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
};

/**
 * A striped table of text whose first column is pinned while the numbers scroll. Screen
 * readers skip it, since they would read it by column; selecting a bar gives the same figures.
 */
const StatisticsTable = ({ header, rows, width, isScrollable }) => {
  const styles = useStyles();
  const [nameCells, ...numberColumns] = range(header.length).map((index) =>
    [header, ...rows].map((cells) => cells[index]),
  );
  const measureColumn = (cells) =>
    max(cells, (cell) => estimateTextWidth(cell, FONT_SIZE)) + 2 * CELL_PADDING;
  const maxNameWidth = Math.max(
    width * (isScrollable ? MIN_NAME_RATIO : MIN_NAME_RATIO / 2),
    width - sum(numberColumns, measureColumn),
  );
  const numbers = numberColumns.map((cells, index) => (
    <Column key={index} cells={cells} style={isScrollable ? styles.growing : styles.flexible} />
  ));
  return (
    <View aria-hidden style={styles.table}>
      <Column cells={nameCells} isName style={{ width: Math.min(maxNameWidth, measureColumn(nameCells)) }} />
      {isScrollable ? (
        <ScrollView
          horizontal
          persistentScrollbar
          style={styles.flexible}
          contentContainerStyle={styles.growing}
        >
          {numbers}
        </ScrollView>
      ) : (
        numbers
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii }) => ({
  table: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  growing: { flexGrow: 1 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 7 },
  header: { backgroundColor: colors.tint },
  striped: { backgroundColor: colors.stripe },
  numeric: { textAlign: 'right' },
}));

export default StatisticsTable;
