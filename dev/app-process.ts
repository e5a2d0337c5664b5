import { loadSavedState, saveState } from './saved-state';

const CLOSED_KEY = 'isAppClosed';

/** While the app is closed, the page runs the services without any screen, as a headless task does. */
export const isAppClosed = loadSavedState<boolean>(CLOSED_KEY) ?? false;

export function restartApp({ isClosed }: { isClosed: boolean }): void {
  saveState(CLOSED_KEY, isClosed);
  location.assign('/');
}
