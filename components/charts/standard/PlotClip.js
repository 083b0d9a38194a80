import { useId } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';

/** Hides the parts of `children` that zooming has moved past the sides of the plot. */
const PlotClip = ({ layout, children }) => {
  const clipId = `clip${useId().replace(/\W/g, '')}`;
  if (!layout.isZoomed) return children;
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={layout.left} y={0} width={layout.right - layout.left} height={layout.height} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </G>
  );
};

export default PlotClip;
