import { groupColumns, measureColumns } from '../../formats/write/documents/layOutTable';
import { paginateTable } from '../../formats/write/documents/paginateTable';
import { AppError } from '../../utils/AppError';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import { yieldIfDue } from '../../utils/yieldIfDue';

export const MAX_PART_COUNT = 100;
// A printer or a word processor holds a whole document in memory.
const MAX_PART_CELL_COUNTS = { pdf: 50_000, doc: 200_000, docx: 200_000 };
const MAX_IMAGE_ROW_COUNT = 50;
const MAX_IMAGE_COLUMN_COUNT = 12;

// In points. With its title and margins a page stays within 1,365, which is 4,096 pixels at 3x.
const IMAGE_WIDTHS = { minWidth: 520, maxWidth: 1_300 };
const MAX_IMAGE_TABLE_HEIGHT = 1_180;
export const IMAGE_TABLE_METRICS = { fontSize: 12, lineHeight: 16, paddingX: 10, paddingY: 3 };
// The app's typeface is wider than those that `wrapText` assumes, most of all in its digits.
const IMAGE_LAYOUT_METRICS = { ...IMAGE_TABLE_METRICS, fontSize: IMAGE_TABLE_METRICS.fontSize * 1.16 };

function checkPartCount(format, partCount) {
  if (partCount <= MAX_PART_COUNT) return;
  throw new AppError(
    'TOO_MANY_TABLE_PARTS',
    `partCount ${partCount} exceeds MAX_PART_COUNT ${MAX_PART_COUNT}`,
    {
      format,
      limit: MAX_PART_COUNT,
    },
  );
}

/** Returns the line below the title of the rows of `table` from position `start` up to `end`. */
export function describeRows(table, start, end) {
  const { firstRowNumber, totalRowCount, filterText, sortText } = table;
  const [first, last] = [firstRowNumber + start, firstRowNumber + end - 1].map(formatInteger);
  const range = first === last ? `Row ${first}` : `Rows ${first}–${last}`;
  const rowsText =
    end - start === totalRowCount
      ? formatCount(totalRowCount, 'row')
      : `${range} of ${formatInteger(totalRowCount)}`;
  return [rowsText, filterText, sortText].filter(Boolean).join(' · ');
}

/** Returns the `{ start, end }` positions of the rows of each PDF, DOC or DOCX part. */
export function listDocumentParts(format, { columns, rowCount }) {
  const partRowCount = Math.floor(MAX_PART_CELL_COUNTS[format] / columns.length);
  const partCount = Math.max(1, Math.ceil(rowCount / partRowCount));
  checkPartCount(format, partCount);
  return Array.from({ length: partCount }, (_, index) => ({
    start: index * partRowCount,
    end: Math.min(rowCount, (index + 1) * partRowCount),
  }));
}

/** Resolves to one `{ title, caption, columns, header, rows }` per JPG part, with wrapped cells. */
export async function listImagePages(table, { signal } = {}) {
  const { name, columns, rowCount, firstRowNumber } = table;
  checkPartCount(
    'jpg',
    Math.ceil(rowCount / MAX_IMAGE_ROW_COUNT) * Math.ceil(columns.length / MAX_IMAGE_COLUMN_COUNT),
  );
  const block = { columns, firstRowNumber, rows: await table.readRows({ signal }) };
  const groups = groupColumns(block, measureColumns(block, IMAGE_LAYOUT_METRICS), IMAGE_LAYOUT_METRICS, {
    ...IMAGE_WIDTHS,
    maxColumnCount: MAX_IMAGE_COLUMN_COUNT,
  });
  const limits = { pageHeight: MAX_IMAGE_TABLE_HEIGHT, maxRowCount: MAX_IMAGE_ROW_COUNT };
  const pages = [];
  for (const group of groups) {
    for (const slice of paginateTable(group, IMAGE_LAYOUT_METRICS, limits)) {
      const caption = [group.label, describeRows(table, slice.start, slice.end)].filter(Boolean).join(' · ');
      pages.push({ ...slice, title: name, caption });
      checkPartCount('jpg', pages.length);
      await yieldIfDue(signal);
    }
  }
  return pages;
}
