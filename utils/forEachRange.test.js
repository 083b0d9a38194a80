import { forEachRange, mapInRanges } from './forEachRange';

test('the ranges cover every index once', async () => {
  const ranges = [];

  await forEachRange(5, (...range) => ranges.push(range.join('-')), { rangeLength: 2 });

  expect(ranges).toEqual(['0-2', '2-4', '4-5']);
});

test('an aborted signal stops the work after the current range', async () => {
  const controller = new AbortController();
  const handleRange = jest.fn(() => controller.abort());

  const result = forEachRange(5, handleRange, { signal: controller.signal, rangeLength: 2 });

  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(handleRange).toHaveBeenCalledTimes(1);
});

test('mapping in ranges gives the result of `map`', async () => {
  const results = await mapInRanges(['a', 'b', 'c'], (item, index) => item + index, { rangeLength: 2 });

  expect(results).toEqual(['a0', 'b1', 'c2']);
});
