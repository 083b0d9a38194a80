import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import { spacing } from '../../theme/tokens';
import { formatLocalDateTime } from '../../utils/formatDate';
import { formatByteCount, formatCount } from '../../utils/formatNumber';
import AppText from '../AppText';
import Card from '../Card';
import ErrorBanner from '../ErrorBanner';
import IconBadge from '../IconBadge';
import OptionCard from '../OptionCard';
import ScrollContent from '../ScrollContent';
import Section from '../Section';
import { describeMerge, describeReplace } from './describeOpenModes';
import FileDatasetList from './FileDatasetList';

/** Shows what an inspected file holds, and the choice of `mode`: 'merge' or 'replace'. */
const OpenModeForm = ({ inspection, mode, onChangeMode }) => {
  const { backups } = useServices();
  const overview = useQuery(backups.getOverview);
  const preview = useQuery(
    useCallback((options) => backups.previewMerge(inspection, options), [backups, inspection]),
  );
  const { savedAt, recordCounts, byteCount, datasets } = inspection;

  return (
    <ScrollContent>
      <Card style={styles.summary}>
        <IconBadge icon="archive-outline" />
        <View style={styles.summaryTexts}>
          <AppText variant="subtitle">
            {formatCount(recordCounts.datasets, 'dataset')} · {formatCount(recordCounts.charts, 'chart')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatCount(recordCounts.dataset_rows, 'row')} · {formatByteCount(byteCount)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            Saved {formatLocalDateTime(savedAt)}
          </AppText>
        </View>
      </Card>
      <Section title="How to open it">
        <View role="radiogroup" aria-label="How to open it" style={styles.options}>
          <OptionCard
            icon="git-merge-outline"
            label="Merge"
            description={describeMerge(preview.data)}
            isSelected={mode === 'merge'}
            onPress={() => onChangeMode('merge')}
          />
          <OptionCard
            icon="swap-vertical-outline"
            label="Replace"
            description={describeReplace(overview.data)}
            isSelected={mode === 'replace'}
            onPress={() => onChangeMode('replace')}
          />
        </View>
      </Section>
      {datasets.length > 0 && (
        <Section
          title="Datasets in the file"
          description={preview.isLoading ? 'Comparing with this device…' : 'Compared with this device'}
        >
          <ErrorBanner error={preview.error} onRetry={preview.reload} />
          <FileDatasetList datasets={datasets} actionsByDatasetId={preview.data?.actionsByDatasetId} />
        </Section>
      )}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  summaryTexts: { flex: 1, gap: 2 },
  options: { gap: spacing.md },
});

export default OpenModeForm;
