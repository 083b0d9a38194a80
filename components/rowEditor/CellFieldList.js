import { useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';
import Banner from '../Banner';
import CellField from './CellField';

const TOTALS_NOTICE = 'This is the totals row. It is not recalculated when other rows change.';
// In a longer form the row's actions come first, or they would be out of reach.
const MAX_SHORT_FORM_FIELD_COUNT = 12;

/** One field per column of `row`, virtualized for wide tables. `ref` offers `scrollToColumn(index)`. */
const CellFieldList = ({ ref, row, edits, actions, onEdit }) => {
  const listRef = useRef(null);
  const focusedIndexRef = useRef(null);
  const { columns, totalsRowIndex } = row.dataset;
  const isLong = columns.length > MAX_SHORT_FORM_FIELD_COUNT;
  const isTotal = row.index === totalsRowIndex;

  useImperativeHandle(ref, () => ({
    scrollToColumn: (index) => listRef.current.scrollToIndex({ index, viewOffset: spacing.lg }),
  }));

  // The keyboard shrinks the list, and iOS does not scroll to the focused field by itself.
  function revealFocusedField() {
    const index = focusedIndexRef.current;
    if (index !== null) listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  const header = (
    <View style={styles.header}>
      {isTotal && <Banner message={TOTALS_NOTICE} />}
      {isLong && actions}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      data={columns}
      extraData={edits}
      keyExtractor={({ id }) => id}
      renderItem={({ item: column }) => (
        <View
          onFocus={() => (focusedIndexRef.current = column.index)}
          onBlur={() => (focusedIndexRef.current = null)}
        >
          <CellField
            column={column}
            cell={row.cells[column.index] ?? ''}
            editedText={edits.get(column.id)}
            onEdit={onEdit}
          />
        </View>
      )}
      ListHeaderComponent={isTotal || (isLong && actions) ? header : null}
      ListFooterComponent={isLong ? null : actions}
      onLayout={revealFocusedField}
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
  header: { gap: spacing.md },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: spacing.gutter,
    gap: spacing.lg,
  },
});

export default CellFieldList;
