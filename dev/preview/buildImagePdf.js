// Objects 1 and 2 are the catalog and the page tree. Each page takes three more.
const getPageNumber = (pageIndex) => 3 + 3 * pageIndex;

const createStream = (entries, content) => [
  `<<${entries}/Length ${content.length}>>\nstream\n`,
  content,
  '\nendstream',
];

function createPageObjects(image, pageIndex, { width, height }) {
  const number = getPageNumber(pageIndex);
  return [
    [
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Contents ${number + 1} 0 R/Resources<</XObject<</Image ${number + 2} 0 R>>>>>>`,
    ],
    createStream('', `${width} 0 0 ${height} 0 0 cm /Image Do`),
    createStream(
      `/Subtype/Image/Width ${image.width}/Height ${image.height}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`,
      image.bytes,
    ),
  ];
}

/** Resolves to the bytes of a PDF in which each JPEG of `images` fills one page of `pageSize`. */
export async function buildImagePdf(images, pageSize) {
  const pageReferences = images.map((_, index) => `${getPageNumber(index)} 0 R`).join(' ');
  const objects = [
    ['<</Type/Catalog/Pages 2 0 R>>'],
    [`<</Type/Pages/Count ${images.length}/Kids[${pageReferences}]>>`],
    ...images.flatMap((image, index) => createPageObjects(image, index, pageSize)),
  ];
  let body = new Blob(['%PDF-1.4\n']);
  let offsetTable = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, parts] of objects.entries()) {
    offsetTable += `${String(body.size).padStart(10, '0')} 00000 n \n`;
    body = new Blob([body, `${index + 1} 0 obj\n`, ...parts, '\nendobj\n']);
  }
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.size}\n%%EOF\n`;
  return new Uint8Array(await new Blob([body, offsetTable, trailer]).arrayBuffer());
}
