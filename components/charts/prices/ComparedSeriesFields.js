import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPARED_SERIES_COUNT } from '../../../analysis/charts/prices/comparison';
import { toColumnOption } from '../../../data/columnTypes';
import { useDataset } from '../../../hooks/useDataset';
import { spacing } from '../../../theme/tokens';
import Button from '../../Button';
import IconButton from '../../IconButton';
import CompareSheet from '../../prices/CompareSheet';
import SelectField from '../../SelectField';

const SeriesField = ({ series, onChange, onRemove }) => {
  const { data: dataset } = useDataset(series.datasetId);
  const name = dataset?.name ?? 'Dataset';
  const listOptions = (type) =>
    dataset?.columns.filter((column) => column.type === type).map(toColumnOption) ?? [];
  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <SelectField
          label={name}
          options={listOptions('number')}
          value={series.yColumnId}
          onChange={(yColumnId) => onChange({ ...series, yColumnId })}
        />
        {listOptions('date').length > 1 && (
          <SelectField
            label={`Date of ${name}`}
            options={listOptions('date')}
            value={series.xColumnId}
            onChange={(xColumnId) => onChange({ ...series, xColumnId })}
          />
        )}
      </View>
      <IconButton icon="trash-outline" size={20} label={`Remove ${name}`} onPress={onRemove} />
    </View>
  );
};

/** The Chart Builder's fields for the other datasets of a comparison. */
const ComparedSeriesFields = ({ chart, onChange }) => {
  const [isAdding, setIsAdding] = useState(false);
  const { comparedSeries = [] } = chart;
  const replaceSeries = (index, ...replacements) =>
    onChange({
      comparedSeries: comparedSeries.flatMap((series, position) =>
        position === index ? replacements : series,
      ),
    });

  return (
    <>
      {comparedSeries.map((series, index) => (
        <SeriesField
          key={`${index}:${series.datasetId}`}
          series={series}
          onChange={(nextSeries) => replaceSeries(index, nextSeries)}
          onRemove={() => replaceSeries(index)}
        />
      ))}
      {comparedSeries.length < MAX_COMPARED_SERIES_COUNT && (
        <Button
          label="Add a dataset"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <CompareSheet
          chart={chart}
          onChoose={(series) => onChange({ comparedSeries: [...comparedSeries, series] })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  fields: { flex: 1, gap: spacing.sm },
});

export default ComparedSeriesFields;
