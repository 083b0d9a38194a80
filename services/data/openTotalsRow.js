import { Adder } from 'd3-array';

import { equalsSum } from '../../analysis/detection/createTotalsDetector';
import { createValueParser, formatCell } from '../../analysis/values';
import { sumColumns } from '../../database/profileRepository';
import { clampNumber } from '../../utils/clampNumber';
import { getExcludedRowIndex } from '../createViewService';
import { readRowCells } from './readRecords';

// Digits beyond these, counted from the largest addend, are binary rounding error.
const SIGNIFICANT_DIGIT_COUNT = 15;

function createColumnTotal(column, initialSum) {
  const parseValue = createValueParser(column);
  const adder = new Adder().add(initialSum);
  let magnitude = Math.abs(initialSum);

  function addCell(cell, sign) {
    const value = parseValue(cell) ?? 0;
    adder.add(sign * value);
    magnitude = Math.max(magnitude, Math.abs(value), Math.abs(adder.valueOf()));
  }

  function getCell(initialCell) {
    if (adder.valueOf() === initialSum) return initialCell;
    const decimalCount = clampNumber(SIGNIFICANT_DIGIT_COUNT - Math.ceil(Math.log10(magnitude)), 0, 100);
    return formatCell(Number(adder.valueOf().toFixed(decimalCount)), column);
  }

  return { addCell, getCell };
}

/**
 * Follows a change to the rows of `dataset` for its totals row. Returns null without one, or if the
 * user counts it as data, and otherwise `{ index, addRow(cells), removeRow(cells), getCells() }`. Only
 * a cell that equals the sum of its column follows, so an average or a label stays as it is.
 */
export async function openTotalsRow(executor, dataset) {
  const index = getExcludedRowIndex(dataset);
  if (index === null) return null;
  const initialCells = await readRowCells(executor, dataset.id, index);
  const getWrittenTotal = (column) => createValueParser(column)(initialCells[column.index]);
  const columns = dataset.columns.filter(
    (column) => column.type === 'number' && getWrittenTotal(column) !== null,
  );
  const sums = await sumColumns(executor, dataset, { excludedRowIndex: index }, columns);
  const totalsByIndex = new Map(
    columns.flatMap((column, position) =>
      equalsSum(getWrittenTotal(column), sums[position])
        ? [[column.index, createColumnTotal(column, sums[position])]]
        : [],
    ),
  );
  const addCells = (cells, sign) =>
    totalsByIndex.forEach((total, columnIndex) => total.addCell(cells[columnIndex], sign));

  return {
    index,
    addRow: (cells) => addCells(cells, 1),
    removeRow: (cells) => addCells(cells, -1),
    getCells: () =>
      initialCells.map((cell, columnIndex) => totalsByIndex.get(columnIndex)?.getCell(cell) ?? cell),
  };
}
