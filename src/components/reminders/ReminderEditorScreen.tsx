import type { ReactNode } from 'react';

import { NEW_RECORD_ID } from '@/components/shared/routes';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useReminderSnapshot } from '@/hooks/use-reminders';

import { ReminderForm } from './ReminderForm';
import { createTargetFromId } from './ReminderTargetSection';

interface ReminderEditorScreenProps {
  reminderId: string;
  /** Preselects the target of a new reminder. */
  targetId?: string;
}

export function ReminderEditorScreen({
  reminderId,
  targetId = '',
}: ReminderEditorScreenProps): ReactNode {
  const reminders = useReminderSnapshot();
  if (!reminders) return null;
  const reminder = reminders.find(({ id }) => id === reminderId) ?? null;
  if (!reminder && reminderId !== NEW_RECORD_ID) return <NotFoundScreen />;
  return <ReminderForm reminder={reminder} initialTarget={createTargetFromId(targetId)} />;
}
