import { FlatList, StyleSheet, View } from 'react-native';

import { describeGame, findPreset } from '../../analysis/lottery/game';
import { useServices, useSnackbar } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import { useTask } from '../../hooks/useTask';
import { spacing } from '../../theme/tokens';
import { formatLocalDateTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import BottomSheet from '../BottomSheet';
import EmptyState from '../EmptyState';
import ErrorBanner from '../ErrorBanner';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import QueryView from '../QueryView';

/** Lists the earlier runs, latest first. A press calls `onRepeat(run)`. */
const RunHistorySheet = ({ onRepeat, onClose }) => {
  const { lottery } = useServices();
  const showSnackbar = useSnackbar();
  const query = useQuery(lottery.listRuns, ['lottery']);
  const task = useTask();

  const deleteRun = (run) =>
    task.run(async () => {
      await lottery.deleteRun(run);
      showSnackbar({ message: 'Run deleted', actionLabel: 'Undo', onAction: () => lottery.saveRun(run) });
    });

  function renderRun({ item: run }) {
    const title = `${findPreset(run.game)?.name ?? describeGame(run.game)} · ${formatCount(run.drawCount, 'draw')}`;
    return (
      <View style={styles.run}>
        <View style={styles.repeatButton}>
          <ListRow
            icon="repeat"
            label={title}
            aria-label={`Repeat ${title}, seed ${run.seed}`}
            description={`Seed ${run.seed} · ${formatLocalDateTime(run.createdAt)}`}
            onPress={() => onRepeat(run)}
          />
        </View>
        <IconButton
          icon="trash-outline"
          size={20}
          color="secondaryText"
          label={`Delete ${title}, seed ${run.seed}`}
          onPress={() => deleteRun(run)}
        />
      </View>
    );
  }

  return (
    <BottomSheet
      title="History"
      subtitle={query.data?.length > 0 && 'Tap a run to repeat it exactly'}
      isScrollable={false}
      onClose={onClose}
    >
      <QueryView query={query}>
        {(runs) =>
          runs.length > 0 ? (
            <FlatList
              data={runs}
              renderItem={renderRun}
              ListHeaderComponent={<ErrorBanner error={task.error} />}
              contentContainerStyle={styles.list}
            />
          ) : (
            <EmptyState
              icon="time-outline"
              title="No runs yet"
              message="Each run is kept here, so that you can repeat it."
            />
          )
        }
      </QueryView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  list: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingBottom: spacing.md },
  run: { flexDirection: 'row', alignItems: 'center' },
  repeatButton: { flex: 1 },
});

export default RunHistorySheet;
