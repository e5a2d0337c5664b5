import type { ReactNode } from 'react';

import { Button, ErrorMessage, Icon, ListCard, ListRow, type IconName } from '@/design-system';
import { SNOOZE_MINUTES } from '@/domain/reminders/reminder';
import { useSubmission } from '@/hooks/use-submission';

import { OnboardingStep, type StepPosition } from './OnboardingStep';

interface PermissionText {
  title: string;
  reason: string;
  allowLabel: string;
  benefits: { icon: IconName; title: string; subtitle: string }[];
}

export const HEALTH_TEXT: PermissionText = {
  title: 'Sync with your health app?',
  reason: 'This is optional, and you can turn it on later in Settings.',
  allowLabel: 'Allow health access',
  benefits: [
    {
      icon: 'health',
      title: 'Count what you eat',
      subtitle: 'Vitamins and minerals from your food apps add to your progress.',
    },
    {
      icon: 'supplement',
      title: 'Keep one record',
      subtitle: 'What you log here is saved to your phone’s health app too.',
    },
    {
      icon: 'locked',
      title: 'Nutrition only',
      subtitle: 'Modicum asks for no other health data, and never goes online.',
    },
  ],
};

export const NOTIFICATION_TEXT: PermissionText = {
  title: 'Would you like reminders?',
  reason: 'This is optional. If you skip it, Modicum asks when you save your first reminder.',
  allowLabel: 'Allow notifications',
  benefits: [
    {
      icon: 'reminder',
      title: 'Only the ones you set',
      subtitle: 'Daily, on chosen weekdays, or just once.',
    },
    {
      icon: 'done',
      title: 'Log from the notification',
      subtitle: 'One tap records your dose, without opening the app.',
    },
    { icon: 'time', title: 'Not now?', subtitle: `Snooze it for ${SNOOZE_MINUTES} minutes.` },
  ],
};

interface PermissionStepProps {
  position: StepPosition;
  text: PermissionText;
  requestPermission(): Promise<unknown>;
  /** Called after any answer, and after Skip. */
  onContinue(): void | Promise<void>;
}

export function PermissionStep({
  position,
  text,
  requestPermission,
  onContinue,
}: PermissionStepProps): ReactNode {
  const { errorMessage, submit } = useSubmission();
  const footer = (
    <>
      <ErrorMessage message={errorMessage} />
      <Button
        label={text.allowLabel}
        onPress={() => submit(() => requestPermission().then(onContinue))}
      />
      <Button label="Skip" variant="plain" onPress={() => submit(async () => onContinue())} />
    </>
  );
  return (
    <OnboardingStep position={position} title={text.title} reason={text.reason} footer={footer}>
      <ListCard>
        {text.benefits.map(({ icon, ...benefit }) => (
          <ListRow key={icon} leading={<Icon name={icon} color="action" />} {...benefit} />
        ))}
      </ListCard>
    </OnboardingStep>
  );
}
