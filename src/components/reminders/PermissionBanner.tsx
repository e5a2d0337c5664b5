import type { ReactNode } from 'react';

import { Button, Notice } from '@/design-system';
import { useNotificationPermission } from '@/hooks/use-reminders';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';

export const SETTINGS_FAILURE_MESSAGE = 'Could not open your phone’s settings.';

export function PermissionBanner({ hasReminders }: { hasReminders: boolean }): ReactNode {
  const { reminders } = useServices();
  const { runAction } = useSnackbar();
  const permission = useNotificationPermission();
  const canPrompt = permission === 'undetermined' && hasReminders;
  if (permission !== 'denied' && !canPrompt) return null;
  return (
    <Notice
      tone="danger"
      icon="remindersOff"
      title="Notifications are off"
      message="Your reminders are saved, and will start once you allow notifications."
    >
      <Button
        label={canPrompt ? 'Allow notifications' : 'Open settings'}
        variant="raised"
        compact
        onPress={() =>
          runAction(
            canPrompt ? reminders.requestPermission : reminders.openSystemSettings,
            SETTINGS_FAILURE_MESSAGE,
          )
        }
      />
    </Notice>
  );
}
