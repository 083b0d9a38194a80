import { sum } from 'd3-array';
import { View } from 'react-native';

import { IMAGE_TABLE_METRICS } from '../../services/export/tableParts';
import { createThemedStyles, selectStyles } from '../../theme';
import AppText from '../AppText';

/** One page of a table that is exported as JPG; see `listImagePages`. */
const TablePage = ({ page: { title, caption, columns, header, rows } }) => {
  const styles = useStyles();

  const renderCells = (cells, variant) =>
    columns.map(({ width, isNumeric }, index) => (
      <AppText
        key={index}
        variant={variant}
        isTabular={isNumeric}
        allowFontScaling={false}
        style={[selectStyles(styles, 'cell', { numeric: isNumeric }), { width }]}
      >
        {cells[index].join('\n')}
      </AppText>
    ));

  return (
    <View style={{ width: sum(columns, ({ width }) => width) }}>
      <AppText variant="title" allowFontScaling={false}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
        {caption}
      </AppText>
      <View style={[styles.row, styles.header]}>{renderCells(header, 'captionStrong')}</View>
      {rows.map((cells, index) => (
        <View key={index} style={selectStyles(styles, 'row', { striped: index % 2 === 1 })}>
          {renderCells(cells, 'caption')}
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => {
  const { fontSize, lineHeight, paddingX, paddingY } = IMAGE_TABLE_METRICS;
  return {
    row: { flexDirection: 'row' },
    header: {
      alignItems: 'flex-end',
      marginTop: spacing.md,
      backgroundColor: colors.tint,
      borderBottomWidth: 1,
      borderBottomColor: colors.primary,
    },
    striped: { backgroundColor: colors.stripe },
    cell: { fontSize, lineHeight, paddingHorizontal: paddingX, paddingVertical: paddingY },
    numeric: { textAlign: 'right' },
  };
});

export default TablePage;
