import { sum } from 'd3-array';

// Heights are in points, estimated for an export 600 points wide.
const PAGE_HEIGHT = 830;
const MAP_HEIGHT = 505;
const ROW_PADDING = 10;
const TITLE_LINE = { height: 20, characterCount: 64 };
const TEXT_LINE = { height: 16, characterCount: 80 };
const MAX_PAGE_COUNT = 25;

function estimateTextHeight(text, line) {
  const lineCount = sum(text.split('\n'), ({ length }) =>
    Math.max(1, Math.ceil(length / line.characterCount)),
  );
  return lineCount * line.height;
}

/**
 * Returns the note indexes of each export page; the first page also holds the map. Returns null
 * when the list would exceed `MAX_PAGE_COUNT` pages, or one note a whole page.
 */
export function paginateNotes({ points, getPoint, listsNotesInExport }) {
  const pages = [[]];
  if (!listsNotesInExport) return pages;
  let usedHeight = MAP_HEIGHT;
  for (let index = 0; index < points.xs.length; index += 1) {
    const { title, text } = getPoint(index);
    const height = estimateTextHeight(title, TITLE_LINE) + estimateTextHeight(text, TEXT_LINE) + ROW_PADDING;
    if (usedHeight + height > PAGE_HEIGHT) {
      if (pages.length === MAX_PAGE_COUNT || height > PAGE_HEIGHT) return null;
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(index);
    usedHeight += height;
  }
  return pages;
}

export function countNotePages(model) {
  return paginateNotes(model)?.length ?? 1;
}
