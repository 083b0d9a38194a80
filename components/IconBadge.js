import { View } from 'react-native';

import { useTheme } from '../theme';
import Icon from './Icon';

const COLORS_BY_TONE = {
  primary: ['tint', 'primary'],
  success: ['successTint', 'successText'],
  warning: ['warningTint', 'warningText'],
  error: ['errorTint', 'errorText'],
};

/** An icon on a tinted disc. `tone` is 'primary', 'success', 'warning' or 'error'. */
const IconBadge = ({ icon, size = 48, tone = 'primary' }) => {
  const { colors } = useTheme();
  const [backgroundKey, iconKey] = COLORS_BY_TONE[tone];
  const style = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[backgroundKey],
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View style={style}>
      <Icon name={icon} size={size / 2} color={iconKey} />
    </View>
  );
};

export default IconBadge;
