import { escapeMarkup } from '../escapeMarkup';
import { RELATIONSHIP_NAMESPACE, SCHEMA_URL, XML_DECLARATION } from '../officePackage';
import {
  BLOCK_GAP,
  COLORS,
  getTextStyleName,
  PAGE_MARGIN,
  TABLE_METRICS,
  TEXT_STYLES,
} from './documentStyle';
import { splitLines } from './wrapText';

const NAMESPACES = `xmlns:w="${SCHEMA_URL}/wordprocessingml/2006/main" xmlns:r="${RELATIONSHIP_NAMESPACE}"`;
const DRAWING_URL = `${SCHEMA_URL}/drawingml/2006`;
// Word's built-in names list the headings in its navigation pane.
const WORD_STYLE_NAMES = { title: 'Title', heading: 'heading 1', body: 'Body Text', caption: 'caption' };
const TEXT_START_TAG = '<w:t xml:space="preserve">';
const RIGHT_ALIGNMENT = '<w:jc w:val="right"/>';
const WHITESPACE_PATTERN = /[\t\n\r]|^ | $| {2}/;

const toTwips = (points) => Math.round(points * 20);
const toEmus = (points) => Math.round(points * 12_700);

const formatFont = ({ fontSize, color, isBold }) =>
  `<w:rPr>${isBold ? '<w:b/>' : ''}<w:color w:val="${color}"/><w:sz w:val="${fontSize * 2}"/></w:rPr>`;
const formatShading = (color) => `<w:shd w:val="clear" w:color="auto" w:fill="${color}"/>`;

function formatRun(text, font = '') {
  const xml = escapeMarkup(text);
  if (!WHITESPACE_PATTERN.test(xml)) return `<w:r>${font}<w:t>${xml}</w:t></w:r>`;
  const content = splitLines(xml)
    .join(`</w:t><w:br/>${TEXT_START_TAG}`)
    .replace(/\t/g, `</w:t><w:tab/>${TEXT_START_TAG}`);
  return `<w:r>${font}${TEXT_START_TAG}${content}</w:t></w:r>`;
}

/** The default style is that of table cells, so that the many cells need no properties. */
export function formatStyles() {
  const { fontSize, paddingX, paddingY } = TABLE_METRICS;
  const paragraphStyles = Object.entries(TEXT_STYLES).map(
    ([name, style]) =>
      `<w:style w:type="paragraph" w:styleId="${name}"><w:name w:val="${WORD_STYLE_NAMES[name]}"/><w:basedOn w:val="Normal"/><w:qFormat/>` +
      `<w:pPr>${style.isBold ? '<w:keepNext/>' : ''}<w:spacing w:before="${toTwips(style.spaceBefore)}" w:after="${toTwips(style.spaceAfter)}" w:line="276" w:lineRule="auto"/></w:pPr>${formatFont(style)}</w:style>`,
  );
  const cellMargins = Object.entries({
    top: paddingY,
    left: paddingX,
    bottom: paddingY,
    right: paddingX,
  }).map(([side, points]) => `<w:${side} w:w="${toTwips(points)}" w:type="dxa"/>`);
  return (
    `${XML_DECLARATION}<w:styles ${NAMESPACES}><w:docDefaults><w:rPrDefault><w:rPr><w:rFonts w:ascii="Arial" w:hAnsi="Arial" w:cs="Arial"/>` +
    `<w:color w:val="${COLORS.text}"/><w:sz w:val="${fontSize * 2}"/><w:szCs w:val="${fontSize * 2}"/></w:rPr></w:rPrDefault></w:docDefaults>` +
    `<w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/></w:style>${paragraphStyles.join('')}` +
    `<w:style w:type="table" w:styleId="DataTable"><w:name w:val="Data Table"/><w:tblPr><w:tblStyleRowBandSize w:val="1"/><w:tblCellMar>${cellMargins.join('')}</w:tblCellMar></w:tblPr>` +
    `<w:tblStylePr w:type="band2Horz"><w:tcPr>${formatShading(COLORS.stripe)}</w:tcPr></w:tblStylePr></w:style></w:styles>`
  );
}

/** Without this setting Word opens the file in compatibility mode. */
export function formatSettings() {
  return `${XML_DECLARATION}<w:settings ${NAMESPACES}><w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat></w:settings>`;
}

