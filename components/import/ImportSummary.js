import { StyleSheet, View } from 'react-native';

import { DELIMITER_OPTIONS, ENCODING_OPTIONS } from '../../data/importChoices';
import { SOURCE_TYPES } from '../../data/sourceTypes';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import SwitchRow from '../SwitchRow';

function describeFormat({ sourceType, delimiter, encoding, columns }) {
  const delimiterLabel =
    columns.length > 1 && DELIMITER_OPTIONS.find(({ value }) => value === delimiter)?.label;
  const encodingLabel = ENCODING_OPTIONS.find(({ value }) => value === encoding)?.label ?? encoding;
  return [SOURCE_TYPES[sourceType].label, delimiterLabel && `${delimiterLabel}-separated`, encodingLabel]
    .filter(Boolean)
    .join(' · ');
}

function describeSize({ columns, rowCount, estimatedRowCount }) {
  const roundedEstimate = Number(estimatedRowCount.toPrecision(2));
  const rowText =
    rowCount === null ? `About ${formatCount(roundedEstimate, 'row')}` : formatCount(rowCount, 'row');
  return `${rowText}, ${formatCount(columns.length, 'column')}`;
}

/** Says what was detected in the file, with the header switch and the way to the other options. */
const ImportSummary = ({ preview, hasHeader, onChangeHasHeader, onOpenOptions }) => (
  <Card style={styles.card}>
    <View style={styles.overview}>
      <View style={styles.texts}>
        <AppText variant="labelStrong">{describeSize(preview)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {describeFormat(preview)}
        </AppText>
      </View>
      <Button label="Options" variant="secondary" isCompact onPress={onOpenOptions} />
    </View>
    <SwitchRow label="First row is header" value={hasHeader} onChange={onChangeHasHeader} />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

export default ImportSummary;
