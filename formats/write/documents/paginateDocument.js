import { yieldIfDue } from '../../../utils/yieldIfDue';
import { BLOCK_GAP, getTextStyleName, PAGE_MARGIN, TABLE_METRICS, TEXT_STYLES } from './documentStyle';
import { paginateTable } from './paginateTable';
import { BOLD_WIDTH_FACTOR, wrapText } from './wrapText';

// The footer, and slack for the printer's rounding.
const RESERVED_PAGE_HEIGHT = 16;
// A heading moves to the next page unless this much of the next block fits below it.
const MIN_HEIGHT_BELOW_HEADING = 72;

/**
 * Distributes the blocks of a laid-out document over pages, because iOS neither repeats table
 * headers nor numbers pages. Resolves to one array of items per page.
 */
export async function paginateDocument({ page, blocks }, signal) {
  const pageHeight = page.height - 2 * PAGE_MARGIN - RESERVED_PAGE_HEIGHT;
  const pages = [[]];
  let freeHeight = pageHeight;

  function startPage() {
    if (freeHeight === pageHeight) return;
    pages.push([]);
    freeHeight = pageHeight;
  }

  function addItem(item, height) {
    pages[pages.length - 1].push(item);
    freeHeight -= height;
  }

  function addText(block, nextBlock) {
    const styleName = getTextStyleName(block);
    const { fontSize, lineHeight, spaceBefore, spaceAfter, isBold } = TEXT_STYLES[styleName];
    const lines = wrapText(block.text, page.contentWidth / fontSize / (isBold ? BOLD_WIDTH_FACTOR : 1));
    const heightBelow = nextBlock?.type === 'image' ? nextBlock.height : MIN_HEIGHT_BELOW_HEADING;
    const keptHeight = block.type === 'heading' ? spaceAfter + heightBelow : 0;
    if (spaceBefore + lines.length * lineHeight + keptHeight > freeHeight) startPage();
    const pageLineCount = Math.floor((pageHeight - spaceBefore) / lineHeight);
    for (let offset = 0; offset < lines.length; offset += pageLineCount) {
      if (offset > 0) startPage();
      const pageLines = lines.slice(offset, offset + pageLineCount);
      addItem(
        { type: 'text', styleName, lines: pageLines },
        spaceBefore + pageLines.length * lineHeight + spaceAfter,
      );
    }
  }

  function addImage(image) {
    if (image.height > freeHeight) startPage();
    addItem(image, image.height + BLOCK_GAP);
  }

  async function addTable(group) {
    let isFirstSlice = true;
    for (const slice of paginateTable(group, TABLE_METRICS, { pageHeight, firstHeight: freeHeight })) {
      if (!isFirstSlice) startPage();
      if (slice.rows.length > 0 || group.rowCount === 0)
        addItem({ type: 'table', ...slice }, slice.height + BLOCK_GAP);
      isFirstSlice = false;
      await yieldIfDue(signal);
    }
  }

  for (const [index, block] of blocks.entries()) {
    if (block.type === 'table') await addTable(block);
    else if (block.type === 'image') addImage(block);
    else addText(block, blocks[index + 1]);
  }
  return pages;
}
