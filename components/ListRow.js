import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row of a menu or a settings card. It is a control when it has `onPress`. */
const ListRow = ({
  icon,
  label,
  description,
  value,
  trailing,
  isDestructive,
  onPress,
  ...touchableProps
}) => {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'errorText' : 'primary'} />}
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'errorText' : 'text'}>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="detail" color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '50%', textAlign: 'right' },
});

export default ListRow;
