import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';

// Keeps a focused field, with its error line, above the footer that rides on the keyboard.
const FOCUSED_FIELD_OFFSET = 116;

/** A screen's scrolling column, with the gutter around it and a gap between its children. */
const ScrollContent = ({ contentStyle, ...scrollViewProps }) => (
  <KeyboardAwareScrollView
    bottomOffset={FOCUSED_FIELD_OFFSET}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentStyle]}
    {...scrollViewProps}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: spacing.gutter,
    gap: spacing.gutter,
  },
});

export default ScrollContent;
