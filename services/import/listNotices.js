import { formatCount, formatInteger } from '../../utils/formatNumber';

/** Returns the texts that tell the user what the import did to the file. */
export function listNotices({ titleRows, options }, layout) {
  const { repeatedHeaderCount, extraColumnCount, hasInvalidBytes, totalsRowIndex = null } = layout;
  return [
    titleRows.length > 0 &&
      `Left out ${formatCount(titleRows.length, 'row')} above the ${options.hasHeader ? 'header' : 'table'}.`,
    repeatedHeaderCount > 0 && `Left out ${formatCount(repeatedHeaderCount, 'repeat')} of the header row.`,
    extraColumnCount > 0 && `Added ${formatCount(extraColumnCount, 'column')} for cells beyond the header.`,
    hasInvalidBytes &&
      'Some characters could not be read and show as \uFFFD. Another text encoding may fix this.',
    totalsRowIndex !== null &&
      `Row ${formatInteger(totalsRowIndex + 1)} holds totals, so charts leave it out.`,
  ].filter(Boolean);
}
