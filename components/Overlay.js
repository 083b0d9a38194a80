import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useSnackbar } from '../hooks/contexts';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { createThemedStyles } from '../theme';
import { OverlayContext } from './OverlayHost';

/**
 * Shows `children` over a dimmed app while it is mounted and its screen is focused. A tap outside,
 * Android's Back and VoiceOver's escape gesture call `onClose`.
 */
const Overlay = ({ justifyContent, onClose, children }) => {
  const styles = useStyles();
  const id = useId();
  const showSnackbar = useSnackbar();
  const setOverlay = useContext(OverlayContext);
  const navigation = useContext(NavigationContext);
  const isFocused = useIsScreenFocused();

  const element = (
    <NavigationContext value={navigation}>
      <Animated.View entering={FadeIn.duration(150)} style={styles.backdrop} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={[styles.content, { justifyContent }]}>
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </NavigationContext>
  );

  useLayoutEffect(() => setOverlay(id, isFocused ? element : null));
  useLayoutEffect(() => {
    Keyboard.dismiss();
    showSnackbar(null);
    return () => setOverlay(id, null);
  }, [id, setOverlay, showSnackbar]);

  const handleBackPress = useEffectEvent(() => {
    onClose?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);

  return null;
};

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.overlay },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
}));

export default Overlay;
