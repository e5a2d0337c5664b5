import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { DiscardDialog } from '@/components/shared/DiscardDialog';
import { EditorFooter } from '@/components/shared/EditorFooter';
import { StackScreen } from '@/components/shell/AppScreen';
import { ScrollContent } from '@/design-system';
import type { Reminder, ReminderTarget } from '@/domain/reminders/reminder';
import {
  createNewReminderDraft,
  createReminderDraft,
  parseReminderDraft,
} from '@/domain/reminders/reminder-draft';
import { formatReminderSchedule } from '@/domain/reminders/reminder-format';
import { formatTime } from '@/domain/time/date-format';
import { useLocale, useNow } from '@/hooks/use-clock';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { useSubmission } from '@/hooks/use-submission';
import { useSupplements } from '@/hooks/use-supplements';

import { ReminderScheduleSection } from './ReminderScheduleSection';
import { ReminderTargetSection } from './ReminderTargetSection';

interface ReminderFormProps {
  reminder: Reminder | null;
  /** Used only when reminder is null. */
  initialTarget: ReminderTarget | null;
}

export function ReminderForm({ reminder, initialTarget }: ReminderFormProps): ReactNode {
  const { reminders } = useServices();
  const now = useNow();
  const locale = useLocale();
  const supplements = useSupplements();
  const { showMessage } = useSnackbar();
  const { errorMessage, submit } = useSubmission();
  const [initialDraft] = useState(() =>
    reminder
      ? createReminderDraft(reminder, now, locale)
      : createNewReminderDraft(initialTarget, now, locale),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const guard = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(initialDraft));
  const { input, errors } = parseReminderDraft(draft, supplements, now, locale);
  const visibleErrors = wasSubmitted ? errors : null;

  function revealFirstError(): void {
    setWasSubmitted(true);
    if (errors.target || errors.dose) scrollViewRef.current?.scrollTo({ y: 0 });
    else scrollViewRef.current?.scrollToEnd();
  }

  function saveReminder(): void {
    if (!input) return revealFirstError();
    submit(async () => {
      const saved = await reminders.saveReminder(input, reminder?.id);
      const isGranted = (await reminders.getPermission()) === 'granted';
      showMessage(
        isGranted
          ? `Reminder set for ${formatTime(saved.time, locale)}. ${formatReminderSchedule(saved, supplements, now, locale)}`
          : 'Reminder saved. It starts once you allow notifications.',
      );
      guard.closeScreen();
    });
  }

  const deletion = reminder && {
    title: 'Delete this reminder?',
    message: 'What you have logged from it stays in your history.',
    confirmLabel: 'Delete reminder',
    onConfirm: () => submit(() => reminders.deleteReminder(reminder.id).then(guard.closeScreen)),
  };

  return (
    <StackScreen
      title={reminder ? 'Edit reminder' : 'New reminder'}
      footer={
        <EditorFooter errorMessage={errorMessage} onSave={saveReminder} deletion={deletion} />
      }
    >
      <ScrollContent ref={scrollViewRef}>
        <ReminderTargetSection
          draft={draft}
          errorMessage={visibleErrors?.target ?? null}
          onChange={setDraft}
        />
        <ReminderScheduleSection draft={draft} errors={visibleErrors} onChange={setDraft} />
      </ScrollContent>
      <DiscardDialog guard={guard} />
    </StackScreen>
  );
}
