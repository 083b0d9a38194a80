import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../theme';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import ErrorBanner from './ErrorBanner';
import Overlay from './Overlay';

/** Open while mounted. Without `onConfirm` it has one button, labelled `cancelLabel`. */
const Dialog = ({
  title,
  message,
  error,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}) => {
  const styles = useStyles();
  return (
    <Overlay justifyContent="center" onClose={isBusy ? undefined : onCancel}>
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {message ? (
            <AppText variant="detail" color="secondaryText">
              {message}
            </AppText>
          ) : null}
          {children}
          <ErrorBanner error={error} />
        </ScrollView>
        <ButtonRow>
          <Button label={cancelLabel} variant="neutral" isCompact disabled={isBusy} onPress={onCancel} />
          {onConfirm && (
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isCompact
              isBusy={isBusy}
              onPress={onConfirm}
            />
          )}
        </ButtonRow>
      </View>
    </Overlay>
  );
};

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '80%',
    padding: spacing.gutter,
    gap: spacing.gutter,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md },
}));

export default Dialog;
