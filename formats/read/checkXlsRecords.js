// A record of an XLS workbook stream is a 16-bit type, a 16-bit length and its data ([MS-XLS] 2.1.4).
const HEADER_BYTE_COUNT = 4;
const BOF_TYPE = 0x0809;
const EOF_TYPE = 0x000a;

// SheetJS counts down from a length field in these records, and from NaN if a record ends before it.
const MIN_BYTE_COUNTS_BY_TYPE = new Map([
  [0x0006, 22], // Formula
  [0x0206, 22],
  [0x0406, 22],
  [0x0018, 14], // Lbl
  [0x0218, 14],
  [0x0021, 14], // Array
  [0x0221, 14],
  [0x04bc, 10], // ShrFmla
  [0x0007, 1], // String
  [0x0017, 2], // ExternSheet
]);

/** Throws if the compound file `bytes` has a truncated record on which SheetJS would loop forever. */
export function checkXlsRecords(bytes) {
  const { CFB } = require('xlsx');
  const container = CFB.read(bytes, { type: 'array' });
  const stream = (CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book'))?.content ?? [];
  const readUint16 = (offset) => stream[offset] + stream[offset + 1] * 256;
  // Versions before Excel 5 start differently, and have shorter records.
  if (readUint16(0) !== BOF_TYPE) return;

  let previousType = null;
  for (let offset = 0; offset + HEADER_BYTE_COUNT <= stream.length;) {
    const type = readUint16(offset);
    // Padding follows the last record.
    if (type === 0 && previousType === EOF_TYPE) return;
    const dataOffset = offset + HEADER_BYTE_COUNT;
    const byteCount = Math.min(readUint16(offset + 2), stream.length - dataOffset);
    if (byteCount < MIN_BYTE_COUNTS_BY_TYPE.get(type)) {
      throw new RangeError(`record type ${type} at offset ${offset} has only ${byteCount} bytes`);
    }
    previousType = type;
    offset = dataOffset + byteCount;
  }
}
