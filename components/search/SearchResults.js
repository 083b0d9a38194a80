import { memo } from 'react';

import Button from '../Button';
import EmptyState from '../EmptyState';
import DataGrid from '../grid/DataGrid';

/** The rows of `source`, or the reason that there are none. Its view has no filter while a value is invalid. */
const SearchResults = ({ source, onPressRow, onPressColumn, onClearSearch }) => {
  const { filter } = source.view;
  if (filter === null) {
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
        <Button label="Start over" variant="secondary" isCompact onPress={onClearSearch} />
      </EmptyState>
    );
  }
  return (
    <DataGrid
      source={source}
      revealedColumnId={filter.conditions.slice(-1)[0]?.columnId}
      headerHint="Changes the sort"
      onPressRow={onPressRow}
      onPressColumn={onPressColumn}
    />
  );
};

export default memo(SearchResults);
