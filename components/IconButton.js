import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color = 'primary', size = 24, style, ...touchableProps }) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
