import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';
import Header from './Header';

/**
 * The frame of every screen: a header, the content and a pinned `footer`, clear of the insets and
 * the keyboard. Other props go to `Header`.
 */
const Screen = ({ isTab, footer, children, ...headerProps }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <Header isTab={isTab} {...headerProps} />
      <View
        style={[
          styles.content,
          { marginLeft: insets.left, marginRight: insets.right, marginBottom: footer ? 0 : bottomInset },
        ]}
      >
        {children}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
}));

export default Screen;
