import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import Button from './Button';
import EmptyState from './EmptyState';
import ErrorBanner from './ErrorBanner';

/** A whole screen for a failure that leaves no navigation to show. */
const FailureView = ({ title, error, onRetry }) => {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={title}
        message="Your saved data has not been changed."
      >
        <ErrorBanner error={error} />
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </SafeAreaView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

export default FailureView;
