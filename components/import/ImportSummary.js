import { StyleSheet, View } from 'react-native';

import { DELIMITER_OPTIONS, ENCODING_OPTIONS } from '../../data/importChoices';
import { SOURCE_TYPES } from '../../data/sourceTypes';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconBadge from '../IconBadge';
import SwitchRow from '../SwitchRow';

function describeFormat({ sourceType, delimiter, encoding }) {
  const delimiterLabel = DELIMITER_OPTIONS.find(({ value }) => value === delimiter)?.label;
  const encodingLabel = ENCODING_OPTIONS.find(({ value }) => value === encoding)?.label ?? encoding;
  return [SOURCE_TYPES[sourceType].label, delimiterLabel && `${delimiterLabel}-separated`, encodingLabel]
    .filter(Boolean)
    .join(' · ');
}

function describeSize({ columns, rowCount }) {
  const columnText = formatCount(columns.length, 'column');
  return rowCount === null ? columnText : `${formatCount(rowCount, 'row')}, ${columnText}`;
}

/** Says what was detected in the file, with the header switch and the way to the other options. */
const ImportSummary = ({ preview, hasHeader, onChangeHasHeader, onOpenOptions }) => (
  <Card style={styles.card}>
    <View style={styles.overview}>
      <IconBadge icon={SOURCE_TYPES[preview.sourceType].icon} size={40} />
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
