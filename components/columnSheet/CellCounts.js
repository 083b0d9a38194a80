import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { formatInteger } from '../../utils/formatNumber';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const CellCount = ({ label, count, linkColor, onPress }) => {
  const styles = useStyles();
  const isLink = Boolean(onPress) && count > 0;
  const Container = isLink ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label}: ${formatInteger(count)}`}
      onPress={isLink ? onPress : undefined}
      style={styles.count}
    >
      <View style={styles.value}>
        <AppText variant="subtitle" color={isLink ? linkColor : 'text'}>
          {formatInteger(count)}
        </AppText>
        {isLink && <Icon name="chevron-forward" size={14} color={linkColor} />}
      </View>
      <AppText variant="caption" color="secondaryTextOnTint">
        {label}
      </AppText>
    </Container>
  );
};

/** The four counts of a column's `profile`. `onShowRows(operator)` opens the empty or the mismatched cells. */
const CellCounts = ({ profile, onShowRows }) => {
  const styles = useStyles();
  return (
    <View style={styles.counts}>
      <CellCount label="Filled" count={profile.filledCount} />
      <CellCount label="Distinct" count={profile.distinctCount} />
      <CellCount
        label="Empty"
        count={profile.emptyCount}
        linkColor="primary"
        onPress={() => onShowRows('eq')}
      />
      <CellCount
        label="Mismatched"
        count={profile.mismatchedCount}
        linkColor="warningText"
        onPress={() => onShowRows('mismatched')}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  count: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  value: { flexDirection: 'row', alignItems: 'center' },
}));

export default CellCounts;
