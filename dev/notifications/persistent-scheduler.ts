import { loadSavedState, saveState } from '../saved-state';
import { createFakeScheduler, type FakeScheduler } from './fake-scheduler';

const STATE_KEY = 'scheduler';
const DELIVERY_INTERVAL_MS = 1000;

/** Keeps the fake over a reload and delivers its requests as they come due. */
export function createPersistentScheduler(onOpenSettings: () => void): FakeScheduler {
  const scheduler = createFakeScheduler({
    getNow: () => new Date(),
    initialState: loadSavedState(STATE_KEY),
    onOpenSettings,
  });
  scheduler.subscribe(() => saveState(STATE_KEY, scheduler.getState()));
  scheduler.deliverDueRequests();
  setInterval(scheduler.deliverDueRequests, DELIVERY_INTERVAL_MS);
  return scheduler;
}
