import { range } from 'd3-array';

/** Returns at most `count` evenly spaced `items`, the first and the last among them. `count` exceeds 1. */
export function pickEvenly(items, count) {
  if (items.length <= count) return items;
  return range(count).map((step) => items[Math.round((step * (items.length - 1)) / (count - 1))]);
}
