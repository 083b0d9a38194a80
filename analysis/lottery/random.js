// Saved seeds must give the same draws in every release, so the output of this module is frozen.

const UINT32_RANGE = 2 ** 32;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `seed`. */
export function hashSeed(seed) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < seed.length; index += 1) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/** Returns `generateUint32()`, the mulberry32 sequence that starts at `initialState`. */
export function createMulberry32(initialState) {
  const { imul } = Math;
  let state = initialState;
  return function generateUint32() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  };
}

/** Returns `generateIndex(count)`, which gives a uniform integer from 0 to `count - 1`. */
export function createIndexGenerator(seed) {
  const generateUint32 = createMulberry32(hashSeed(seed));
  return function generateIndex(count) {
    // Values past the last whole multiple of `count` would favour low indexes.
    const limit = UINT32_RANGE - (UINT32_RANGE % count);
    let value = generateUint32();
    while (value >= limit) value = generateUint32();
    return value % count;
  };
}
