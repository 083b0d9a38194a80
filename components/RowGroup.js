import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import Card from './Card';

/** A card of `ListRow` elements with dividers between them. */
const RowGroup = ({ children }) => {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { paddingVertical: spacing.xs, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));

export default RowGroup;
