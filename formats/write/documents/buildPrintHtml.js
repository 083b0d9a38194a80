import { toBase64 } from '@exodus/bytes/base64.js';

import { yieldIfDue } from '../../../utils/yieldIfDue';
import { escapeMarkup } from '../escapeMarkup';
import { BLOCK_GAP, COLORS, FONT_STACK, PAGE_MARGIN, TABLE_METRICS, TEXT_STYLES } from './documentStyle';
import { layOutDocument } from './layOutDocument';
import { paginateDocument } from './paginateDocument';

const TAGS_BY_STYLE_NAME = { title: 'h1', heading: 'h2', body: 'p', caption: 'p' };
const FOOTER_HEIGHT = 14;
// A page as high as the paper can round up to two sheets.
const PAGE_HEIGHT_SLACK = 24;
// A multiple of three, so that the encoded chunks join without padding.
const BASE64_CHUNK_LENGTH = 48 * 1024;

// Margins are padding, because the printer's own margins exist only on iOS. The fixed width makes
// WebKit, whose printed pixel is larger than Chromium's, shrink each page to the same size.
function formatStyleSheet(page) {
  const { fontSize, lineHeight, paddingX, paddingY } = TABLE_METRICS;
  const textRules = Object.entries(TEXT_STYLES).map(
    ([name, style]) =>
      `.${name}{margin:0;padding:${style.spaceBefore}pt 0 ${style.spaceAfter}pt;font-size:${style.fontSize}pt;line-height:${style.lineHeight}pt;color:#${style.color}}`,
  );
  return `@page{size:${page.width}pt ${page.height}pt;margin:0}
*{box-sizing:border-box;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{margin:0}
.page{position:relative;width:${page.width}pt;min-height:${page.height - PAGE_HEIGHT_SLACK}pt;padding:${PAGE_MARGIN}pt ${PAGE_MARGIN}pt ${FOOTER_HEIGHT}pt;background:#fff;color:#${COLORS.text};font-family:${FONT_STACK};overflow-wrap:break-word;tab-size:1;-webkit-text-size-adjust:none}
.page+.page{page-break-before:always}
h1,h2,p,th,td{white-space:pre-wrap}
${textRules.join('\n')}
table{table-layout:fixed;width:${page.contentWidth}pt;margin-bottom:${BLOCK_GAP}pt;border-spacing:0;font-size:${fontSize}pt}
tr{height:${lineHeight + 2 * paddingY}pt}
th,td{padding:${paddingY}pt ${paddingX}pt;line-height:${lineHeight}pt;text-align:left;vertical-align:top}
th{padding-bottom:${paddingY - 0.75}pt;border-bottom:0.75pt solid #${COLORS.primary};background:#${COLORS.tint};vertical-align:bottom}
tbody tr:nth-child(even){background:#${COLORS.stripe}}
.number{text-align:right}
img{display:block;margin:0 auto ${BLOCK_GAP}pt}
footer{position:absolute;left:${PAGE_MARGIN}pt;right:${PAGE_MARGIN}pt;bottom:0;display:flex;justify-content:space-between;font-size:8pt;line-height:${FOOTER_HEIGHT}pt;color:#${COLORS.secondaryText};white-space:nowrap}
footer span:first-child{max-width:80%;overflow:hidden;text-overflow:ellipsis}`;
}

const formatLines = (lines) => escapeMarkup(lines.join('\n'));

function formatTable({ columns, header, rows }) {
  const classes = columns.map(({ isNumeric }) => (isNumeric ? ' class="number"' : ''));
  const formatHeaderCell = (lines, index) =>
    `<th${classes[index]} style="width:${columns[index].width}pt">${formatLines(lines)}</th>`;
  const formatCell = (lines, index) => `<td${classes[index]}>${formatLines(lines)}</td>`;
  const body = rows.map((row) => `<tr>${row.map(formatCell).join('')}</tr>`).join('');
  return `<table><thead><tr>${header.map(formatHeaderCell).join('')}</tr></thead><tbody>${body}</tbody></table>`;
}

async function formatImage({ bytes, width, height, description = '' }, signal) {
  let base64 = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_LENGTH) {
    base64 += toBase64(bytes.subarray(offset, offset + BASE64_CHUNK_LENGTH));
    await yieldIfDue(signal);
  }
  return `<img alt="${escapeMarkup(description)}" style="width:${width}pt;height:${height}pt" src="data:image/jpeg;base64,${base64}"/>`;
}

function formatItem(item, signal) {
  if (item.type === 'table') return formatTable(item);
  if (item.type === 'image') return formatImage(item, signal);
  const tag = TAGS_BY_STYLE_NAME[item.styleName];
  return `<${tag} class="${item.styleName}">${formatLines(item.lines)}</${tag}>`;
}

/** Resolves to `{ html, width, height }`, what the printer needs to make a PDF of `document`. */
export async function buildPrintHtml(document, { signal } = {}) {
  const layout = layOutDocument(document);
  const pages = await paginateDocument(layout, signal);
  const title = escapeMarkup(layout.title);
  const fragments = [
    `<!DOCTYPE html><html><head><meta charset="utf-8"/><title>${title}</title><style>${formatStyleSheet(layout.page)}</style></head><body>`,
  ];
  for (const [index, items] of pages.entries()) {
    fragments.push('<section class="page">');
    for (const item of items) fragments.push(await formatItem(item, signal));
    fragments.push(
      `<footer><span>${title}</span><span>Page ${index + 1} of ${pages.length}</span></footer></section>`,
    );
    await yieldIfDue(signal);
  }
  fragments.push('</body></html>');
  return { html: fragments.join(''), width: layout.page.width, height: layout.page.height };
}
