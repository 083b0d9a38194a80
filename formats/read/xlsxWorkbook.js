import { yieldToEventLoop } from '../../utils/cancellation';
import { BUILT_IN_FORMATS } from './numberFormats';
import { createStringCollector, decodeXmlText, getLocalName, parseXmlPart } from './xmlParts';
import { createDamageError } from './zipArchive';

/** Calls `handleElement(localName, getAttributes)` for each element of a part. */
async function visitElements(archive, path, signal, handleElement) {
  const onOpenTag = (name, getAttributes) => handleElement(getLocalName(name), getAttributes);
  for (const progress of parseXmlPart(archive, path, { onOpenTag })) {
    if (progress < 1) await yieldToEventLoop(signal);
  }
}

/** Returns `{ id, type, path }` for each relationship of the part at `partPath`, or of the package at ''. */
async function listRelationships(archive, partPath, signal) {
  const directory = partPath.slice(0, partPath.lastIndexOf('/') + 1);
  const relationships = [];
  const path = `${directory}_rels/${partPath.slice(directory.length)}.rels`;
  await visitElements(archive, path, signal, (name, getAttributes) => {
    if (name !== 'Relationship') return;
    const { Id: id, Type: type = '', Target: target = '' } = getAttributes();
    const targetPath = target.startsWith('/') ? target.slice(1) : directory + target;
    relationships.push({
      id,
      type: type.split('/').pop(),
      path: targetPath.replace(/[^/]+\/\.\.\/|\.\//g, ''),
    });
  });
  return relationships;
}

/** Returns the number format of each cell style, by the style's index. */
async function readStyleFormats(archive, path, signal) {
  const formatsById = new Map(Object.entries(BUILT_IN_FORMATS));
  const formatIds = [];
  let listName;
  await visitElements(archive, path, signal, (name, getAttributes) => {
    if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) listName = name;
    if (name === 'xf' && listName === 'cellXfs') formatIds.push(getAttributes().numFmtId);
    if (name === 'numFmt' && listName === 'numFmts') {
      const { numFmtId, formatCode = '' } = getAttributes();
      formatsById.set(numFmtId, decodeXmlText(formatCode));
    }
  });
  return formatIds.map((id) => formatsById.get(id));
}

/**
 * Returns `{ strings, readSlice() }`. Writers list strings in order of first use, so a preview
 * needs only the start of the table. `readSlice` throws once the table is exhausted.
 */
function openSharedStrings(archive, path) {
  const strings = [];
  const collector = createStringCollector();
  function onCloseTag(tagName) {
    const name = getLocalName(tagName);
    if (name === 'si') strings.push(collector.takeString());
    else collector.closeTag(name);
  }
  const onOpenTag = (name) => collector.openTag(getLocalName(name));
  const slices = path && parseXmlPart(archive, path, { onOpenTag, onCloseTag, onText: collector.addText });

  function readSlice() {
    const previousCount = strings.length;
    if ((!slices || slices.next().done) && strings.length === previousCount) {
      throw createDamageError(`a cell refers past the ${strings.length} shared strings`);
    }
  }
  return { strings, readSlice };
}

/** Returns `{ sheets: [{ name, visibility, path }], isDate1904, styleFormats, sharedStrings }`. */
export async function readXlsxWorkbook(archive, signal) {
  const findPath = (relationships, type) =>
    relationships.find((relationship) => relationship.type === type)?.path;
  const workbookPath = findPath(await listRelationships(archive, '', signal), 'officeDocument');
  if (!workbookPath) throw createDamageError('package has no officeDocument relationship');
  const relationships = await listRelationships(archive, workbookPath, signal);

  const sheets = [];
  let isDate1904 = false;
  await visitElements(archive, workbookPath, signal, (name, getAttributes) => {
    if (name === 'workbookPr') isDate1904 ||= ['1', 'true'].includes(getAttributes().date1904);
    if (name !== 'sheet') return;
    const attributes = getAttributes();
    const id = attributes[Object.keys(attributes).find((key) => key.endsWith(':id'))];
    const relationship = relationships.find((candidate) => candidate.id === id);
    sheets.push({
      name: decodeXmlText(attributes.name ?? ''),
      visibility: ['hidden', 'veryHidden'].includes(attributes.state) ? attributes.state : 'visible',
      // A chart sheet has no cells.
      path: relationship?.type === 'worksheet' ? relationship.path : null,
    });
  });

  const stylesPath = findPath(relationships, 'styles');
  return {
    sheets,
    isDate1904,
    styleFormats: stylesPath ? await readStyleFormats(archive, stylesPath, signal) : [],
    sharedStrings: openSharedStrings(archive, findPath(relationships, 'sharedStrings')),
  };
}
