import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

/** Open while mounted. Pass `isScrollable={false}` when `children` hold a list of their own. */
const BottomSheet = ({ title, subtitle, isScrollable = true, footer, onClose, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay justifyContent="flex-end" onClose={onClose}>
      <View role="dialog" aria-label={title} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="title" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="secondaryText">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '70%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
  },
  titles: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));

export default BottomSheet;
