import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import AppText from './AppText';

/** A titled group of content. `action` is an element shown beside the title. */
const Section = ({ title, description, action, children }) => (
  <View style={styles.section}>
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="subtitle" role="heading">
          {title}
        </AppText>
        {description ? (
          <AppText variant="detail" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: 2 },
});

export default Section;
