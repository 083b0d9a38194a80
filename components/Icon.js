import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme';

/** A decorative Ionicon. `color` is a key of `theme.colors`, or a colour value. */
const Icon = ({ name, size = 20, color = 'icon', style }) => {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color] ?? color} style={style} aria-hidden />;
};

export default Icon;
