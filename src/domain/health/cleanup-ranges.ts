import { MILLISECONDS_PER_DAY } from '../time/time-zone';
import { addMilliseconds, type TimeRange } from './time-range';

// Daily logs stay in one range, which then also covers a sample whose time was edited after a backup.
const MAX_COVERED_GAP_MS = 1.5 * MILLISECONDS_PER_DAY;
// Each range costs one store call, and Health Connect has a call quota.
export const MAX_RANGE_COUNT = 100;

/**
 * Returns ranges that contain all timestamps and exclude the longest gaps between them. A gap can
 * hold the samples of entries that no backup has, and the store then has their only copy.
 */
export function createCleanupRanges(timestamps: readonly string[]): TimeRange[] {
  const sortedTimestamps = [...new Set(timestamps)].sort();
  const gapEndTimestamps = findLongestGapEnds(sortedTimestamps);
  const ranges: TimeRange[] = [];
  for (const timestamp of sortedTimestamps) {
    const endAt = addMilliseconds(timestamp, 1);
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && !gapEndTimestamps.has(timestamp)) lastRange.endAt = endAt;
    else ranges.push({ startAt: timestamp, endAt });
  }
  return ranges;
}

function findLongestGapEnds(sortedTimestamps: readonly string[]): Set<string> {
  const longestGaps = sortedTimestamps
    .map((endAt, index) => {
      const startAt = sortedTimestamps[index - 1] ?? endAt;
      return { endAt, durationMs: Date.parse(endAt) - Date.parse(startAt) };
    })
    .filter(({ durationMs }) => durationMs > MAX_COVERED_GAP_MS)
    .sort((left, right) => right.durationMs - left.durationMs)
    .slice(0, MAX_RANGE_COUNT - 1);
  return new Set(longestGaps.map(({ endAt }) => endAt));
}
