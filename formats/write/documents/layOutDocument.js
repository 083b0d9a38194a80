import { sum } from 'd3-array';

import { PAGE_MARGIN, PAPER_SIZES, TABLE_METRICS } from './documentStyle';
import { groupColumns, measureColumns, sumMinWidths } from './layOutTable';

// A document is `{ title, blocks, paper, isLandscape }`. `paper` is 'a4' or 'letter', and without
// `isLandscape` the widest table decides. A block is one of:
//   { type: 'heading', text, level }        level 1 is the document's title
//   { type: 'paragraph', text, isCaption }
//   { type: 'table', columns: [{ name, type }], rows: string[][], firstRowNumber }
//   { type: 'image', bytes, width, height, description }        a JPEG with its size in pixels

// Leaves room for the footer, and for a title or a heading above the image.
const RESERVED_IMAGE_PAGE_HEIGHT = 60;
const PROGRESS_STEP_ROW_COUNT = 100;

function fitImage(image, page) {
  const maxHeight = page.height - 2 * PAGE_MARGIN - RESERVED_IMAGE_PAGE_HEIGHT;
  const scale = Math.min(page.contentWidth / image.width, maxHeight / image.height);
  return { ...image, width: Math.floor(image.width * scale), height: Math.floor(image.height * scale) };
}

/**
 * Returns `{ title, page, blocks }` in points. Each table becomes one block per group of columns
 * that fits the page, and each image is scaled to fit.
 */
export function layOutDocument({ title, blocks, paper = 'a4', isLandscape: requestsLandscape }) {
  const tables = blocks.filter(({ type }) => type === 'table');
  const columnsByTable = new Map(tables.map((table) => [table, measureColumns(table, TABLE_METRICS)]));
  const size = PAPER_SIZES[paper];
  const isLandscape =
    requestsLandscape ??
    [...columnsByTable.values()].some((columns) => sumMinWidths(columns) > size.width - 2 * PAGE_MARGIN);
  const [width, height] = isLandscape ? [size.height, size.width] : [size.width, size.height];
  const page = { width, height, isLandscape, contentWidth: width - 2 * PAGE_MARGIN };

  function layOutBlock(block) {
    if (block.type === 'image') return fitImage(block, page);
    if (block.type !== 'table') return block;
    const widths = { minWidth: page.contentWidth, maxWidth: page.contentWidth };
    return groupColumns(block, columnsByTable.get(block), TABLE_METRICS, widths).flatMap((group) => [
      ...(group.label ? [{ type: 'heading', level: 2, text: group.label }] : []),
      { type: 'table', ...group },
    ]);
  }

  return { title, page, blocks: blocks.flatMap(layOutBlock) };
}

/** Returns `readCells(table, rowIndex)`, which also reports the share of the layout's rows read so far. */
export function createCellReader({ blocks }, onProgress) {
  const rowCount = sum(blocks, (block) => block.rowCount);
  let readRowCount = 0;
  return function readCells(table, rowIndex) {
    readRowCount += 1;
    if (readRowCount % PROGRESS_STEP_ROW_COUNT === 0) onProgress?.(readRowCount / rowCount);
    return table.getCells(rowIndex);
  };
}
