import { useState, type ReactNode } from 'react';

import { BirthDateField } from '@/components/profile/BirthDateField';
import { Button } from '@/design-system';
import type { DateDraft } from '@/domain/time/date-draft';

import { OnboardingStep, type StepPosition } from './OnboardingStep';

interface BirthDateStepProps {
  position: StepPosition;
  draft: DateDraft;
  isValid: boolean;
  onChange(draft: DateDraft): void;
  onContinue(): void;
}

export function BirthDateStep({
  position,
  draft,
  isValid,
  onChange,
  onContinue,
}: BirthDateStepProps): ReactNode {
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const submitDate = (): void => (isValid ? onContinue() : setWasSubmitted(true));
  return (
    <OnboardingStep
      position={position}
      title="When were you born?"
      reason="What you need changes with age. Your targets will move with you."
      footer={<Button label="Continue" onPress={submitDate} />}
    >
      <BirthDateField
        draft={draft}
        reportsIncompleteDate={wasSubmitted}
        onChange={onChange}
        onSubmit={submitDate}
      />
    </OnboardingStep>
  );
}
