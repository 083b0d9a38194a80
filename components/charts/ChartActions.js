import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import Button from '../Button';
import IconButton from '../IconButton';

/** The header buttons of a screen that shows one chart. `onFullScreen` is optional. */
const ChartActions = ({ isDrawable, isSaved, isSaving, onFullScreen, onExport, onSave }) => (
  <>
    {onFullScreen && (
      <IconButton
        icon="expand-outline"
        size={22}
        label="Full screen"
        disabled={!isDrawable}
        onPress={onFullScreen}
      />
    )}
    <IconButton
      icon="share-outline"
      size={22}
      label="Export chart"
      disabled={!isDrawable}
      onPress={onExport}
    />
    <Button
      label={isSaved ? 'Saved' : 'Save'}
      variant={isSaved ? 'secondary' : 'primary'}
      isCompact
      isBusy={isSaving}
      disabled={!isDrawable || isSaved}
      isDimmed={!isDrawable}
      onPress={onSave}
      style={styles.save}
    />
  </>
);

const styles = StyleSheet.create({
  save: { marginHorizontal: spacing.xs, minWidth: 64 },
});

export default ChartActions;
