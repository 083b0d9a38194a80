import { forEachSlice } from './slices';

// The heap holds the best indexes so far, with the worst of them at its root.
function replaceRoot(heap, values, index) {
  const value = values[index];
  let position = 0;
  for (let child = 1; child < heap.length; child = position * 2 + 1) {
    if (child + 1 < heap.length && compareRanks(values, heap[child + 1], heap[child]) > 0) child += 1;
    // `index` is the latest, so it ranks below an equal value.
    if (values[heap[child]] >= value) break;
    heap[position] = heap[child];
    position = child;
  }
  heap[position] = index;
}

function compareRanks(values, firstIndex, secondIndex) {
  return values[secondIndex] - values[firstIndex] || firstIndex - secondIndex;
}

/**
 * Returns the indexes of the `count` largest non-null `values`, largest first, with ties in index
 * order. It avoids a full sort, which takes most of a second for 200,000 values in Hermes.
 */
export async function selectTopIndexes(values, count) {
  const heap = [];
  await forEachSlice(values.length, (startIndex, endIndex) => {
    let threshold = heap.length === count ? values[heap[0]] : -Infinity;
    for (let index = startIndex; index < endIndex; index += 1) {
      const value = values[index];
      if (value === null || value <= threshold) continue;
      if (heap.length === count) replaceRoot(heap, values, index);
      // A list sorted from worst to best is a valid heap.
      else if (heap.push(index) === count) heap.sort((first, second) => compareRanks(values, second, first));
      if (heap.length === count) threshold = values[heap[0]];
    }
  });
  return heap.sort((first, second) => compareRanks(values, first, second));
}
