import { View } from 'react-native';

import { createThemedStyles, selectStyles } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** One choice of several, with an icon, a label and an optional description. */
const OptionCard = ({ icon, label, description, isSelected, style, ...touchableProps }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      style={[selectStyles(styles, 'card', { selected: isSelected }), style]}
      {...touchableProps}
    >
      <View style={styles.header}>
        <Icon name={icon} color={isSelected ? 'primary' : 'secondaryText'} />
        <AppText variant="labelStrong" color={isSelected ? 'primary' : 'text'} style={styles.label}>
          {label}
        </AppText>
        {isSelected && <Icon name="checkmark-circle" size={18} color="primary" />}
      </View>
      {description ? (
        <AppText variant="caption" color={isSelected ? 'secondaryTextOnTint' : 'secondaryText'}>
          {description}
        </AppText>
      ) : null}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    flexGrow: 1,
    padding: spacing.md,
    gap: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
}));

export default OptionCard;
