import { createTaskQueue } from '@/storage/task-queue';

/** Keeps sync out of the database queue while the screens reload after a commit. */
export const SYNC_DEBOUNCE_MS = 250;

export interface SyncScheduler {
  startPass(): void;
  startPassAfterDebounce(): void;
  waitUntilIdle(): Promise<void>;
  runPaused<Result>(task: () => Promise<Result>): Promise<Result>;
  isPaused(): boolean;
}

/**
 * Runs passes and paused tasks one at a time. Any new request interrupts the running pass, so a
 * backlog never delays a new entry or a paused task by more than one batch.
 */
export function createSyncScheduler(
  runPass: (isInterrupted: () => boolean) => Promise<void>,
  reportError: (error: unknown) => void,
): SyncScheduler {
  const enqueueTask = createTaskQueue();
  let lastTask: Promise<unknown> = Promise.resolve();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let isPassQueued = false;
  let pauseCount = 0;

  const isPaused = () => pauseCount > 0;
  const isInterrupted = () => isPaused() || isPassQueued || debounceTimer !== undefined;

  function startPass(): void {
    clearTimeout(debounceTimer);
    debounceTimer = undefined;
    if (isPassQueued) return;
    isPassQueued = true;
    lastTask = enqueueTask(async () => {
      isPassQueued = false;
      if (!isPaused()) await runPass(isInterrupted);
    }).catch(reportError);
  }

  function startPassAfterDebounce(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(startPass, SYNC_DEBOUNCE_MS);
  }

  return {
    startPass,
    startPassAfterDebounce,
    isPaused,

    async waitUntilIdle() {
      let awaitedTask;
      while (awaitedTask !== lastTask || debounceTimer !== undefined) {
        // Timers do not fire reliably in the background, so the debounce is skipped.
        if (debounceTimer !== undefined) startPass();
        awaitedTask = lastTask;
        await awaitedTask;
      }
    },

    runPaused(task) {
      pauseCount += 1;
      const result = enqueueTask(async () => {
        try {
          return await task();
        } finally {
          pauseCount -= 1;
          startPassAfterDebounce();
        }
      });
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
