import { createColumnNames } from './detection/columnNames';
import { createStoredValueParser, createValueParser, formatCell, isEmptyCell } from './values';

// A CSV export puts an apostrophe before text that would run as a formula.
const FORMULA_GUARD_PATTERN = /^'\s*(?=[=+\-@])/;

const normalizeName = (name) => name.trim().toLowerCase();

/** Returns `column` named `name`, remembering the name that its file has for it. */
export function applyColumnName(column, name) {
  return { ...column, name, format: { headerName: column.name, ...column.format } };
}

// An exact name is matched before one that differs in case.
function pairByName(columns, fileColumns, getName) {
  const sourcesById = new Map();
  const pairedSources = new Set();
  for (const normalize of [(name) => name, normalizeName]) {
    for (const column of columns.filter(({ id }) => !sourcesById.has(id))) {
      const name = normalize(getName(column));
      const source = fileColumns.find((other) => !pairedSources.has(other) && normalize(other.name) === name);
      if (!source) continue;
      sourcesById.set(column.id, source);
      pairedSources.add(source);
    }
  }
  return sourcesById;
}

/**
 * Returns a Map from the ids of `columns` to their namesakes among `fileColumns`. A renamed column has
 * its old name in a file from the same source, and its new name in a file that the app exported.
 */
function pairColumns(columns, fileColumns) {
  const byHeaderName = pairByName(columns, fileColumns, ({ name, format }) => format.headerName ?? name);
  const byName = pairByName(columns, fileColumns, ({ name }) => name);
  return byName.size > byHeaderName.size ? byName : byHeaderName;
}

const getNumericDateOrder = ({ format }) =>
  format.dateSeparator && !format.hasMonthNames ? format.dateOrder : undefined;

function hasOtherFormat(column, source, rows) {
  const [parseValue, parseFileValue] = [column, source].map(createValueParser);
  return rows.some(
    (cells) => parseValue(cells[source.index]) === null && parseFileValue(cells[source.index]) !== null,
  );
}

/**
 * Returns the import's `columnOverrides` that give the columns of a file's `preview` the types of the
 * dataset's `columns`. One that fits several formats takes the dataset's, unless another column
 * shows that the file was saved with other regional settings.
 */
export function createColumnOverrides(columns, preview) {
  const sourcesById = pairColumns(columns, preview.columns);
  const pairs = columns
    .filter(({ id }) => sourcesById.has(id))
    .map((column) => [column, sourcesById.get(column.id)]);
  const changedTypes = new Set(
    pairs
      .filter(
        ([column, source]) => column.type === source.type && hasOtherFormat(column, source, preview.rows),
      )
      .map(([{ type }]) => type),
  );
  const overrides = pairs.map(([column, source]) => {
    const { type, format } = column;
    const expectedFormat = {
      decimalSeparator: format.decimalSeparator,
      dateOrder: getNumericDateOrder(column),
    };
    return [
      preview.firstColumnIndex + source.index,
      changedTypes.has(type) ? { type } : { type, expectedFormat },
    ];
  });
  return Object.fromEntries(overrides);
}

/**
 * Pairs a dataset's `columns` with the `fileColumns` of a newer file, by name. Returns `{ columns,
 * sources, newColumns, missingColumns }`: the dataset's columns followed by the new ones, and for
 * each of them the file's column or undefined.
 */
export function matchColumns(columns, fileColumns) {
  const sourcesById = pairColumns(columns, fileColumns);
  const pairedSources = new Set(sourcesById.values());
  const newSources = fileColumns.filter((fileColumn) => !pairedSources.has(fileColumn));
  const keptColumns = columns.map((column) =>
    sourcesById.get(column.id)?.format.hasOffsets
      ? { ...column, format: { ...column.format, hasOffsets: true } }
      : column,
  );
  // A column of the dataset may have been renamed to the name of a new one.
  const names = createColumnNames([...columns, ...newSources].map(({ name }) => name));
  const newColumns = newSources.map((source, offset) => {
    const index = columns.length + offset;
    return { ...(names[index] === source.name ? source : applyColumnName(source, names[index])), index };
  });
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

const toKeyText = (text) => (text[0] === "'" ? text.replace(FORMULA_GUARD_PATTERN, '') : text);

/**
 * Returns `describeRow(cells)`, which gives `{ key, mismatchCount }` over `columns`. Rows that have the
 * same values have the same `key`.
 */
export function createRowDescriber(columns) {
  const parsers = columns.map((column) =>
    column.type === 'text' ? () => null : createStoredValueParser(column),
  );
  return function describeRow(cells) {
    let mismatchCount = 0;
    const keyParts = columns.map((column, position) => {
      const cell = cells[column.index];
      const value = parsers[position](cell);
      if (value !== null) return value;
      if (column.type !== 'text' && !isEmptyCell(cell, column)) mismatchCount += 1;
      return toKeyText(cell.trim());
    });
    return { key: JSON.stringify(keyParts), mismatchCount };
  };
}

/** Returns the date columns of `match` whose file writes day and month in the other order. */
export function listReorderedDateColumns({ columns, sources }) {
  return columns.filter((column, index) => {
    const orders = [column, sources[index] ?? column].map(getNumericDateOrder);
    return orders.includes('dmy') && orders.includes('mdy');
  });
}
