import { createBytesReader } from '../../formats/read/createBytesReader';
import { openSource } from '../../formats/read/openSource';
import { planTable } from './planTable';
import { scanTable } from './scanTable';

/**
 * Reads a small file's `bytes` as an import would, without storing them. Returns
 * `{ sourceType, columns, rows, questions }`, in which each row is an array of cell text.
 */
export async function readTable(bytes, options = {}, { signal } = {}) {
  const source = await openSource(createBytesReader(bytes), options, signal);
  const rows = [];
  function storeRows(firstRowIndex, batch) {
    batch.forEach(([cells], index) => (rows[firstRowIndex + index] = cells));
  }
  const { columns, questions } = await scanTable(await planTable(source, options, signal), storeRows, {
    signal,
  });
  return { sourceType: source.sourceType, columns, rows, questions };
}
