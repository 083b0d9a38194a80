import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, selectStyles } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A tab's header has a large title; a stack screen's has a back arrow. `actions` are elements. */
const Header = ({ title, subtitle, isTab, actions }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={selectStyles(styles, 'bar', { tabBar: isTab })}>
        {!isTab && (
          <IconButton icon="arrow-back" label="Back" color="text" onPress={() => navigation.goBack()} />
        )}
        <View style={styles.titles}>
          <AppText variant={isTab ? 'brand' : 'title'} role="heading" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.divider },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: spacing.sm },
  tabBar: { paddingLeft: spacing.lg },
  titles: { flex: 1, padding: spacing.xs },
}));

export default Header;
