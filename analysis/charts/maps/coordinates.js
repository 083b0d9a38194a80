import { yieldIfDue } from '../../../utils/yieldIfDue';
import { describeSkippedRows } from '../notices';
import { projectLatitude, projectLongitude } from './mercator';

const BATCH_SIZE = 5000;

export const COORDINATE_ROLES = [
  { key: 'latColumnId', label: 'Latitude', accepts: ['lat', 'number'] },
  { key: 'lonColumnId', label: 'Longitude', accepts: ['lon', 'number'] },
];

export const COORDINATE_TABLE_COLUMNS = [
  { name: 'Latitude', type: 'number' },
  { name: 'Longitude', type: 'number' },
];

export const NO_COORDINATES_MESSAGE =
  'No row has a latitude from −90 to 90 and a longitude from −180 to 180. Check the two columns.';

/** Returns the profiled `[latitudeColumn, longitudeColumn]`; either may be undefined. */
export function findCoordinateColumns({ columns }) {
  return ['lat', 'lon'].map((type) => columns.find((column) => column.type === type));
}

export function mapCoordinateColumns(profile) {
  const [latitudeColumn, longitudeColumn] = findCoordinateColumns(profile);
  return { latColumnId: latitudeColumn?.id, lonColumnId: longitudeColumn?.id };
}

/** Calls `processRange(startIndex, endIndex)` over `count` items, and yields between batches. */
export async function processInBatches(count, signal, processRange) {
  for (let startIndex = 0; startIndex < count; startIndex += BATCH_SIZE) {
    processRange(startIndex, Math.min(count, startIndex + BATCH_SIZE));
    await yieldIfDue(signal);
  }
}

/** Returns the `positions` in `fields` of the rows with valid coordinates, and `notices` about the others. */
export async function findLocatedRows(fields, signal) {
  const latitudes = fields.latColumnId.values;
  const longitudes = fields.lonColumnId.values;
  const positions = [];
  await processInBatches(latitudes.length, signal, (startIndex, endIndex) => {
    for (let position = startIndex; position < endIndex; position += 1) {
      const latitude = latitudes[position];
      const longitude = longitudes[position];
      if (latitude === null || longitude === null) continue;
      if (latitude >= -90 && latitude <= 90 && longitude >= -180 && longitude <= 180)
        positions.push(position);
    }
  });
  const skippedCount = latitudes.length - positions.length;
  return {
    positions,
    notices: describeSkippedRows(skippedCount, 'with missing or out-of-range coordinates'),
  };
}

/** Returns the world coordinates `{ xs, ys }` of the rows at `positions`. */
export async function projectRows(fields, positions, signal) {
  const latitudes = fields.latColumnId.values;
  const longitudes = fields.lonColumnId.values;
  const xs = [];
  const ys = [];
  await processInBatches(positions.length, signal, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      xs.push(projectLongitude(longitudes[positions[index]]));
      ys.push(projectLatitude(latitudes[positions[index]]));
    }
  });
  return { xs, ys };
}

export function getCoordinate(fields, position) {
  return { latitude: fields.latColumnId.values[position], longitude: fields.lonColumnId.values[position] };
}

/** Returns the trimmed cell of an optional text field, or ''. */
export function getCellText(field, position) {
  return field?.values[position]?.trim() ?? '';
}

function formatDegrees(degrees, decimalCount, positiveSuffix, negativeSuffix) {
  const text = Math.abs(degrees).toFixed(decimalCount);
  if (Number(text) % 180 === 0) return `${text}°`;
  return `${text}°${degrees > 0 ? positiveSuffix : negativeSuffix}`;
}

export const formatLatitude = (latitude, decimalCount) => formatDegrees(latitude, decimalCount, 'N', 'S');
export const formatLongitude = (longitude, decimalCount) => formatDegrees(longitude, decimalCount, 'E', 'W');

/** Gives "40.7817°N, 73.9609°W". */
export function formatCoordinate({ latitude, longitude }) {
  return `${formatLatitude(latitude, 4)}, ${formatLongitude(longitude, 4)}`;
}
