import { View } from 'react-native';

import { describeValue } from '../../analysis/describeValue';
import { createValueParser, isEmptyCell } from '../../analysis/values';
import { createThemedStyles } from '../../theme';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import { pickEvenly } from '../../utils/pickEvenly';
import AppText from '../AppText';
import Banner from '../Banner';
import Icon from '../Icon';

const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 60;

/** Shows how `column`, with its proposed type and format, would read the sampled `cells`. */
const TypePreview = ({ column, cells }) => {
  const styles = useStyles();
  if (column.type === 'text') return <Banner message="Cells stay as written, and sort as text." />;

  const parseValue = createValueParser(column);
  const filledCells = cells.filter((cell) => !isEmptyCell(cell, column));
  const mismatchedCount = filledCells.filter((cell) => parseValue(cell) === null).length;
  return (
    <>
      {mismatchedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatInteger(mismatchedCount)} of ${formatCount(filledCells.length, 'checked cell')} would be mismatched: kept as text, and left out of charts.`}
        />
      )}
      <View style={styles.examples}>
        <AppText variant="captionStrong" color="secondaryText">
          How cells will be read
        </AppText>
        {pickEvenly([...new Set(filledCells)], EXAMPLE_COUNT).map((cell) => {
          const value = parseValue(cell);
          const text = cell.slice(0, MAX_EXAMPLE_LENGTH);
          const reading = value === null ? 'Mismatched' : describeValue(value, column);
          return (
            <View key={cell} accessible aria-label={`${text} reads as ${reading}`} style={styles.example}>
              <AppText variant="detail" color="secondaryText" numberOfLines={1} style={styles.text}>
                {text}
              </AppText>
              <Icon name="arrow-forward" size={14} />
              <AppText
                variant="label"
                color={value === null ? 'warningText' : 'text'}
                style={[styles.text, styles.reading]}
              >
                {reading}
              </AppText>
            </View>
          );
        })}
      </View>
    </>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  examples: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  example: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  reading: { textAlign: 'right' },
}));

export default TypePreview;
