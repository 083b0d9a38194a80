import { View } from 'react-native';

import { createThemedStyles } from '../theme';

const Card = ({ style, ...viewProps }) => {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
};

const useStyles = createThemedStyles(({ colors, radii, spacing, cardShadow }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    padding: spacing.lg,
    gap: spacing.md,
    ...cardShadow,
  },
}));

export default Card;
