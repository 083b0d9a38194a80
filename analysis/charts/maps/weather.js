import { formatDate } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatNumber';
import { ALL_TYPES } from '../chartConfig';
import { findColumnByName } from '../datasetProfile';
import { describeSkippedRows } from '../notices';
import { formatValue, getValueFormat } from '../valueFormat';
import { getConditionIcon } from './conditionIcons';
import {
  COORDINATE_ROLES,
  COORDINATE_TABLE_COLUMNS,
  findLocatedRows,
  formatCoordinate,
  getCellText,
  getCoordinate,
  mapCoordinateColumns,
  NO_COORDINATES_MESSAGE,
  processInBatches,
  projectRows,
} from './coordinates';
import { measureWrappedBounds } from './mercator';

const TEMPERATURE_NAME_PATTERN = /(^|[^a-z])temp(erat|[^a-z]|[cf]?$)|°|celsius|fahrenheit|^t(avg|max|min)$/i;
const PLACE_NAME_PATTERNS = [/city|town|place|location|station|site|airport/i, /name/i];
const CONDITION_NAME_PATTERNS = [/condition/i, /weather|sky|summary|descr|forecast/i];
const UNITS_BY_NAME_PATTERN = [
  [/celsius|([^a-z]|temp|deg)c[)\]]?$/i, '°C'],
  [/fahrenheit|([^a-z]|temp|deg)f[)\]]?$/i, '°F'],
  [/kelvin|[^a-z]k[)\]]?$/i, 'K'],
];

const findTemperatureColumn = ({ valueColumns }) => findColumnByName(valueColumns, TEMPERATURE_NAME_PATTERN);

function mapColumns(profile) {
  const { textColumns, dateColumns, valueColumns } = profile;
  const conditionColumn = findColumnByName(textColumns, ...CONDITION_NAME_PATTERNS);
  const otherTextColumns = textColumns.filter((column) => column !== conditionColumn);
  return {
    ...mapCoordinateColumns(profile),
    yColumnIds: [(findTemperatureColumn(profile) ?? valueColumns[0])?.id].filter(Boolean),
    labelColumnId: findColumnByName(otherTextColumns, ...PLACE_NAME_PATTERNS)?.id,
    conditionColumnId: conditionColumn?.id,
    xColumnId: (dateColumns[0] ?? findColumnByName(otherTextColumns, /time(?!.?zone)/i))?.id,
  };
}

// A GPS track may log the temperature too, and is a route unless it also names places or conditions.
function suggestChart(profile, { labelColumnId, conditionColumnId }) {
  if (!findTemperatureColumn(profile)) return null;
  return { score: labelColumnId || conditionColumnId ? 94 : 88 };
}

// Text has no order in time, so its rows stay in file order.
function getSort({ config, columns }) {
  const timeColumn = columns.find(({ id }) => id === config.xColumnId);
  return timeColumn && timeColumn.type !== 'text' ? { columnId: timeColumn.id } : undefined;
}

/** The rows arrive in time order, with the undated ones last; those never replace a dated reading. */
async function findLatestReadings(fields, locatedPositions, signal) {
  const { xColumnId: time, labelColumnId: label, latColumnId: latitude, lonColumnId: longitude } = fields;
  const temperatures = fields.yColumnIds[0].values;
  const hasTime = (position) => (time?.values[position] ?? '') !== '';
  const positions = [];
  const placeIndexesByKey = new Map();
  let skippedCount = 0;
  await processInBatches(locatedPositions.length, signal, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const position = locatedPositions[index];
      if (temperatures[position] === null) {
        skippedCount += 1;
        continue;
      }
      const key =
        getCellText(label, position) || `${latitude.values[position]},${longitude.values[position]}`;
      const placeIndex = placeIndexesByKey.get(key);
      if (placeIndex === undefined) {
        placeIndexesByKey.set(key, positions.length);
        positions.push(position);
      } else if (hasTime(position) || !hasTime(positions[placeIndex])) {
        positions[placeIndex] = position;
      }
    }
  });
  const notices = describeSkippedRows(skippedCount, 'without a temperature');
  const hasRepeatedPlaces = positions.length + skippedCount < locatedPositions.length;
  if (hasRepeatedPlaces && time?.column.type === 'text')
    notices.push(`“${time.column.name}” holds no dates, so each place shows its last row.`);
  return { positions, notices };
}

function findExtremeIndexes(temperatures, positions) {
  let coldestIndex = 0;
  let warmestIndex = 0;
  for (let index = 1; index < positions.length; index += 1) {
    const temperature = temperatures[positions[index]];
    if (temperature < temperatures[positions[coldestIndex]]) coldestIndex = index;
    if (temperature > temperatures[positions[warmestIndex]]) warmestIndex = index;
  }
  return [coldestIndex, warmestIndex];
}

