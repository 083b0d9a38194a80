import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';

// FlashList would otherwise keep a card that is added at the top out of view.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list of cards. `renderCard(item)` draws each of `items`, which have an `id`. */
const CardList = ({ items, renderCard, header, ...listProps }) => (
  <FlashList
    data={items}
    keyExtractor={(item) => String(item.id)}
    renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
    ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
    contentContainerStyle={styles.content}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={SCROLL_ANCHORING}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  item: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
});

export default CardList;
