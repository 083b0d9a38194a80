import { useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';
import Banner from '../Banner';
import CellField from './CellField';

const TOTALS_NOTICE = 'This is the totals row. It is not recalculated when other rows change.';

/** One field per column of `row`, virtualized for wide tables. `ref` offers `scrollToColumn(index)`. */
const CellFieldList = ({ ref, row, edits, footer, onEdit }) => {
  const listRef = useRef(null);
  const { columns, totalsRowIndex } = row.dataset;

  useImperativeHandle(ref, () => ({
    scrollToColumn: (index) => listRef.current.scrollToIndex({ index, viewOffset: spacing.lg }),
  }));

  return (
    <FlatList
      ref={listRef}
      data={columns}
      extraData={edits}
      keyExtractor={({ id }) => id}
      renderItem={({ item: column }) => (
        <CellField
          column={column}
          cell={row.cells[column.index] ?? ''}
          editedText={edits.get(column.id)}
          onEdit={onEdit}
        />
      )}
      ListHeaderComponent={row.index === totalsRowIndex ? <Banner message={TOTALS_NOTICE} /> : null}
      ListFooterComponent={footer}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current.scrollToOffset({ offset: index * averageItemLength })
      }
      initialNumToRender={12}
      // Android's clipping detaches a focused input that the keyboard pushes out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: spacing.gutter,
    gap: spacing.lg,
  },
});

export default CellFieldList;
