import { View } from 'react-native';

import { createThemedStyles, selectStyles } from '../theme';
import AlertText from './AlertText';
import AppText from './AppText';

/** The frame of a form field: the label above a bordered box, and the error or hint below. */
const Field = ({ label, hint, error, isInvalid, isFocused, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label" numberOfLines={2}>
        {label}
      </AppText>
      <View style={selectStyles(styles, 'box', { focused: isFocused, invalid: error || isInvalid })}>
        {children}
      </View>
      {error ? <AlertText message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));

export default Field;
