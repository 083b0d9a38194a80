import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { createValueParser, isEmptyCell, isNumericType } from '../../analysis/values';
import { createThemedStyles, selectStyles } from '../../theme';
import { formatInteger } from '../../utils/formatNumber';
import AppText from '../AppText';
import Icon from '../Icon';
import { ROW_HEIGHT } from './gridLayout';

// More than the widest column shows; a cell can hold a megabyte.
const MAX_CELL_LENGTH = 80;

function describeCell(cells, column) {
  const cell = cells[column.index] ?? '';
  const isEmpty = isEmptyCell(cell, column);
  return {
    column,
    text: cell.slice(0, MAX_CELL_LENGTH).replace(/\s+/g, ' ').trim(),
    isEmpty,
    isMismatched: !isEmpty && column.type !== 'text' && createValueParser(column)(cell) === null,
  };
}

const GridCell = memo(function GridCell({ column, text, isEmpty, isMismatched, isTotal }) {
  const styles = useStyles();
  const frame = { left: column.left, width: column.width };
  const textProps = { variant: isTotal ? 'labelStrong' : 'detail', numberOfLines: 1 };
  if (isMismatched) {
    return (
      <View style={[styles.cell, frame]}>
        <View style={selectStyles(styles, 'mismatch', { mismatchAtEnd: isNumericType(column.type) })}>
          <Icon name="warning" size={12} color="warningText" />
          <AppText {...textProps} color="warningText" style={styles.mismatchText}>
            {text}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <AppText
      {...textProps}
      color={isEmpty ? 'secondaryText' : 'text'}
      isTabular={column.type !== 'text'}
      style={[styles.cell, frame, isNumericType(column.type) && styles.numeric]}
    >
      {text}
    </AppText>
  );
});

/** One row of the grid, at `top`, with the cells of `columns`. Without `row` it is a loading placeholder. */
const GridRow = ({ row, columns, top, isStriped, isHighlighted, isTotal, onPress }) => {
  const styles = useStyles();
  const rowStyle = [selectStyles(styles, 'row', { striped: isStriped, highlighted: isHighlighted }), { top }];
  if (!row) {
    return (
      <View style={rowStyle}>
        {columns.map(({ id, left, width }) => (
          <View key={id} style={[styles.placeholder, { left, width: width * 0.6 }]} />
        ))}
      </View>
    );
  }

  const cells = columns.map((column) => describeCell(row.cells, column));
  const cellLabels = cells.map(
    ({ column, text, isMismatched }) =>
      `${column.name}: ${text || 'empty'}${isMismatched ? ' (mismatched)' : ''}`,
  );
  return (
    <Pressable
      role="button"
      aria-label={[`Row ${formatInteger(row.number)}`, ...(isTotal ? ['totals'] : []), ...cellLabels].join(
        ', ',
      )}
      onPress={() => onPress(row.index)}
      style={({ pressed }) => [rowStyle, pressed && styles.highlighted]}
    >
      {cells.map((cell) => cell.text !== '' && <GridCell key={cell.column.id} {...cell} isTotal={isTotal} />)}
    </Pressable>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT, justifyContent: 'center' },
  striped: { backgroundColor: colors.stripe },
  highlighted: { backgroundColor: colors.tint },
  cell: { position: 'absolute', paddingHorizontal: spacing.md },
  numeric: { textAlign: 'right' },
  mismatch: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.warningTint,
  },
  mismatchAtEnd: { alignSelf: 'flex-end' },
  mismatchText: { flexShrink: 1 },
  placeholder: {
    position: 'absolute',
    height: 10,
    marginLeft: spacing.md,
    borderRadius: 5,
    backgroundColor: colors.divider,
  },
}));

export default memo(GridRow);
