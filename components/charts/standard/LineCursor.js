import Crosshair from '../Crosshair';
import { findValueAt } from './linePlot';

/** The crosshair at the x value `selection`, unless panning has moved it out of view. */
const LineCursor = ({ layout, selection }) => {
  const x = layout.xScale(selection);
  if (x < layout.left - 1 || x > layout.right + 1) return null;
  const points = layout.lines.flatMap((line) => {
    const value = line.isMuted ? null : findValueAt(line, selection);
    return value === null ? [] : { y: layout.yScale(value), color: line.color };
  });
  return <Crosshair layout={layout} x={x} points={points} />;
};

export default LineCursor;
