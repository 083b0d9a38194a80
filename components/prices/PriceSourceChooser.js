import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImportPicker } from '../../hooks/useImportPicker';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';
import ErrorBanner from '../ErrorBanner';
import IconButton from '../IconButton';
import Screen from '../Screen';
import SegmentedControl from '../SegmentedControl';
import OnlinePricePanel from './OnlinePricePanel';
import PriceDatasetList from './PriceDatasetList';

const SOURCE_OPTIONS = [
  { value: 'dataset', label: 'My datasets' },
  { value: 'online', label: 'Online' },
];

/** The first step of the Live chart: a dataset, or a request to the online source. */
const PriceSourceChooser = () => {
  const [source, setSource] = useState('dataset');
  const picker = useImportPicker({ nextRoute: 'DatasetPrices' });
  const Panel = source === 'dataset' ? PriceDatasetList : OnlinePricePanel;
  return (
    <Screen
      title="Live chart"
      actions={<IconButton icon="add" label="Import prices" onPress={picker.pickFiles} />}
    >
      <View style={styles.header}>
        <SegmentedControl label="Price source" options={SOURCE_OPTIONS} value={source} onChange={setSource} />
        <ErrorBanner error={picker.error} />
      </View>
      <Panel onImport={picker.pickFiles} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    gap: spacing.md,
  },
});

export default PriceSourceChooser;
