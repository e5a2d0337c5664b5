// Hermes caches the UTC offset, so Date keeps the launch time zone for the life of the process.
// After a zone change, offsets therefore come from Intl, which asks the system.

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;

const WALL_CLOCK_OPTIONS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
} as const;

let trackedTimeZone: string | undefined;
let changedZoneFormatter: Intl.DateTimeFormat | undefined;

/** Call with the device's zone at launch, and whenever the app may have missed a change. */
export function trackTimeZone(timeZone: string): void {
  if (trackedTimeZone !== undefined && trackedTimeZone !== timeZone) {
    changedZoneFormatter = new Intl.DateTimeFormat('en-US', WALL_CLOCK_OPTIONS);
  }
  trackedTimeZone = timeZone;
}

function parseWallClock(text: string): number {
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] =
    text.match(/\d+/g)?.map(Number) ?? [];
  // On iOS, the user's 12-hour setting can override hourCycle.
  const period = /[AP]M/.exec(text)?.[0];
  const hourOfDay = period ? (hour % 12) + (period === 'PM' ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute);
}

function getUtcOffsetMs(epochMs: number): number {
  if (!changedZoneFormatter)
    return -new Date(epochMs).getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
  const minuteStartMs = Math.floor(epochMs / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE;
  return parseWallClock(changedZoneFormatter.format(minuteStartMs)) - minuteStartMs;
}

/** Returns the local date and time of instant as YYYY-MM-DDTHH:mm. */
export function toWallClock(instant: Date): string {
  const epochMs = instant.getTime();
  return new Date(epochMs + getUtcOffsetMs(epochMs)).toISOString().slice(0, 16);
}

/** A repeated time resolves to its first occurrence, and a skipped one moves forward by the gap. */
export function fromWallClock(wallClock: string): Date {
  const wallClockMs = Date.parse(`${wallClock}:00Z`);
  const withEarlierOffset = new Date(
    wallClockMs - getUtcOffsetMs(wallClockMs - MILLISECONDS_PER_DAY),
  );
  const withLaterOffset = new Date(
    wallClockMs - getUtcOffsetMs(wallClockMs + MILLISECONDS_PER_DAY),
  );
  return (
    [withEarlierOffset, withLaterOffset].find((instant) => toWallClock(instant) === wallClock) ??
    withEarlierOffset
  );
}
