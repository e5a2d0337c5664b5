// pauseAt rejects a time that the running clock has passed, so the offset must exceed any latency.
const PAUSE_OFFSET_MS = 60_000;

/** Skips ahead one minute, then stops the page's clock and timers until the test advances them. */
export async function pauseClock(page) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + PAUSE_OFFSET_MS);
}
