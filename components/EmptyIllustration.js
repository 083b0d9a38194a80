import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

/** A sheet of rows behind a card with a bar chart. */
const EmptyIllustration = () => {
  const { colors, intensityColors } = useTheme();
  return (
    <Svg width={200} height={150} viewBox="0 0 200 150" aria-hidden>
      <Circle cx={100} cy={75} r={74} fill={colors.tint} />
      <G transform="rotate(-7 74 68)">
        <Rect
          x={28}
          y={18}
          width={92}
          height={100}
          rx={10}
          fill={colors.card}
          stroke={colors.border}
          strokeWidth={1.5}
        />
        <Rect x={38} y={29} width={72} height={11} rx={3} fill={intensityColors[2]} />
        <Path
          d="M40 52h16m10 0h16m10 0h16M40 66h16m10 0h16m10 0h16M40 80h16m10 0h16M40 94h16m10 0h16M40 107h16"
          stroke={colors.border}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
      <Rect
        x={84}
        y={58}
        width={92}
        height={76}
        rx={10}
        fill={colors.card}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Rect x={96} y={104} width={12} height={19} rx={3} fill={intensityColors[1]} />
      <Rect x={115} y={92} width={12} height={31} rx={3} fill={intensityColors[2]} />
      <Rect x={134} y={98} width={12} height={25} rx={3} fill={intensityColors[2]} />
      <Rect x={153} y={71} width={12} height={52} rx={3} fill={colors.primary} />
    </Svg>
  );
};

export default EmptyIllustration;
