import { greatest, mean } from 'd3-array';

import { formatCount } from '../../../utils/formatNumber';
import { ALL_TYPES } from '../chartConfig';
import { findColumnByName } from '../datasetProfile';
import {
  COORDINATE_ROLES,
  COORDINATE_TABLE_COLUMNS,
  findLocatedRows,
  formatCoordinate,
  getCellText,
  getCoordinate,
  mapCoordinateColumns,
  NO_COORDINATES_MESSAGE,
  projectRows,
} from './coordinates';
import { measureWrappedBounds } from './mercator';
import { isTrack } from './route';

const TITLE_NAME_PATTERNS = [/^(title|name|label)$/i, /title|name|label/i, /place|location|site|city|stop/i];
const NOTE_NAME_PATTERN = /note|descr|comment|remark|detail|message|memo|text/i;

// Without a telling name, the first text that varies is the title and the longest other one the note.
function mapColumns(profile) {
  const columns = profile.textColumns.filter(({ isIdentifier }) => !isIdentifier);
  const namedNoteColumn = findColumnByName(columns, NOTE_NAME_PATTERN);
  const otherColumns = columns.filter((column) => column !== namedNoteColumn);
  const varyingColumns = otherColumns.filter(({ distinctCount }) => distinctCount > 1);
  const titleColumn = findColumnByName(otherColumns, ...TITLE_NAME_PATTERNS) ?? varyingColumns[0];
  const noteColumn =
    namedNoteColumn ??
    greatest(
      varyingColumns.filter((column) => column !== titleColumn),
      ({ sampleValues }) => mean(sampleValues, (text) => text.length),
    );
  return { ...mapCoordinateColumns(profile), labelColumnId: titleColumn?.id, noteColumnId: noteColumn?.id };
}

function suggestChart(profile, { labelColumnId, noteColumnId }) {
  if (isTrack(profile)) return noteColumnId ? { score: 60 } : null;
  return { score: labelColumnId || noteColumnId ? 90 : 70 };
}

async function buildChartModel({ config, fields, rowIndexes, datasetName, signal }) {
  const title = datasetName;
  const { positions, notices } = await findLocatedRows(fields, signal);
  if (positions.length === 0) return { title, notices, emptyMessage: NO_COORDINATES_MESSAGE };

  const points = await projectRows(fields, positions, signal);
  const noteCountText = formatCount(positions.length, 'note');

  function getPoint(index) {
    const position = positions[index];
    const coordinate = getCoordinate(fields, position);
    const label = getCellText(fields.labelColumnId, position);
    const text = getCellText(fields.noteColumnId, position);
    const noteTitle = label || `Note ${index + 1}`;
    return {
      title: noteTitle,
      readout: { title: formatCoordinate(coordinate), value: noteTitle },
      label,
      text,
      coordinate,
      rowIndex: rowIndexes[position],
    };
  }

  return {
    title,
    subtitle: 'Notes, numbered in row order',
    summary: `A map of ${noteCountText} from ${datasetName}.`,
    notices,
    readout: { title: 'Tap a pin to read its note', value: noteCountText },
    bounds: measureWrappedBounds(points),
    points,
    getPoint,
    listsNotesInExport: config.listsNotesInExport,
  };
}

export const noteChart = {
  type: 'note',
  label: 'Map note',
  description: 'Pins with their text',
  icon: 'location-outline',
  roles: [
    ...COORDINATE_ROLES,
    { key: 'labelColumnId', label: 'Note title', accepts: ALL_TYPES, isOptional: true, readsText: true },
    { key: 'noteColumnId', label: 'Note text', accepts: ALL_TYPES, isOptional: true, readsText: true },
  ],
  options: [{ key: 'listsNotesInExport', label: 'List the notes in exports', defaultValue: true }],
  hasUnit: false,
  needsRowIndexes: true,
  mapColumns,
  suggestChart,
  buildChartModel,
  buildTable: ({ points, getPoint }) => ({
    columns: [
      { name: 'Pin', type: 'number' },
      { name: 'Title', type: 'text' },
      { name: 'Note', type: 'text' },
      ...COORDINATE_TABLE_COLUMNS,
    ],
    rowCount: points.xs.length,
    getRow(index) {
      const { label, text, coordinate } = getPoint(index);
      return [index + 1, label, text, coordinate.latitude, coordinate.longitude];
    },
  }),
};
