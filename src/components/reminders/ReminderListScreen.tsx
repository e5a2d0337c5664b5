import type { ReactNode } from 'react';

import { openNewReminder } from '@/components/shared/routes';
import { TabScreen } from '@/components/shell/AppScreen';
import {
  Button,
  EmptyState,
  Header,
  Icon,
  LinkRow,
  ListCard,
  Notice,
  ScrollContent,
} from '@/design-system';
import type { Reminder } from '@/domain/reminders/reminder';
import { findCapacityError } from '@/domain/reminders/reminder-validation';
import { useReminders } from '@/hooks/use-reminders';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';

import { PermissionBanner, SETTINGS_FAILURE_MESSAGE } from './PermissionBanner';
import { ReminderCard } from './ReminderCard';

function ReminderList({ reminders }: { reminders: Reminder[] }): ReactNode {
  const { maxPendingCount, hasExactAlarmSettings, openExactAlarmSettings } =
    useServices().reminders;
  const { runAction } = useSnackbar();
  const hasReminders = reminders.length > 0;
  const capacityError = findCapacityError(reminders, maxPendingCount);
  return (
    <ScrollContent>
      <PermissionBanner hasReminders={hasReminders} />
      {capacityError !== null && <Notice tone="danger" icon="warning" message={capacityError} />}
      {!hasReminders && (
        <EmptyState
          icon="reminder"
          title="No reminders yet"
          message="Get a nudge at the right time, and log your dose straight from the notification."
        >
          <Button label="Create a reminder" variant="secondary" onPress={openNewReminder} />
        </EmptyState>
      )}
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
      {hasReminders && hasExactAlarmSettings && (
        <ListCard>
          <LinkRow
            leading={<Icon name="time" />}
            title="Reminders arriving late?"
            subtitle="Allow “Alarms & reminders” for Modicum."
            onPress={() => runAction(openExactAlarmSettings, SETTINGS_FAILURE_MESSAGE)}
          />
        </ListCard>
      )}
    </ScrollContent>
  );
}

export function ReminderListScreen(): ReactNode {
  const reminders = useReminders();
  const newButton = (
    <Button
      label="New"
      accessibleName="New reminder"
      icon="add"
      compact
      onPress={openNewReminder}
    />
  );
  return (
    <TabScreen header={<Header title="Reminders" action={newButton} />}>
      {reminders && <ReminderList reminders={reminders} />}
    </TabScreen>
  );
}
