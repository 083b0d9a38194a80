import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import AppText from './AppText';
import IconBadge from './IconBadge';

/** Fills its parent with an `illustration` (or an `icon`), a title, a sentence and buttons as children. */
const EmptyState = ({ illustration, icon, tone, title, message, children }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
    {illustration ?? <IconBadge icon={icon} tone={tone} size={88} />}
    <AppText variant="headline" role="heading" style={[styles.text, styles.title]}>
      {title}
    </AppText>
    <AppText variant="detail" color="secondaryText" style={styles.text}>
      {message}
    </AppText>
    {children ? <View style={styles.actions}>{children}</View> : null}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    gap: spacing.sm,
  },
  title: { marginTop: spacing.sm },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, marginTop: spacing.md, gap: spacing.sm },
});

export default EmptyState;
