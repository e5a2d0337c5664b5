import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a runner that ignores calls during an action and just after its success. */
export function useDoubleTapGuard(): (action: () => Promise<unknown>) => Promise<void> {
  const isLocked = useRef(false);

  function unlockActions(): void {
    isLocked.current = false;
  }

  return async (action) => {
    if (isLocked.current) return;
    isLocked.current = true;
    try {
      await action();
      setTimeout(unlockActions, DOUBLE_TAP_INTERVAL_MS);
    } catch (error) {
      unlockActions();
      throw error;
    }
  };
}
