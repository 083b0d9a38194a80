import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import Button from '../Button';
import ToolButton from './ToolButton';

/** The main actions of the Dataset screen. An export keeps the grid's `sort`. */
const DatasetFooter = ({ dataset, sort }) => {
  const navigation = useNavigation();
  const openRoute = (name, params) => navigation.navigate(name, { datasetId: dataset.id, ...params });
  const isEmpty = dataset.rowCount === 0;
  return (
    <View style={styles.footer}>
      <ToolButton
        label="Search"
        icon="search-outline"
        disabled={isEmpty}
        onPress={() => openRoute('Search')}
      />
      <ToolButton label="Export" icon="download-outline" onPress={() => openRoute('Export', { sort })} />
      <ToolButton label="Share" icon="share-outline" onPress={() => openRoute('ShareCsv')} />
      <View style={styles.mainAction}>
        <Button label="Chart" icon="bar-chart" disabled={isEmpty} onPress={() => openRoute('ChartBuilder')} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.md,
    marginVertical: -spacing.xs,
  },
  mainAction: { flex: 2, marginLeft: spacing.sm },
});

export default DatasetFooter;
