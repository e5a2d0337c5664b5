import { createStore, type StoreApi } from 'zustand';

const DISPLAY_DURATION_MS = 5000;

export interface SnackbarMessage {
  id: number;
  text: string;
  undo?: () => Promise<unknown>;
}

interface SnackbarState {
  message: SnackbarMessage | null;
  showMessage(text: string, undo?: SnackbarMessage['undo']): void;
  dismissMessage(): void;
}

export type SnackbarStore = StoreApi<SnackbarState>;

/** Holds the timer outside the screens, so that Undo survives navigation. */
export function createSnackbarStore(): SnackbarStore {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let messageCount = 0;

  return createStore((set, get) => ({
    message: null,
    showMessage(text, undo) {
      clearTimeout(timer);
      timer = setTimeout(get().dismissMessage, DISPLAY_DURATION_MS);
      messageCount += 1;
      set({ message: { id: messageCount, text, undo } });
    },
    dismissMessage: () => set({ message: null }),
  }));
}
