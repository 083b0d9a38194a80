import { bisectLeft } from 'd3-array';

import { describeKeyColumn } from './dimension';

function mergeAscending(firstValues, secondValues) {
  const merged = [];
  let secondIndex = 0;
  for (let firstIndex = 0; firstIndex < firstValues.length; firstIndex += 1) {
    const value = firstValues[firstIndex];
    while (secondValues[secondIndex] < value) merged.push(secondValues[secondIndex++]);
    if (secondValues[secondIndex] === value) secondIndex += 1;
    merged.push(value);
  }
  return merged.concat(secondValues.slice(secondIndex));
}

/** Returns one row for each x of `series`, and one column for each series. */
export function buildSeriesTable(series, { column, getCell }) {
  const xValues = [...new Set(series.map((item) => item.xValues))].reduce(mergeAscending);
  // The nth row with a repeated x takes the nth value that a series has at that x.
  function getValue(item, index) {
    const itemIndex = bisectLeft(item.xValues, xValues[index]) + index - bisectLeft(xValues, xValues[index]);
    return item.xValues[itemIndex] === xValues[index] ? item.yValues[itemIndex] : null;
  }
  return {
    columns: [column, ...series.map(({ name, valueFormat }) => ({ name, type: 'number', valueFormat }))],
    rowCount: xValues.length,
    getRow: (index) => [getCell(xValues[index]), ...series.map((item) => getValue(item, index))],
  };
}

export function buildLineTable({ series, dimension }) {
  return buildSeriesTable(series, describeKeyColumn(dimension));
}
