import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarContext } from '../hooks/contexts';
import { createThemedStyles } from '../theme';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { getUserMessage } from '../utils/messages';
import AppText from './AppText';
import Touchable from './Touchable';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

/** Provides `useSnackbar`, and shows the latest snackbar above `children`. */
const SnackbarHost = ({ children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [snackbar, setSnackbar] = useState(null);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(
      () => setSnackbar(null),
      snackbar.onAction ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  async function handleAction() {
    setSnackbar(null);
    try {
      await snackbar.onAction();
    } catch (error) {
      setSnackbar({ message: getUserMessage(error) });
    }
  }

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <View style={styles.snackbar}>
            <AppText variant="detail" color="onInverse" style={styles.message}>
              {snackbar.message}
            </AppText>
            {snackbar.onAction && (
              <Touchable onPress={handleAction} style={styles.action}>
                <AppText variant="labelStrong" color="primaryOnInverse">
                  {snackbar.actionLabel}
                </AppText>
              </Touchable>
            )}
          </View>
        </KeyboardStickyView>
      )}
    </SnackbarContext>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing, cardShadow }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    pointerEvents: 'box-none',
    ...cardShadow,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14, pointerEvents: 'none' },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));

export default SnackbarHost;