function formatTime(time, position) {
  if (time?.column.type !== 'date') return getCellText(time, position);
  return time.values[position] === null ? '' : formatDate(time.values[position]);
}

async function buildChartModel({ config, fields, rowIndexes, signal }) {
  const title = 'Latest weather';
  const [{ column, values: temperatures }] = fields.yColumnIds;
  const located = await findLocatedRows(fields, signal);
  const latest = await findLatestReadings(fields, located.positions, signal);
  const { positions } = latest;
  const notices = [...located.notices, ...latest.notices];
  if (located.positions.length === 0) return { title, notices, emptyMessage: NO_COORDINATES_MESSAGE };
  if (positions.length === 0)
    return { title, notices, emptyMessage: `No place has a value in “${column.name}”.` };

  const unit =
    config.unit || UNITS_BY_NAME_PATTERN.find(([pattern]) => pattern.test(column.name))?.[1] || '°';
  const valueFormat = getValueFormat(column, unit);
  const markerFormat = { ...valueFormat, suffix: unit.startsWith('°') ? '°' : '' };

  function getPoint(index) {
    const position = positions[index];
    const coordinate = getCoordinate(fields, position);
    const place = getCellText(fields.labelColumnId, position) || formatCoordinate(coordinate);
    const temperature = temperatures[position];
    const temperatureText = formatValue(temperature, valueFormat, 'rounded');
    const condition = getCellText(fields.conditionColumnId, position);
    const timeText = formatTime(fields.xColumnId, position);
    return {
      title: [place, temperatureText, condition].filter(Boolean).join(', '),
      readout: {
        title: place,
        value: temperatureText,
        items: [{ label: condition || formatCoordinate(coordinate), value: timeText }],
      },
      markerText: formatValue(
        Math.sign(temperature) * Math.round(Math.abs(temperature)),
        markerFormat,
        'compact',
      ),
      icon: getConditionIcon(condition),
      place,
      temperature,
      temperatureText,
      condition,
      timeText,
      coordinate,
      rowIndex: rowIndexes[position],
    };
  }

  const points = await projectRows(fields, positions, signal);
  const [coldest, warmest] = findExtremeIndexes(temperatures, positions).map(getPoint);
  const placeCountText = formatCount(positions.length, 'place');
  return {
    title,
    subtitle: `${column.name} by place`,
    summary: `The latest weather in ${placeCountText}, from ${coldest.temperatureText} in ${coldest.place} to ${warmest.temperatureText} in ${warmest.place}.`,
    notices,
    readout: {
      title: placeCountText,
      value: [...new Set([coldest.temperatureText, warmest.temperatureText])].join(' to '),
      items: [{ label: 'Tap a marker for its place and time', value: '' }],
    },
    bounds: measureWrappedBounds(points),
    points,
    getPoint,
    getTemperature: (index) => temperatures[positions[index]],
    coldest,
    warmest,
    valueFormat,
  };
}

export const weatherChart = {
  type: 'weather',
  label: 'Weather map',
  description: 'Latest reading per place',
  icon: 'partly-sunny-outline',
  roles: [
    ...COORDINATE_ROLES,
    { key: 'yColumnIds', label: 'Temperature', accepts: ['number'], maxCount: 1 },
    {
      key: 'labelColumnId',
      label: 'Place',
      accepts: ALL_TYPES,
      isOptional: true,
      noneLabel: 'By coordinates',
      readsText: true,
    },
    { key: 'conditionColumnId', label: 'Condition', accepts: ['text'], isOptional: true },
    {
      key: 'xColumnId',
      label: 'Time',
      accepts: ['date', 'number', 'text'],
      isOptional: true,
      readsText: (column) => column.type !== 'date',
    },
  ],
  options: [],
  needsRowIndexes: true,
  getSort,
  mapColumns,
  suggestChart,
  buildChartModel,
  buildTable: ({ points, getPoint, valueFormat }) => ({
    columns: [
      { name: 'Place', type: 'text' },
      { name: 'Temperature', type: 'number', valueFormat },
      { name: 'Condition', type: 'text' },
      { name: 'Time', type: 'text' },
      ...COORDINATE_TABLE_COLUMNS,
    ],
    rowCount: points.xs.length,
    getRow(index) {
      const { place, temperature, condition, timeText, coordinate } = getPoint(index);
      return [place, temperature, condition, timeText, coordinate.latitude, coordinate.longitude];
    },
  }),
};
