import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';

import { describeRowProblem } from '../../analysis/lottery/descriptions';
import { getRowNumber } from '../../services/data/openRowSource';
import { spacing } from '../../theme/tokens';
import { formatDay } from '../../utils/formatDate';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import BottomSheet from '../BottomSheet';
import Icon from '../Icon';
import ListRow from '../ListRow';

const InvalidRowsSheet = ({ analysis: { dataset, invalidRows, allRowIndexes }, onClose }) => {
  const navigation = useNavigation();
  const renderRow = ({ item: { rowIndex, date, problem } }) => (
    <ListRow
      label={describeRowProblem(problem)}
      description={`Row ${formatInteger(getRowNumber(allRowIndexes, rowIndex))}${date === null ? '' : ` · ${formatDay(date)}`}`}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => navigation.push('RowEditor', { datasetId: dataset.id, rowIndex })}
    />
  );
  return (
    <BottomSheet
      title={formatCount(invalidRows.length, 'invalid row')}
      subtitle="Tap a row to correct it"
      isScrollable={false}
      onClose={onClose}
    >
      <FlatList
        data={invalidRows}
        keyExtractor={({ rowIndex }) => String(rowIndex)}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

export default InvalidRowsSheet;
