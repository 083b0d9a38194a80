import { Path } from 'react-native-svg';

import {
  BORDERS_WORLD_SIZE,
  canDrawBorders,
  getBordersPath,
  listWorldOrigins,
} from '../../../analysis/charts/maps/borders';
import { useSetting } from '../../../stores/settingsStore';
import { useTheme } from '../../../theme';

const BORDER_WIDTH = 0.75;

/** The countries inside an `Svg`, while the Borders switch is on. One path serves every viewport. */
const BordersLayer = ({ viewport }) => {
  const { colors, isDark } = useTheme();
  const [showsBorders] = useSetting('showsMapBorders');
  if (!showsBorders || !canDrawBorders(viewport)) return null;
  const scale = viewport.scale / BORDERS_WORLD_SIZE;
  return listWorldOrigins(viewport).map(({ left, top }, index) => (
    <Path
      key={index}
      testID="map-borders"
      d={getBordersPath()}
      transform={`translate(${left} ${top}) scale(${scale})`}
      fill={isDark ? colors.divider : colors.card}
      stroke={colors.icon}
      strokeOpacity={isDark ? 0.45 : 0.7}
      strokeWidth={BORDER_WIDTH / scale}
      strokeLinejoin="round"
    />
  ));
};

export default BordersLayer;
