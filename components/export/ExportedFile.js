import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { formatByteCount } from '../../utils/formatNumber';
import AppText from '../AppText';
import IconBadge from '../IconBadge';

/** The name and size of the file of a finished `job`. */
const ExportedFile = ({ job: { fileName, format, file, partCount } }) => (
  <View accessible style={styles.file}>
    <IconBadge icon="checkmark" tone="success" />
    <View style={styles.texts}>
      <AppText variant="subtitle" numberOfLines={2}>
        {fileName}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {formatByteCount(file.size)}
        {partCount > 1 && ` · ${partCount} ${format.toUpperCase()} files`}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});

export default ExportedFile;
