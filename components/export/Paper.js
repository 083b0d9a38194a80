import { StyleSheet, View } from 'react-native';

import { ThemeContext } from '../../theme';
import { lightTheme, spacing } from '../../theme/tokens';

/** The white, light-themed ground of an exported page, as large as `children` and their margin. */
const Paper = ({ children, ...viewProps }) => (
  <View style={styles.paper} {...viewProps}>
    <ThemeContext value={lightTheme}>{children}</ThemeContext>
  </View>
);

const styles = StyleSheet.create({
  // A JPEG turns whatever is transparent black.
  paper: { padding: spacing.xl, backgroundColor: lightTheme.colors.card },
});

export default Paper;
