import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** A footer button with its label below its icon. */
const ToolButton = ({ icon, label, ...touchableProps }) => (
  <Touchable aria-label={label} style={styles.button} {...touchableProps}>
    <Icon name={icon} size={22} color="primary" />
    <AppText variant="captionStrong" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: spacing.xs / 2 },
});

export default ToolButton;
