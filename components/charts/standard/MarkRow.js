import { View } from 'react-native';

import { createThemedStyles } from '../../../theme';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import Touchable from '../../Touchable';
import ChartReadout from '../ChartReadout';

/**
 * One row of a list of marks. A tap selects it, and the selected row has `readout`, the props of a
 * `ChartReadout`, which opens below it because the top of a long list is out of view.
 */
const MarkRow = ({ mode, label, readout, onPress, style, children }) => {
  const styles = useStyles();
  if (mode === 'export') return <View style={style}>{children}</View>;
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-selected={Boolean(readout)}
        onPress={onPress}
        style={[styles.row, style]}
      >
        {children}
      </Touchable>
      {readout ? (
        <View style={styles.details}>
          <ChartReadout {...readout} wrapsTitle />
        </View>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { minHeight: MIN_TARGET_SIZE },
  details: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

export default MarkRow;
