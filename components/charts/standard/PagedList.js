import { FlashList } from '@shopify/flash-list';
import { range } from 'd3-array';
import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../../utils/formatNumber';
import AppText from '../../AppText';
import IconButton from '../../IconButton';

const FULL_SCREEN_PAGE_SIZE = 5000;

const Pager = ({ text, pageIndex, pageCount, onChange }) => (
  <View style={styles.pager}>
    {onChange && (
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
    )}
    <AppText
      variant="caption"
      color="secondaryText"
      isTabular
      aria-live="polite"
      style={!onChange && styles.exportText}
    >
      {text}
    </AppText>
    {onChange && (
      <IconButton
        icon="chevron-forward"
        label="Next page"
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    )}
  </View>
);

/**
 * Draws `renderItem(index)` for one page of `itemCount` rows. A card turns pages of `pageSize` with
 * buttons, an export shows page `pageIndex`, and full screen fills its parent and scrolls.
 * `renderFooter(indexes)` follows the rows of a card or an export.
 */
const PagedList = ({
  mode,
  itemCount,
  pageSize: givenPageSize,
  pageIndex: exportPageIndex,
  renderItem,
  renderFooter,
}) => {
  const [chosenPageIndex, setChosenPageIndex] = useState(0);
  const isFullScreen = mode === 'fullScreen';
  const pageSize = isFullScreen ? FULL_SCREEN_PAGE_SIZE : givenPageSize;
  const pageCount = Math.max(1, Math.ceil(itemCount / pageSize));
  const pageIndex = Math.min(pageCount - 1, mode === 'export' ? exportPageIndex : chosenPageIndex);
  const startIndex = pageIndex * pageSize;
  const endIndex = Math.min(itemCount, startIndex + pageSize);
  const indexes = useMemo(() => range(startIndex, endIndex), [startIndex, endIndex]);

  return (
    <View style={isFullScreen && styles.fill}>
      {isFullScreen ? (
        <FlashList
          key={pageIndex}
          data={indexes}
          keyExtractor={String}
          renderItem={({ item }) => renderItem(item)}
        />
      ) : (
        indexes.map((index) => <Fragment key={index}>{renderItem(index)}</Fragment>)
      )}
      {pageCount > 1 && (
        <Pager
          text={`${formatInteger(startIndex + 1)}–${formatInteger(endIndex)} of ${formatInteger(itemCount)}`}
          pageIndex={pageIndex}
          pageCount={pageCount}
          onChange={mode === 'export' ? undefined : setChosenPageIndex}
        />
      )}
      {!isFullScreen && renderFooter?.(indexes)}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  exportText: { paddingTop: 6 },
});

export default PagedList;
