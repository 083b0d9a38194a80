import { StyleSheet, View } from 'react-native';

import { AGGREGATE_CHOICES } from '../../../analysis/charts/standard/aggregates';
import { formatKey } from '../../../analysis/charts/standard/dimension';
import { formatValue } from '../../../analysis/charts/valueFormat';
import { spacing } from '../../../theme/tokens';
import Chip from '../../Chip';
import ChipRow from '../../ChipRow';
import BarList from './BarList';
import StatisticsTable from './StatisticsTable';

const PAGE_SIZE = 10;
const SHORT_NAMES = { min: 'Min', max: 'Max' };

const SummaryChart = ({ onChangeConfig, ...rendererProps }) => {
  const { model, mode, width } = rendererProps;
  const { dimension, keys, tableSeries } = model;
  // Without a value column the bars already show the only statistic.
  if (tableSeries.length === 1) return <BarList {...rendererProps} pageSize={PAGE_SIZE} />;

  const listItems = (index) =>
    tableSeries.map(({ name, values, valueFormat }) => ({
      label: name,
      value: formatValue(values[index], valueFormat),
    }));
  const header = onChangeConfig && mode !== 'export' && (
    <ChipRow>
      {AGGREGATE_CHOICES.map(({ value, label }) => (
        <Chip
          key={value}
          label={SHORT_NAMES[value] ?? label}
          aria-label={label}
          isSelected={value === model.aggregate}
          onPress={() => onChangeConfig({ aggregate: value })}
        />
      ))}
    </ChipRow>
  );
  const renderFooter = (indexes) => (
    <View style={styles.table}>
      <StatisticsTable
        width={width}
        isScrollable={mode !== 'export'}
        header={[
          dimension.column.name,
          ...tableSeries.map(({ aggregate, name }) => SHORT_NAMES[aggregate] ?? name),
        ]}
        rows={indexes.map((index) => [
          formatKey(dimension, keys[index]),
          ...listItems(index).map(({ value }) => value),
        ])}
      />
    </View>
  );
  return (
    <BarList
      {...rendererProps}
      pageSize={PAGE_SIZE}
      listItems={listItems}
      header={header}
      renderFooter={renderFooter}
    />
  );
};

export function countSummaryPages({ keys }) {
  return Math.ceil(keys.length / PAGE_SIZE);
}

const styles = StyleSheet.create({
  table: { marginTop: spacing.md },
});

export default SummaryChart;
