import { View } from 'react-native';

import { createThemedStyles } from '../../../theme';

/** The outlined box that opens below a selected mark. */
const DetailsBox = ({ children }) => {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.box}>
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  box: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

export default DetailsBox;
