import { useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getExcludedRowIndex } from '../../services/createViewService';
import { spacing } from '../../theme/tokens';
import Banner from '../Banner';
import ScrollContent from '../ScrollContent';
import CellField from './CellField';

const TOTALS_NOTICE = 'This is the totals row. Its sums follow the other rows.';
// In a longer form the row's actions come first, or they would be out of reach.
const MAX_SHORT_FORM_FIELD_COUNT = 12;

/** One field per column of `row`, virtualized for wide tables. `ref` offers `scrollToColumn(index)`. */
const CellFieldList = ({ ref, row, edits, actions, onEdit }) => {
  const listRef = useRef(null);
  const { columns } = row.dataset;
  const isLong = columns.length > MAX_SHORT_FORM_FIELD_COUNT;
  const isTotal = row.index === getExcludedRowIndex(row.dataset);

  useImperativeHandle(ref, () => ({
    scrollToColumn: (index) => listRef.current.scrollToIndex({ index, viewOffset: spacing.lg }),
  }));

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
        <CellField
          column={column}
          cell={row.cells[column.index] ?? ''}
          editedText={edits.get(column.id)}
          onEdit={onEdit}
        />
      )}
      ListHeaderComponent={isTotal || (isLong && actions) ? header : null}
      ListFooterComponent={isLong ? null : actions}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current.scrollToOffset({ offset: index * averageItemLength })
      }
      initialNumToRender={12}
      // Android's clipping detaches a focused input that the keyboard pushes out of view.
      removeClippedSubviews={false}
      renderScrollComponent={(props) => <ScrollContent {...props} contentStyle={styles.content} />}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  content: { gap: spacing.lg },
});

export default CellFieldList;
