import { useCallback } from 'react';

import { SOURCE_TYPES } from '../../data/sourceTypes';
import { useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import PickerSheet from '../PickerSheet';
import QueryView from '../QueryView';

/** Chooses a dataset to compare `chart` with, and passes its `{ datasetId, xColumnId, yColumnId }` to `onChoose`. */
const CompareSheet = ({ chart, onChoose, onClose }) => {
  const { prices } = useServices();
  const query = useQuery(
    useCallback(() => prices.listComparisonCandidates(chart), [prices, chart]),
    ['datasets'],
  );
  const candidates = query.data ?? [];

  if (candidates.length === 0) {
    return (
      <BottomSheet title="Compare with" onClose={onClose}>
        <QueryView query={query}>
          {() => (
            <AppText color="secondaryText">
              There are no other prices to compare with. Import another price history, or save online prices
              as a dataset.
            </AppText>
          )}
        </QueryView>
      </BottomSheet>
    );
  }
  return (
    <PickerSheet
      title="Compare with"
      options={candidates.map(({ dataset, columnName }, index) => ({
        value: index,
        label: dataset.name,
        description: columnName,
        icon: SOURCE_TYPES[dataset.sourceType].icon,
      }))}
      onChange={(index) => onChoose(candidates[index].series)}
      onClose={onClose}
    />
  );
};

export default CompareSheet;
