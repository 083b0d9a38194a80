import { ScrollView, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';

/** A screen's scrolling column, with the gutter around it and a gap between its children. */
const ScrollContent = ({ contentStyle, ...scrollViewProps }) => (
  <ScrollView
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
