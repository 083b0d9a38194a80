import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { spacing } from '../theme/tokens';
import AppText from './AppText';

const LoadingState = ({ message = 'Loading…', children }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText variant="detail" color="secondaryText" aria-live="polite">
        {message}
      </AppText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    gap: spacing.md,
  },
});

export default LoadingState;
