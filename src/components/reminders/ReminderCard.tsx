import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openReminderEditor } from '@/components/shared/routes';
import { Caption, Card, Row, Text, Toggle, Touchable } from '@/design-system';
import { isTargetDeleted, type Reminder } from '@/domain/reminders/reminder';
import { formatReminderSchedule, formatReminderTarget } from '@/domain/reminders/reminder-format';
import { hasElapsed } from '@/domain/reminders/trigger';
import { formatTime } from '@/domain/time/date-format';
import { useLocale, useNow } from '@/hooks/use-clock';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { useSupplements } from '@/hooks/use-supplements';

export function ReminderCard({ reminder }: { reminder: Reminder }): ReactNode {
  const { reminders } = useServices();
  const { runAction } = useSnackbar();
  const supplements = useSupplements();
  const now = useNow();
  const locale = useLocale();
  const timeText = formatTime(reminder.time, locale);
  const targetText = formatReminderTarget(reminder, supplements, locale);
  const scheduleText = formatReminderSchedule(reminder, supplements, now, locale);

  function setEnabled(enabled: boolean): void {
    if (enabled && hasElapsed(reminder, now)) openReminderEditor(reminder.id);
    else runAction(() => reminders.setReminderEnabled(reminder.id, enabled));
  }

  return (
    <Card testID="reminder-card">
      <Row gap="md">
        <Touchable
          aria-label={`Edit reminder: ${targetText} at ${timeText}, ${scheduleText}`}
          onPress={() => openReminderEditor(reminder.id)}
          style={styles.link}
        >
          <Text variant="title" color={reminder.enabled ? 'text' : 'secondaryText'}>
            {timeText}
          </Text>
          <Text variant="label">{targetText}</Text>
          <Caption>{scheduleText}</Caption>
        </Touchable>
        <Toggle
          accessibleName={`${targetText} at ${timeText}`}
          checked={reminder.enabled}
          disabled={isTargetDeleted(reminder, supplements)}
          onChange={setEnabled}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
