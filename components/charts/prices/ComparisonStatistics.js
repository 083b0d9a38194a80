import { View } from 'react-native';

import { formatRatio, formatSignedRatio } from '../../../analysis/prices/priceFormat';
import { createThemedStyles, useTheme } from '../../../theme';
import AppText from '../../AppText';
import { getSeriesColor } from '../standard/markColors';
import Swatch from '../Swatch';
import { getChangeColor } from './priceColors';

const FIGURES = [
  { label: 'Change', isSigned: true, getRatio: ({ change }) => change.ratio },
  { label: 'Per year', isSigned: true, getRatio: ({ annualizedReturn }) => annualizedReturn },
  { label: 'Volatility', getRatio: ({ volatility }) => volatility },
  { label: 'Drawdown', getRatio: ({ maxDrawdown }) => maxDrawdown?.ratio ?? null },
];

const FigureRow = ({ cells, variant }) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {cells.map(({ text, color }, index) => (
        <AppText
          key={index}
          variant={variant}
          color={color}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.cell}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
};

/** A table of the change, annualized return, volatility and maximum drawdown of each of `series`. */
const ComparisonStatistics = ({ series }) => {
  const styles = useStyles();
  const theme = useTheme();

  function renderSeries({ name, statistics }, index) {
    const cells = FIGURES.map(({ label, isSigned, getRatio }) => {
      const ratio = getRatio(statistics);
      return isSigned
        ? { label, text: formatSignedRatio(ratio), color: getChangeColor(ratio) }
        : { label, text: formatRatio(ratio) };
    });
    const description = cells.map(({ label, text }) => `${label} ${text}`).join(', ');
    return (
      <View key={index} accessible aria-label={`${name}: ${description}`} style={styles.series}>
        <View style={styles.name}>
          <Swatch color={getSeriesColor(theme, index)} />
          <AppText variant="caption" numberOfLines={1} style={styles.nameText}>
            {name}
          </AppText>
        </View>
        <FigureRow cells={cells} variant="captionStrong" />
      </View>
    );
  }

  return (
    <View style={styles.table}>
      <View aria-hidden>
        <FigureRow
          cells={FIGURES.map(({ label }) => ({ text: label, color: 'secondaryText' }))}
          variant="caption"
        />
      </View>
      {series.map(renderSeries)}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  table: { gap: 6, marginTop: spacing.sm },
  series: { gap: 2, paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.divider },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nameText: { flex: 1 },
  row: { flexDirection: 'row' },
  cell: { flex: 1, textAlign: 'right' },
}));

export default ComparisonStatistics;
