import { loadSavedState, saveState } from './saved-state';

const CLOSED_KEY = 'isAppClosed';

/** While the app is closed, the page runs the services without any screen, as a headless task does. */
export const isAppClosed = loadSavedState<boolean>(CLOSED_KEY) ?? false;

/** react-native-web reports this event as the app becoming active. */
export function returnToForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function restartApp({ isClosed }: { isClosed: boolean }): void {
  saveState(CLOSED_KEY, isClosed);
  location.assign('/');
}
