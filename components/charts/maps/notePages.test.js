import { range } from 'd3-array';

import { countNotePages, paginateNotes } from './notePages';

function createModel(noteCount, { text = 'Text', listsNotesInExport = true } = {}) {
  return { points: { xs: range(noteCount) }, getPoint: () => ({ title: 'Bench', text }), listsNotesInExport };
}

test('every note is on exactly one page, in order', () => {
  expect(paginateNotes(createModel(100)).flat()).toEqual(range(100));
});

test('longer notes take more pages', () => {
  const longModel = createModel(20, { text: 'word '.repeat(100) });

  expect(countNotePages(longModel)).toBeGreaterThan(countNotePages(createModel(20)));
});

test('20,000 notes are not listed', () => {
  expect(paginateNotes(createModel(20_000))).toBeNull();
});

test('without the list there is only the page of the map', () => {
  expect(paginateNotes(createModel(100, { listsNotesInExport: false }))).toEqual([[]]);
});
