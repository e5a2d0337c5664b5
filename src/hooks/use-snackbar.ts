import { useStore } from 'zustand';

import { useAppContext } from '@/providers/app-context';
import type { SnackbarMessage } from '@/providers/snackbar-store';

import { useDescribeError } from './use-describe-error';

interface SnackbarActions {
  showMessage(text: string, undo?: SnackbarMessage['undo']): void;
  dismissMessage(): void;
  /** Runs an action that has no form, and shows its failure in the snackbar. */
  runAction(action: () => Promise<unknown>, failureMessage?: string): void;
}

export function useSnackbar(): SnackbarActions {
  const { showMessage, dismissMessage } = useAppContext().snackbarStore.getState();
  const describeError = useDescribeError();
  return {
    showMessage,
    dismissMessage,
    runAction(action, failureMessage) {
      action().catch((error: unknown) => showMessage(describeError(error, failureMessage)));
    },
  };
}

export function useSnackbarMessage(): SnackbarMessage | null {
  return useStore(useAppContext().snackbarStore, (state) => state.message);
}
