import { createValueParser, formatCell } from './values';

const normalizeName = (name) => name.trim().toLowerCase();

/** Returns the column of `columns` that is named `name`, preferring the same case, or undefined. */
export function findNamesake(columns, name) {
  return (
    columns.find((column) => column.name === name) ??
    columns.find((column) => normalizeName(column.name) === normalizeName(name))
  );
}

/**
 * Pairs a dataset's `columns` with the `fileColumns` of a newer file, by name. Returns `{ columns,
 * sources, newColumns, missingColumns }`: the dataset's columns followed by the new ones, and for
 * each of them the file's column or undefined.
 */
export function matchColumns(columns, fileColumns) {
  const sourcesById = new Map();
  const newSources = [];
  const hasExactName = (fileColumn) => columns.some(({ name }) => name === fileColumn.name);
  for (const fileColumn of [
    ...fileColumns.filter(hasExactName),
    ...fileColumns.filter((column) => !hasExactName(column)),
  ]) {
    const column = findNamesake(
      columns.filter(({ id }) => !sourcesById.has(id)),
      fileColumn.name,
    );
    if (column) sourcesById.set(column.id, fileColumn);
    else newSources.push(fileColumn);
  }
  const keptColumns = columns.map((column) =>
    sourcesById.get(column.id)?.format.hasOffsets
      ? { ...column, format: { ...column.format, hasOffsets: true } }
      : column,
  );
  const newColumns = newSources.map((source, offset) => ({ ...source, index: columns.length + offset }));
  return {
    columns: [...keptColumns, ...newColumns],
    sources: [...columns.map(({ id }) => sourcesById.get(id)), ...newSources],
    newColumns,
    missingColumns: columns.filter(({ id }) => !sourcesById.has(id)),
  };
}

// A cell is rewritten only if the dataset's separator or date order would read it differently.
function createCellConverter(column, source) {
  if (!source) return () => '';
  const isSameFormat = ['decimalSeparator', 'dateOrder'].every(
    (key) => column.format[key] === source.format[key],
  );
  if (isSameFormat || column.type === 'text') return (cells) => cells[source.index];
  const parseFileValue = createValueParser(source);
  const parseValue = createValueParser(column);
  return (cells) => {
    const cell = cells[source.index];
    const value = parseFileValue(cell);
    return value === null || value === parseValue(cell) ? cell : formatCell(value, column);
  };
}

/** Returns `convertCells(fileCells)`, which gives a row of the file in the order and formats of `match.columns`. */
export function createRowConverter({ columns, sources }) {
  const converters = columns.map((column, index) => createCellConverter(column, sources[index]));
  return (fileCells) => converters.map((convertCell) => convertCell(fileCells));
}

/** Returns `getRowKey(cells)`, equal for rows that have the same values in every one of `columns`. */
export function createRowKeyReader(columns) {
  const readers = columns.map((column) => {
    const parseValue = column.type === 'text' ? () => null : createValueParser(column);
    return (cells) => parseValue(cells[column.index]) ?? cells[column.index].trim();
  });
  return (cells) => JSON.stringify(readers.map((readValue) => readValue(cells)));
}
