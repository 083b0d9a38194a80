import { findPriceColumns } from '../../analysis/prices/priceColumns';
import { createRequestedDateTest } from '../../analysis/prices/pricePoints';
import { createValueParser } from '../../analysis/values';
import { AppError } from '../../utils/AppError';
import { isCancellation } from '../../utils/cancellation';
import { mapInRanges } from '../../utils/forEachRange';
import { formatIsoDate } from '../../utils/formatDate';
import { readTable } from '../import/readTable';

// A reply can echo the address, so no error quotes it or keeps the importer's error as its cause.
const createReplyError = (problem) =>
  new AppError('PRICE_REPLY_INVALID', `price reply is invalid: ${problem}`, { problem });

async function readCsv(bytes, signal) {
  let table;
  try {
    table = await readTable(bytes, {}, { signal });
  } catch (error) {
    if (isCancellation(error)) throw error;
    if (error.code === 'EMPTY_FILE') throw createReplyError('empty');
    const kind = error.parameters?.kind;
    throw createReplyError(kind === 'html' || kind === 'json' ? kind : 'malformed');
  }
  if (table.sourceType !== 'csv') throw createReplyError('notCsv');
  return table;
}

function parseColumn(rows, column) {
  const parseValue = createValueParser(column);
  return mapInRanges(rows, (cells) => parseValue(cells[column.index]));
}

// Nobody can be asked whether 02/03 is in February or March, but the requested days often tell.
async function parseDates({ rows, questions }, column, request) {
  const question = questions.find(
    ({ key, columnNames }) => key === 'dateOrder' && columnNames.includes(column.name),
  );
  if (!question) return parseColumn(rows, column);
  const isRequested = createRequestedDateTest(request);
  const readings = [];
  for (const dateOrder of question.choices) {
    const dates = await parseColumn(rows, { ...column, format: { ...column.format, dateOrder } });
    if (dates.every((date) => date === null || isRequested(date))) readings.push(dates);
  }
  const equalsFirstReading = (dates) => dates.every((date, index) => date === readings[0][index]);
  if (readings.length === 0 || !readings.every(equalsFirstReading)) throw createReplyError('ambiguousDates');
  return readings[0];
}

/** Reads the CSV in `bytes` into the points of `request`, or throws `PRICE_REPLY_INVALID`. */
export async function readPriceReply(bytes, request, signal) {
  const table = await readCsv(bytes, signal);
  const { rows } = table;
  const { date, asset, ...priceColumns } = findPriceColumns(table.columns);
  if (!date || !priceColumns.price) {
    const isBareHeader = rows.length === 0 && table.columns.length > 1;
    if (isBareHeader) return [];
    throw createReplyError('noColumns');
  }
  if (asset && new Set(rows.map((cells) => cells[asset.index])).size > 1)
    throw createReplyError('severalAssets');

  const dates = await parseDates(table, date, request);
  const priceParsers = Object.entries(priceColumns).map(([key, column]) => ({
    key,
    columnIndex: column.index,
    parseValue: createValueParser(column),
  }));
  function toPoint(cells, rowIndex) {
    if (dates[rowIndex] === null) return null;
    const point = { date: formatIsoDate(dates[rowIndex]) };
    for (const { key, columnIndex, parseValue } of priceParsers) point[key] = parseValue(cells[columnIndex]);
    return point;
  }
  return (await mapInRanges(rows, toPoint, { signal })).filter(Boolean);
}
