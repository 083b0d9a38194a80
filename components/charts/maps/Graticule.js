import { Path, Rect } from 'react-native-svg';

import { buildScaleBar } from '../../../analysis/charts/maps/graticule';
import { useTheme } from '../../../theme';
import { estimateTextWidth } from '../plotLayout';
import SvgLabel from '../SvgLabel';

const INSET = 6;
const LABEL_HEIGHT = 16;

export const GraticuleLines = ({ graticule: { meridians, parallels }, width, height }) => {
  const { colors } = useTheme();
  const path = [
    ...meridians.map(({ left }) => `M${left.toFixed(1)},0V${height}`),
    ...parallels.map(({ top }) => `M0,${top.toFixed(1)}H${width}`),
  ].join('');
  return <Path d={path} stroke={colors.icon} strokeOpacity={0.25} strokeWidth={1} />;
};

// The plate keeps the text readable over a border or the route.
const PlatedLabel = ({ left, top, label }) => {
  const { colors, isDark } = useTheme();
  const width = estimateTextWidth(label) + 4;
  return (
    <>
      <Rect
        x={left}
        y={top - LABEL_HEIGHT / 2}
        width={width}
        height={LABEL_HEIGHT}
        rx={4}
        fill={isDark ? colors.background : colors.divider}
        opacity={0.85}
      />
      <SvgLabel x={left + width / 2} y={top} textAnchor="middle" fill={colors.secondaryTextOnTint}>
        {label}
      </SvgLabel>
    </>
  );
};

/** Latitudes on the left, longitudes along the top and the scale bar at the bottom right. */
export const GraticuleLabels = ({ graticule: { meridians, parallels }, viewport, unitSystem }) => {
  const { colors } = useTheme();
  const { width, height } = viewport;
  const firstRowTop = LABEL_HEIGHT / 2 + 2;
  const lastRowTop = height - LABEL_HEIGHT / 2 - 4;
  const scaleBar = buildScaleBar(viewport, unitSystem);
  const scaleBarRight = width - 2 * INSET;

  const labels = [
    ...parallels
      .filter(({ top }) => top > firstRowTop + LABEL_HEIGHT && top < lastRowTop)
      .map(({ top, label }) => ({ left: 2, top, label })),
    ...meridians
      .map(({ left, label }) => ({ left: left - estimateTextWidth(label) / 2 - 2, top: firstRowTop, label }))
      .filter(({ left, label }) => left > 2 && left + estimateTextWidth(label) < width - INSET),
    {
      left: scaleBarRight - scaleBar.width - estimateTextWidth(scaleBar.label) - 8,
      top: lastRowTop,
      label: scaleBar.label,
    },
  ];
  return (
    <>
      {labels.map((labelProps, index) => (
        <PlatedLabel key={index} {...labelProps} />
      ))}
      <Path
        d={`M${scaleBarRight},${lastRowTop - 2}v5h${-scaleBar.width.toFixed(1)}v-5`}
        fill="none"
        stroke={colors.secondaryTextOnTint}
        strokeWidth={1.5}
      />
    </>
  );
};
