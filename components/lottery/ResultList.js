import { FlashList } from '@shopify/flash-list';
import { range } from 'd3-array';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, selectStyles } from '../../theme';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';

// FlashList lays out every item at once, which 200,000 draws would make a long block.
const PAGE_ROW_COUNT = 500;
const SCROLL_ANCHORING = { disabled: true };

/** `children` above one virtualized card of `rowCount` rows, each drawn by `renderRow(index)`. */
const ResultList = ({ rowCount, renderRow, children }) => {
  const styles = useStyles();
  const [pageCount, setPageCount] = useState(1);
  const shownRowCount = Math.min(rowCount, pageCount * PAGE_ROW_COUNT);
  const indexes = useMemo(() => range(shownRowCount), [shownRowCount]);
  const renderItem = ({ item: index }) => (
    <View style={styles.column}>
      <View style={selectStyles(styles, 'row', { firstRow: index === 0, lastRow: index === rowCount - 1 })}>
        {renderRow(index)}
      </View>
    </View>
  );
  return (
    <FlashList
      data={indexes}
      keyExtractor={String}
      renderItem={renderItem}
      onEndReached={shownRowCount < rowCount ? () => setPageCount(pageCount + 1) : undefined}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={<View style={[styles.column, styles.header]}>{children}</View>}
      contentContainerStyle={styles.content}
    />
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md, gap: spacing.lg },
  row: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomColor: colors.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  content: { paddingBottom: spacing.gutter },
}));

export default ResultList;
