import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { blockNextTap, Snackbar } from '@/design-system';
import { useSnackbar, useSnackbarMessage } from '@/hooks/use-snackbar';

/** Each screen hosts the snackbar itself, so that it sits above that screen's footer or tab bar. */
export function SnackbarHost(): ReactNode {
  const message = useSnackbarMessage();
  const isFocused = useIsFocused();
  const { dismissMessage, runAction } = useSnackbar();
  if (!message || !isFocused) return null;

  const { id, text, undo } = message;
  const action = undo && {
    label: 'Undo',
    onPress() {
      blockNextTap();
      dismissMessage();
      runAction(undo, 'Could not undo that.');
    },
  };
  return <Snackbar key={id} message={text} action={action} />;
}
