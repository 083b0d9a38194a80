import { View } from 'react-native';

import { createThemedStyles, selectStyles } from '../theme';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** With `swatchColor` it is a legend chip, which stays light when selected so that the swatch shows. */
const Chip = ({ label, icon, swatchColor, isSelected = false, ...touchableProps }) => {
  const styles = useStyles();
  const isSolid = isSelected && !swatchColor;
  const selectedColor = isSolid ? 'onPrimary' : 'text';
  const color = isSelected ? selectedColor : 'secondaryText';
  return (
    <Touchable aria-label={label} aria-selected={isSelected} style={styles.target} {...touchableProps}>
      <View style={selectStyles(styles, 'chip', { tinted: isSelected, solid: isSolid })}>
        {swatchColor && (
          <View
            style={[
              styles.swatch,
              { borderColor: swatchColor },
              isSelected && { backgroundColor: swatchColor },
            ]}
          />
        )}
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: 260, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.sm - 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tinted: { backgroundColor: colors.tint, borderColor: colors.tint },
  solid: { backgroundColor: colors.primary, borderColor: colors.primary },
  swatch: { width: 10, height: 10, borderRadius: 5, borderWidth: 2 },
  label: { flexShrink: 1 },
}));

export default Chip;
