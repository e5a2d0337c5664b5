import * as fc from 'fast-check';

import { createCleanupRanges, MAX_RANGE_COUNT } from './cleanup-ranges';
import { isInRange } from './time-range';

const toTimestamp = (hourOffset) => new Date(Date.UTC(2027, 0, 1, hourOffset)).toISOString();
const createRanges = (hourOffsets) => createCleanupRanges(hourOffsets.map(toTimestamp));
const isCovered = (hourOffset, ranges) =>
  ranges.some((range) => isInRange(toTimestamp(hourOffset), range));

const ALTERNATE_DAY_OFFSETS = Array.from({ length: 500 }, (_, index) => index * 48);

test.each([
  [[], 0],
  [[0, 0, 36], 1],
  [[37, 0], 2],
])('hour offsets %j give %i ranges', (hourOffsets, expectedCount) => {
  expect(createRanges(hourOffsets)).toHaveLength(expectedCount);
});

test('the range count is capped', () => {
  expect(createRanges(ALTERNATE_DAY_OFFSETS)).toHaveLength(MAX_RANGE_COUNT);
});

test('the longest gap is excluded when the range count is capped', () => {
  const lastOffset = ALTERNATE_DAY_OFFSETS.at(-1);
  const ranges = createRanges([...ALTERNATE_DAY_OFFSETS, lastOffset + 96]);
  expect(isCovered(lastOffset + 48, ranges)).toBe(false);
});

test('every timestamp is in a range', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20_000), { maxLength: 300, size: 'max' }), (hourOffsets) => {
      const ranges = createRanges(hourOffsets);
      expect(hourOffsets.filter((hourOffset) => !isCovered(hourOffset, ranges))).toEqual([]);
    }),
    { seed: 20270108, numRuns: 25 },
  );
});
