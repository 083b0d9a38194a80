import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_TYPES } from '../../data/columnTypes';
import { useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ErrorBanner from '../ErrorBanner';
import LoadingState from '../LoadingState';
import NameDialog from '../NameDialog';
import SegmentedControl from '../SegmentedControl';
import TotalsRowSwitch from '../TotalsRowSwitch';
import ColumnProfile from './ColumnProfile';
import ColumnTypeSheet from './ColumnTypeSheet';

const SORT_LABELS = { text: ['A to Z', 'Z to A'], date: ['Oldest first', 'Newest first'] };

const SortControl = ({ column, sort, onSort }) => {
  const [ascendingLabel, descendingLabel] = SORT_LABELS[column.type] ?? ['Low to high', 'High to low'];
  return (
    <SegmentedControl
      label="Sort rows"
      options={[
        { value: null, label: 'Unsorted' },
        { value: false, label: ascendingLabel },
        { value: true, label: descendingLabel },
      ]}
      value={sort?.columnId === column.id ? sort.isDescending : null}
      onChange={(isDescending) =>
        onSort(isDescending === null ? undefined : { columnId: column.id, isDescending })
      }
    />
  );
};

const ProfileSheet = ({ dataset, column, sort, footer, onSort, onClose }) => {
  const navigation = useNavigation();
  const { data } = useServices();
  const query = useQuery(
    useCallback((options) => data.loadColumnProfile(dataset, column, options), [data, dataset, column]),
  );

  function handleSort(nextSort) {
    onClose();
    onSort(nextSort);
  }

  // The sheet stays mounted, so that it is there again when the user comes back.
  const handleShowRows = (condition) =>
    navigation.navigate('Search', { datasetId: dataset.id, filter: { conditions: [condition], text: '' } });

  return (
    <BottomSheet
      title={column.name}
      subtitle={`${COLUMN_TYPES[column.type].label} · Column ${column.index + 1} of ${dataset.columns.length}`}
      footer={footer}
      onClose={onClose}
    >
      <SortControl column={column} sort={sort} onSort={handleSort} />
      <ErrorBanner error={query.error} onRetry={query.reload} />
      {query.data && <ColumnProfile column={column} profile={query.data} onShowRows={handleShowRows} />}
      {!query.data && query.isLoading && (
        <View style={styles.loading}>
          <LoadingState message="Counting…" />
        </View>
      )}
      <TotalsRowSwitch dataset={dataset} />
    </BottomSheet>
  );
};

/** Opens from a header: the column's sort and profile, and from there its name and type. */
const ColumnSheet = (props) => {
  const { dataset, column } = props;
  const { data } = useServices();
  const [step, setStep] = useState('profile');
  const showProfile = () => setStep('profile');

  if (step === 'rename') {
    return (
      <NameDialog
        title="Rename column"
        initialName={column.name}
        onSubmit={(name) => data.renameColumn(dataset.id, column.id, name)}
        onClose={showProfile}
      />
    );
  }
  if (step === 'type')
    return (
      <ColumnTypeSheet dataset={dataset} column={column} onChanged={props.onClose} onClose={showProfile} />
    );
  return (
    <ProfileSheet
      {...props}
      footer={
        <ButtonRow>
          <Button label="Rename" variant="neutral" isCompact onPress={() => setStep('rename')} />
          <Button label="Change type" variant="neutral" isCompact onPress={() => setStep('type')} />
        </ButtonRow>
      }
    />
  );
};

const styles = StyleSheet.create({
  // About the height of a profile, so that the sort control does not move under the finger.
  loading: { minHeight: 420 },
});

export default ColumnSheet;
