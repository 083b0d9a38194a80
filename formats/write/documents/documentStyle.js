// Sizes are in points. The colours are those of the light theme, without the leading "#".

export const COLORS = {
  text: '1F2937',
  secondaryText: '6B7280',
  primary: '7C3AED',
  tint: 'F5F3FF',
  stripe: 'F9FAFB',
  border: 'E5E7EB',
};

export const FONT_STACK = 'Arial, Helvetica, Roboto, sans-serif';

export const TEXT_STYLES = {
  title: { fontSize: 18, lineHeight: 23, spaceBefore: 0, spaceAfter: 4, color: COLORS.text, isBold: true },
  heading: {
    fontSize: 13,
    lineHeight: 17,
    spaceBefore: 14,
    spaceAfter: 6,
    color: COLORS.primary,
    isBold: true,
  },
  body: { fontSize: 10.5, lineHeight: 15, spaceBefore: 0, spaceAfter: 6, color: COLORS.text },
  caption: { fontSize: 9, lineHeight: 12, spaceBefore: 0, spaceAfter: 9, color: COLORS.secondaryText },
};

export const TABLE_METRICS = { fontSize: 9, lineHeight: 12, paddingX: 6, paddingY: 3 };
export const BLOCK_GAP = 12;
export const PAGE_MARGIN = 42;

export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** Returns the key of `TEXT_STYLES` for a heading or paragraph block. */
export function getTextStyleName(block) {
  if (block.type === 'heading') return block.level === 1 ? 'title' : 'heading';
  return block.isCaption ? 'caption' : 'body';
}