export function formatFooter({ title, page }) {
  const font = formatFont({ fontSize: 8, color: COLORS.secondaryText });
  const formatFieldMark = (type) => `<w:r>${font}<w:fldChar w:fldCharType="${type}"/></w:r>`;
  const formatField = (name) =>
    `${formatFieldMark('begin')}<w:r>${font}<w:instrText>${name}</w:instrText></w:r>${formatFieldMark('separate')}${formatRun('1', font)}${formatFieldMark('end')}`;
  return (
    `${XML_DECLARATION}<w:ftr ${NAMESPACES}><w:p><w:pPr><w:tabs><w:tab w:val="right" w:pos="${toTwips(page.contentWidth)}"/></w:tabs></w:pPr>` +
    `${formatRun(`${title}\tPage `, font)}${formatField('PAGE')}${formatRun(' of ', font)}${formatField('NUMPAGES')}</w:p></w:ftr>`
  );
}

function formatImage({ width, height, description = '' }, number) {
  const extent = `cx="${toEmus(width)}" cy="${toEmus(height)}"`;
  const identity = `id="${number}" name="Image ${number}" descr="${escapeMarkup(description)}"`;
  return (
    `<w:p><w:pPr><w:spacing w:after="${toTwips(BLOCK_GAP)}"/><w:jc w:val="center"/></w:pPr><w:r><w:drawing>` +
    `<wp:inline xmlns:wp="${DRAWING_URL}/wordprocessingDrawing"><wp:extent ${extent}/><wp:docPr ${identity}/>` +
    `<a:graphic xmlns:a="${DRAWING_URL}/main"><a:graphicData uri="${DRAWING_URL}/picture"><pic:pic xmlns:pic="${DRAWING_URL}/picture">` +
    `<pic:nvPicPr><pic:cNvPr ${identity}/><pic:cNvPicPr/></pic:nvPicPr>` +
    `<pic:blipFill><a:blip r:embed="image${number}"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill>` +
    `<pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${extent}/></a:xfrm><a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>` +
    '</pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r></w:p>'
  );
}

function formatHeaderCell({ name, width, isNumeric }) {
  return (
    `<w:tc><w:tcPr><w:tcW w:w="${toTwips(width)}" w:type="dxa"/><w:tcBorders><w:bottom w:val="single" w:sz="6" w:color="${COLORS.primary}"/></w:tcBorders>` +
    `${formatShading(COLORS.tint)}<w:vAlign w:val="bottom"/></w:tcPr>` +
    `<w:p><w:pPr><w:keepNext/>${isNumeric ? RIGHT_ALIGNMENT : ''}</w:pPr>${formatRun(name, '<w:rPr><w:b/></w:rPr>')}</w:p></w:tc>`
  );
}

function* generateTable(table, page, readCells) {
  const { columns, rowCount } = table;
  const grid = columns.map(({ width }) => `<w:gridCol w:w="${toTwips(width)}"/>`).join('');
  const cellStarts = columns.map(
    ({ isNumeric }) => `<w:tc><w:p>${isNumeric ? `<w:pPr>${RIGHT_ALIGNMENT}</w:pPr>` : ''}`,
  );
  const formatCell = (cell, index) => `${cellStarts[index]}${formatRun(cell)}</w:p></w:tc>`;
  yield `<w:tbl><w:tblPr><w:tblStyle w:val="DataTable"/><w:tblW w:w="${toTwips(page.contentWidth)}" w:type="dxa"/><w:tblLayout w:type="fixed"/><w:tblLook w:val="0420"/></w:tblPr>`;
  yield `<w:tblGrid>${grid}</w:tblGrid><w:tr><w:trPr><w:tblHeader/></w:trPr>${columns.map(formatHeaderCell).join('')}</w:tr>`;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    yield `<w:tr>${readCells(table, rowIndex).map(formatCell).join('')}</w:tr>`;
  }
  // Word joins adjacent tables, and requires a paragraph after the last.
  yield '</w:tbl><w:p/>';
}

/** Yields the XML of the document's body. Its nth image refers to the relationship `image${n}`. */
export function* generateBody({ page, blocks }, readCells) {
  let imageCount = 0;
  yield `${XML_DECLARATION}<w:document ${NAMESPACES}><w:body>`;
  for (const block of blocks) {
    if (block.type === 'table') {
      yield* generateTable(block, page, readCells);
    } else if (block.type === 'image') {
      imageCount += 1;
      yield formatImage(block, imageCount);
    } else {
      yield `<w:p><w:pPr><w:pStyle w:val="${getTextStyleName(block)}"/></w:pPr>${formatRun(block.text)}</w:p>`;
    }
  }
  const margin = toTwips(PAGE_MARGIN);
  yield `<w:sectPr><w:footerReference w:type="default" r:id="footer"/><w:pgSz w:w="${toTwips(page.width)}" w:h="${toTwips(page.height)}" w:orient="${page.isLandscape ? 'landscape' : 'portrait'}"/>`;
  yield `<w:pgMar w:top="${margin}" w:right="${margin}" w:bottom="${margin}" w:left="${margin}" w:header="0" w:footer="${margin / 2}" w:gutter="0"/></w:sectPr></w:body></w:document>`;
}
