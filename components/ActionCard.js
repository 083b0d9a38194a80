import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Card from './Card';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

const ActionCard = ({ icon, title, description, ...touchableProps }) => (
  <Touchable aria-label={title} accessibilityHint={description} style={styles.target} {...touchableProps}>
    <Card style={styles.card}>
      <IconBadge icon={icon} />
      <AppText variant="labelStrong" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {description}
      </AppText>
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.xs },
  title: { marginTop: spacing.sm },
});

export default ActionCard;
