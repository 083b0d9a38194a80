import { escapeMarkup } from '../escapeMarkup';
import { writeTexts } from '../writeTexts';
import {
  COLORS,
  FONT_STACK,
  getTextStyleName,
  PAGE_MARGIN,
  TABLE_METRICS,
  TEXT_STYLES,
} from './documentStyle';
import { createCellReader, layOutDocument } from './layOutDocument';
import { splitLines } from './wrapText';

// Word reads the named page and the `mso-` properties. LibreOffice reads the plain page, `sdfield`
// and the presentational attributes. Each ignores what is meant for the other.

const PIXELS_PER_POINT = 96 / 72;
const SPACING_PATTERN = /[\n\r]| {2}/;

function formatText(text) {
  const html = escapeMarkup(text);
  if (!SPACING_PATTERN.test(html)) return html;
  return splitLines(html.replace(/ (?= )/g, '&nbsp;')).join('<br>');
}

function formatHead({ title, page }) {
  const pageRules = `size:${page.width}pt ${page.height}pt;margin:${PAGE_MARGIN}pt`;
  const { fontSize } = TABLE_METRICS;
  return `\ufeff<!DOCTYPE html>
<html xmlns:w="urn:schemas-microsoft-com:office:word"><head>
<meta http-equiv="Content-Type" content="text/html; charset=utf-8"><title>${escapeMarkup(title)}</title>
<!--[if gte mso 9]><xml><w:WordDocument><w:View>Print</w:View></w:WordDocument></xml><![endif]-->
<style>
@page{${pageRules}}
body{font-family:${FONT_STACK};color:#${COLORS.text}}
p,td p,th p{margin-top:0pt;margin-bottom:0.5pt;font-family:${FONT_STACK};font-size:${fontSize}pt}
td p,th p{margin-left:2pt;margin-right:2pt}
</style>
<!--[if gte mso 9]><style>
@page Section1{${pageRules};mso-page-orientation:${page.isLandscape ? 'landscape' : 'portrait'};mso-footer:footer}
div.Section1{page:Section1}
</style><![endif]-->
</head><body><div class="Section1">\n`;
}

function formatParagraph(block) {
  const { fontSize, spaceBefore, spaceAfter, color, isBold } = TEXT_STYLES[getTextStyleName(block)];
  const emphasis = isBold ? ';font-weight:bold;page-break-after:avoid' : '';
  return `<p style="margin-top:${spaceBefore}pt;margin-bottom:${spaceAfter}pt;font-size:${fontSize}pt;color:#${color}${emphasis}">${formatText(block.text)}</p>\n`;
}

function* generateTable(table, readCells) {
  const { columns, rowCount } = table;
  const alignments = columns.map(({ isNumeric }) => (isNumeric ? ' align="right"' : ''));
  const widths = columns.map(({ width }) => Math.floor(width * PIXELS_PER_POINT));
  const headerCells = columns.map(
    ({ name }, index) =>
      `<th width="${widths[index]}" valign="bottom" bgcolor="#${COLORS.tint}"><p${alignments[index] || ' align="left"'}>${formatText(name)}</p></th>`,
  );
  const formatCell = (cell, index) => `<td><p${alignments[index]}>${formatText(cell)}</p></td>`;
  yield `<table width="100%" cellspacing="0" cellpadding="4"><thead><tr>${headerCells.join('')}</tr></thead><tbody>\n`;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const stripe = rowIndex % 2 === 1 ? ` bgcolor="#${COLORS.stripe}"` : '';
    yield `<tr valign="top"${stripe}>${readCells(table, rowIndex).map(formatCell).join('')}</tr>\n`;
  }
  yield '</tbody></table>\n';
}

function* generateHtml(layout, onProgress) {
  const readCells = createCellReader(layout, onProgress);
  yield formatHead(layout);
  for (const block of layout.blocks) {
    if (block.type === 'table') yield* generateTable(block, readCells);
    else yield formatParagraph(block);
  }
  yield `</div><div title="footer" id="footer" style="mso-element:footer">
<p align="right" style="margin-top:6pt;font-size:8pt;color:#${COLORS.secondaryText}">Page <span style="mso-field-code:PAGE"><sdfield type="PAGE" subtype="RANDOM" format="PAGE">1</sdfield></span></p>
</div></body></html>\n`;
}

/** Writes `document` as the HTML that Word opens as a .doc. It cannot hold image blocks. */
export function writeDoc(writeBytes, document, { signal, onProgress } = {}) {
  return writeTexts(writeBytes, generateHtml(layOutDocument(document), onProgress), signal);
}
