import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import Touchable from './Touchable';

/** A form field that shows `valueText` and opens a picker when pressed. */
const PressableField = ({ label, hint, error, valueText, placeholder, icon, onPress }) => (
  <Field label={label} hint={hint} error={error}>
    <Touchable aria-label={`${label}: ${valueText || placeholder}`} onPress={onPress} style={styles.control}>
      <AppText color={valueText ? 'text' : 'secondaryText'} numberOfLines={1} style={styles.value}>
        {valueText || placeholder}
      </AppText>
      <Icon name={icon} size={18} />
    </Touchable>
  </Field>
);

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 46,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  value: { flex: 1 },
});

export default PressableField;
