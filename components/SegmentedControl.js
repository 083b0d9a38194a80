import { View } from 'react-native';

import { createThemedStyles, selectStyles } from '../theme';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

/** Chooses one of `options`, each `{ value, label }`. `label` names the group for screen readers. */
const SegmentedControl = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={selectStyles(styles, 'segment', { selected: isSelected })}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));

export default SegmentedControl;
