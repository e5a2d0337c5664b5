import { create } from 'zustand';

import { loadSavedState, saveState } from './saved-state';

const CLOSED_KEY = 'isAppClosed';

/** While the app is closed, the page runs the services without any screen, as a headless task does. */
export const isAppClosed = loadSavedState<boolean>(CLOSED_KEY) ?? false;

/** react-native-web reports this event as the app becoming active. */
export function returnToForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** The React key of the app's root component. */
export const useMountKey = create(() => 0);

/** Android unmounts the screens with their activity, and can keep the process and its stores. */
export function remountScreens(): void {
  useMountKey.setState((mountKey) => mountKey + 1);
}

export function restartApp({ isClosed }: { isClosed: boolean }): void {
  saveState(CLOSED_KEY, isClosed);
  location.assign('/');
}
