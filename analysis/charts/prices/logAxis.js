import { range } from 'd3-array';

import { buildValueAxis } from '../axes';
import { formatValue } from '../valueFormat';

const MAX_TICK_COUNT = 6;
// Within this ratio of maximum to minimum, evenly spaced values still read well on a log scale.
const MAX_LINEAR_RATIO = 4;

const toPowerOfTen = (mantissa, exponent) => Number(`${mantissa}e${exponent}`);

function listEnclosingValues(candidates, min, max) {
  const firstIndex = candidates.filter((value) => value <= min).length - 1;
  return candidates.slice(firstIndex, candidates.findIndex((value) => value >= max) + 1);
}

// From 1, 2, 5, 10 to every nth power of ten, the first sequence that needs few enough ticks.
function listLogTicks(min, max) {
  const minExponent = Math.floor(Math.log10(min)) - 1;
  const maxExponent = Math.ceil(Math.log10(max)) + 1;
  for (const mantissas of [[1, 2, 5], [1, 3], [1]]) {
    const candidates = range(minExponent, maxExponent + 1).flatMap((exponent) =>
      mantissas.map((mantissa) => toPowerOfTen(mantissa, exponent)),
    );
    const values = listEnclosingValues(candidates, min, max);
    if (values.length <= MAX_TICK_COUNT) return values;
  }
  const step = Math.ceil((maxExponent - minExponent - 2) / (MAX_TICK_COUNT - 1));
  const candidates = range(minExponent + 1 - step, maxExponent + step, step).map((exponent) =>
    toPowerOfTen(1, exponent),
  );
  return listEnclosingValues(candidates, min, max);
}

/** Returns a y axis for a logarithmic scale that encloses `min` and `max`, which are above zero. */
export function buildLogAxis(min, max, valueFormat) {
  const linearAxis = buildValueAxis(min, max, valueFormat);
  if (max / min <= MAX_LINEAR_RATIO && linearAxis.domain[0] > 0) return linearAxis;
  const values = listLogTicks(min, max);
  // A word as the unit belongs in the subtitle, as on a linear axis.
  const tickFormat = { ...valueFormat, suffix: valueFormat.suffix.startsWith(' ') ? '' : valueFormat.suffix };
  return {
    domain: [values[0], values[values.length - 1]],
    ticks: values.map((value) => ({ value, label: formatValue(value, tickFormat, 'compact') })),
  };
}
