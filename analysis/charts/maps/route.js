import { bisectLeft, mean, pairs, range, tickStep } from 'd3-array';

import { formatCount, formatNumber } from '../../../utils/formatNumber';
import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import {
  COORDINATE_ROLES,
  COORDINATE_TABLE_COLUMNS,
  findCoordinateColumns,
  findLocatedRows,
  formatCoordinate,
  getCoordinate,
  mapCoordinateColumns,
  NO_COORDINATES_MESSAGE,
  processInBatches,
  projectRows,
} from './coordinates';
import { chooseDistanceUnit, formatDistance, measureDistance } from './distance';
import { buildLine, measureLineBounds } from './routeLine';

const DISTANCE_MARK_COUNT = 5;
// A mark needs a row this close to its distance, as a fraction of the distance between marks.
const DISTANCE_MARK_TOLERANCE = 0.05;
const MAX_TRACK_STEP_TO_SPREAD_RATIO = 0.5;
const MIN_TRACK_DISTINCT_RATIO = 0.3;

/** Whether each row lies near the one before it, compared with the spread of all rows. */
export function isTrack(profile) {
  const columns = findCoordinateColumns(profile);
  if (
    !columns.some((column) => column?.distinctCount > column?.sampleValues.length * MIN_TRACK_DISTINCT_RATIO)
  )
    return false;
  let step = 0;
  let spread = 0;
  for (const { sampleValues } of columns.filter(Boolean)) {
    const center = mean(sampleValues);
    step += mean(pairs(sampleValues), ([previous, value]) => Math.abs(value - previous));
    spread += mean(sampleValues, (value) => Math.abs(value - center));
  }
  return step < spread * MAX_TRACK_STEP_TO_SPREAD_RATIO;
}

function suggestChart(profile) {
  if (isTrack(profile)) return { score: 90 };
  return profile.textColumns.length === 0 ? { score: 65 } : null;
}

/** Returns the metres from the start to each of the rows at `positions`. */
async function accumulateDistances(fields, positions, signal) {
  const latitudes = fields.latColumnId.values;
  const longitudes = fields.lonColumnId.values;
  const distances = [];
  let total = 0;
  let from = positions[0];
  await processInBatches(positions.length, signal, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const to = positions[index];
      total += measureDistance(latitudes[from], longitudes[from], latitudes[to], longitudes[to]);
      distances.push(total);
      from = to;
    }
  });
  return distances;
}

// Marks at round distances show the direction of travel, which the ends of a loop do not.
function listDistanceMarks(distances, unitSystem) {
  const total = distances[distances.length - 1];
  if (total < DISTANCE_MARK_COUNT) return [];
  const unit = chooseDistanceUnit(total, unitSystem);
  const step = tickStep(0, total / unit.meters, DISTANCE_MARK_COUNT);
  return range(step, total / unit.meters, step).flatMap((value) => {
    const lineIndex = bisectLeft(distances, value * unit.meters);
    const isNearRow = distances[lineIndex] / unit.meters - value <= step * DISTANCE_MARK_TOLERANCE;
    return isNearRow ? { kind: 'distance', title: `${formatNumber(value)} ${unit.symbol}`, lineIndex } : [];
  });
}

async function buildChartModel({ config, fields, rowIndexes, datasetName, signal }) {
  const { unitSystem } = config;
  const title = datasetName;
  const { positions, notices } = await findLocatedRows(fields, signal);
  if (positions.length === 0) return { title, notices, emptyMessage: NO_COORDINATES_MESSAGE };

  const line = await buildLine(await projectRows(fields, positions, signal), signal);
  const distances = await accumulateDistances(fields, positions, signal);
  const lastIndex = positions.length - 1;
  const distanceText = formatDistance(distances[lastIndex], unitSystem);
  const pointCountText = formatCount(positions.length, 'point');
  const marks = [
    { kind: 'start', title: 'Start', lineIndex: 0 },
    { kind: 'finish', title: 'Finish', lineIndex: lastIndex },
    ...listDistanceMarks(distances, unitSystem),
  ];
  const getLineCoordinate = (lineIndex) => getCoordinate(fields, positions[lineIndex]);
  const [startText, finishText] = [0, lastIndex].map(getLineCoordinate).map(formatCoordinate);

  function getPoint(index) {
    const { kind, title: markTitle, lineIndex } = marks[index];
    const coordinate = getLineCoordinate(lineIndex);
    const rowIndex = rowIndexes[positions[lineIndex]];
    const readout = { title: formatCoordinate(coordinate), value: markTitle };
    return { kind, title: markTitle, readout, coordinate, rowIndex };
  }

  return {
    title,
    subtitle: `Route of ${pointCountText}`,
    summary: `A route of ${distanceText} through ${pointCountText}, from ${startText} to ${finishText}.`,
    notices,
    isSampled: positions.length > MAX_CHART_POINT_COUNT,
    readout: { title: 'Total distance', value: distanceText },
    bounds: measureLineBounds(line),
    points: {
      xs: marks.map(({ lineIndex }) => line.xs[lineIndex]),
      ys: marks.map(({ lineIndex }) => line.ys[lineIndex]),
    },
    getPoint,
    line,
    getLineCoordinate,
    distances,
    unitSystem,
  };
}

function buildTable({ distances, getLineCoordinate, unitSystem }) {
  const unit = chooseDistanceUnit(distances[distances.length - 1], unitSystem);
  return {
    columns: [...COORDINATE_TABLE_COLUMNS, { name: `Distance (${unit.symbol})`, type: 'number' }],
    rowCount: distances.length,
    getRow(index) {
      const { latitude, longitude } = getLineCoordinate(index);
      return [latitude, longitude, Number((distances[index] / unit.meters).toFixed(3))];
    },
  };
}

export const routeChart = {
  type: 'route',
  label: 'Map route',
  description: 'A path in row order',
  icon: 'navigate-outline',
  roles: COORDINATE_ROLES,
  options: [
    {
      key: 'unitSystem',
      label: 'Distance in',
      defaultValue: 'metric',
      choices: [
        { value: 'metric', label: 'Kilometres' },
        { value: 'imperial', label: 'Miles' },
      ],
    },
  ],
  hasUnit: false,
  needsRowIndexes: true,
  mapColumns: mapCoordinateColumns,
  suggestChart,
  buildChartModel,
  buildTable,
};
