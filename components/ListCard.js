import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import IconBadge from './IconBadge';
import IconButton from './IconButton';
import Touchable from './Touchable';

/**
 * A card with an `icon` (or a `leading` element), a title and lines of `details`. With `onOpenMenu`
 * it shows a menu button instead of the chevron, and a long press opens that menu too.
 */
const ListCard = ({ icon, tone, leading, title, details = [], onPress, onOpenMenu }) => (
  <Card style={styles.card}>
    <Touchable
      aria-label={[title, ...details].join(', ')}
      onPress={onPress}
      onLongPress={onOpenMenu}
      style={styles.main}
    >
      {leading ?? <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="subtitle" numberOfLines={2}>
          {title}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="secondaryText" numberOfLines={2}>
            {detail}
          </AppText>
        ))}
      </View>
      {!onOpenMenu && <Icon name="chevron-forward" style={styles.chevron} />}
    </Touchable>
    {onOpenMenu && (
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        color="secondaryText"
        label={`Actions for ${title}`}
        onPress={onOpenMenu}
      />
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs, gap: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 2 },
  chevron: { marginRight: spacing.sm },
});

export default ListCard;
