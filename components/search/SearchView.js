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
import EmptyState from '../EmptyState';
import DataGrid from '../grid/DataGrid';
import QueryView from '../QueryView';
import Screen from '../Screen';
import SearchForm from './SearchForm';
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

  // The grid's props derive only from `view`, so a keystroke does not render it.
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

  function renderResults(source) {
    if (source.view.filter === null) {
      return (
        <EmptyState
          illustration={false}
          title="Check the value"
          message="One condition has a value that its column cannot hold."
        />
      );
    }
    if (source.rowCount === 0) {
      return (
        <EmptyState
          illustration={false}
          title="No matching rows"
          message="Change a value, or remove a condition."
        >
          <Button label="Start over" variant="secondary" isCompact onPress={form.clearSearch} />
        </EmptyState>
      );
    }
    return (
      <DataGrid
        source={source}
        revealedColumnId={source.view.filter.conditions.slice(-1)[0]?.columnId}
        headerHint="Changes the sort"
        onPressRow={handlePressRow}
        onPressColumn={handlePressColumn}
      />
    );
  }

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
          {renderResults}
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
