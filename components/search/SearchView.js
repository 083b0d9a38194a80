import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { isFilterEmpty } from '../../analysis/filters';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRowSource } from '../../hooks/useRowSource';
import { useTheme } from '../../theme';
import { spacing } from '../../theme/tokens';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import Button from '../Button';
import QueryView from '../QueryView';
import Screen from '../Screen';
import SearchForm from './SearchForm';
import SearchResults from './SearchResults';
import { useSearchForm } from './useSearchForm';

const TYPING_DELAY_MS = 200;

// Ascending, then descending, then the file's order.
function cycleSort(sort, columnId) {
  if (sort?.columnId !== columnId) return { columnId, isDescending: false };
  return sort.isDescending ? undefined : { columnId, isDescending: true };
}

function describeMatches({ dataset, view, rowCount }) {
  const total = formatCount(dataset.rowCount, 'row');
  if (isFilterEmpty(view.filter)) return `${total} in ${dataset.name}`;
  return `${formatInteger(rowCount)} of ${total} ${rowCount === 1 ? 'matches' : 'match'}`;
}

/** The Search screen, once its `dataset` has loaded. */
const SearchView = ({ dataset, initialFilter }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { id: datasetId, columns } = dataset;
  const form = useSearchForm(columns, initialFilter);
  const [sort, setSort] = useState();

  // No prop of `SearchResults` changes before `view` does, so a keystroke does not render the grid.
  const appliedFilter = useDebouncedValue(form.filter, TYPING_DELAY_MS);
  const view = useMemo(() => ({ filter: appliedFilter, sort }), [appliedFilter, sort]);
  const query = useRowSource(datasetId, view);
  const handlePressRow = useCallback(
    (rowIndex) => navigation.navigate('RowEditor', { datasetId, rowIndex, view }),
    [navigation, datasetId, view],
  );
  const handlePressColumn = useCallback((columnId) => setSort((current) => cycleSort(current, columnId)), []);

  const matchText = query.data?.view.filter ? describeMatches(query.data) : null;
  useEffect(() => {
    if (matchText) AccessibilityInfo.announceForAccessibility(matchText);
  }, [matchText]);

  const isSearching = query.isLoading || appliedFilter !== form.filter;
  const hasResults = form.filter !== null && (isSearching || query.data?.rowCount > 0);
  const routeParams = { datasetId, filter: isFilterEmpty(form.filter) ? undefined : form.filter };

  return (
    <Screen
      title="Search"
      subtitle={matchText ?? dataset.name}
      actions={
        isSearching && (
          <ActivityIndicator color={colors.primary} aria-label="Searching" style={styles.spinner} />
        )
      }
      footer={
        <View style={styles.footer}>
          <Button
            label="Export"
            variant="secondary"
            disabled={!hasResults}
            onPress={() => navigation.navigate('Export', { ...routeParams, sort })}
          />
          <Button
            label="Chart results"
            icon="bar-chart"
            disabled={!hasResults}
            onPress={() => navigation.navigate('ChartBuilder', routeParams)}
            style={styles.mainAction}
          />
        </View>
      }
    >
      <SearchForm columns={columns} form={form} />
      <View style={styles.results}>
        <QueryView query={query} loadingMessage="Searching…" errorTitle="The search failed">
          {(source) => (
            <SearchResults
              source={source}
              onPressRow={handlePressRow}
              onPressColumn={handlePressColumn}
              onClearSearch={form.clearSearch}
            />
          )}
        </QueryView>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  spinner: { marginRight: spacing.md },
  results: { flex: 1 },
  footer: { flexDirection: 'row', gap: spacing.md },
  mainAction: { flex: 1 },
});

export default SearchView;
