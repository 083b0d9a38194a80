import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';
import { includesText } from '../utils/includesText';
import Button from './Button';
import CardList from './CardList';
import EmptyState from './EmptyState';
import SearchBox from './SearchBox';

/** A `CardList` below a search box, which matches the text that `getSearchText(item)` returns. */
const SearchableCardList = ({ searchLabel, items, getSearchText, ...listProps }) => {
  const [searchText, setSearchText] = useState('');
  const matches = items.filter((item) => includesText(getSearchText(item), searchText));
  return (
    <>
      <View style={styles.search}>
        <SearchBox label={searchLabel} value={searchText} onChangeText={setSearchText} />
      </View>
      {matches.length > 0 ? (
        <CardList items={matches} {...listProps} />
      ) : (
        <EmptyState
          icon="search-outline"
          title="No matches"
          message={`Nothing is named “${searchText.trim()}”.`}
        >
          <Button label="Show all" variant="secondary" onPress={() => setSearchText('')} />
        </EmptyState>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  search: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
});

export default SearchableCardList;
