import { BOLD_WIDTH_FACTOR, wrapText } from './wrapText';

const countLines = (wrappedCells) => wrappedCells.reduce((count, lines) => Math.max(count, lines.length), 1);

/**
 * Yields one `{ columns, header, rows, height, start, end }` for each page that `group` takes. The header and
 * each row hold one array of lines per column. The first page has `firstHeight` points left and has
 * no rows if none fits. A row that is higher than a page continues on the next. `start` and `end`
 * are the positions of the page's rows in the group.
 */
export function* paginateTable(
  group,
  metrics,
  { pageHeight, firstHeight = pageHeight, maxRowCount = Infinity },
) {
  const { columns } = group;
  const { fontSize, lineHeight, paddingX, paddingY } = metrics;
  const maxWidths = columns.map(({ width }) => (width - 2 * paddingX) / fontSize);
  const measureRow = (row) => countLines(row) * lineHeight + 2 * paddingY;
  const header = columns.map(({ name }, index) => wrapText(name, maxWidths[index] / BOLD_WIDTH_FACTOR));
  const headerHeight = measureRow(header);
  const createPage = (start) => ({ columns, header, rows: [], height: headerHeight, start, end: start });

  let page = createPage(0);
  let maxHeight = firstHeight;

  function addRow(row) {
    page.rows.push(row);
    page.end += 1;
    page.height += measureRow(row);
  }

  for (let rowIndex = 0; rowIndex < group.rowCount; rowIndex += 1) {
    let row = group.getCells(rowIndex).map((cell, index) => wrapText(cell, maxWidths[index]));
    while (page.rows.length >= maxRowCount || page.height + measureRow(row) > maxHeight) {
      const isBlankPage = page.rows.length === 0 && maxHeight === pageHeight;
      const freeLineCount = Math.floor((maxHeight - page.height - 2 * paddingY) / lineHeight);
      // Under a header that fills the page, the row overflows instead of waiting for room.
      if (isBlankPage && freeLineCount < 1) break;
      if (
        headerHeight + measureRow(row) > pageHeight &&
        freeLineCount > 0 &&
        page.rows.length < maxRowCount
      ) {
        addRow(row.map((lines) => lines.slice(0, freeLineCount)));
        row = row.map((lines) => lines.slice(freeLineCount));
      }
      yield page;
      page = createPage(rowIndex);
      maxHeight = pageHeight;
    }
    addRow(row);
  }
  yield page;
}
