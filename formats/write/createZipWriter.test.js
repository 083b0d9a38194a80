import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { collectBytes } from '../../tests/support/exportedFiles';
import { createZipWriter } from './createZipWriter';

const CENTRAL_HEADER_SIGNATURE = 'PK\u0001\u0002';
const CHECKSUM_OFFSET = 16;

const anyChunks = fc.array(
  fc.oneof(fc.uint8Array({ maxLength: 6 }), fc.uint8Array({ minLength: 2_000, maxLength: 2_010 })),
);

async function zipChunks(chunks, isCompressed) {
  const bytes = await collectBytes(async (writeBytes) => {
    const zip = createZipWriter(writeBytes);
    await zip.addEntry('entry', (writeEntryBytes) => chunks.forEach(writeEntryBytes), { isCompressed });
    zip.finish();
  });
  return Buffer.from(bytes);
}

test('compression keeps up with the chunks instead of collecting them', async () => {
  const byteCounts = [];
  const zip = createZipWriter((bytes) => byteCounts.push(bytes.length));

  await zip.addEntry('entry', (writeEntryBytes) => {
    for (let count = 0; count < 10; count += 1) writeEntryBytes(randomBytes(10_000));
  });

  expect(Math.max(...byteCounts)).toBeLessThan(20_000);
});

test('an entry has the content and the checksum of its chunks, however they are cut', async () => {
  await fc.assert(
    fc.asyncProperty(anyChunks, fc.boolean(), async (chunks, isCompressed) => {
      const content = Buffer.concat(chunks);

      const archive = await zipChunks(chunks, isCompressed);

      expect(content.equals(unzipSync(archive).entry)).toBe(true);
      expect(archive.readUInt32LE(archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + CHECKSUM_OFFSET)).toBe(
        crc32(content),
      );
    }),
  );
});
