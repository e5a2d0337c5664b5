import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReminderEditorScreen } from '@/components/reminders/ReminderEditorScreen';

export default function ReminderEditorRoute(): ReactNode {
  const { reminderId, targetId } = useLocalSearchParams<{
    reminderId: string;
    targetId?: string;
  }>();
  return <ReminderEditorScreen key={reminderId} reminderId={reminderId} targetId={targetId} />;
}
