import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import {
  clearInapplicableLifeStage,
  parseBirthDate,
  type LifeStage,
  type Sex,
} from '@/domain/targets/profile';
import { EMPTY_DATE_DRAFT } from '@/domain/time/date-draft';
import { useToday } from '@/hooks/use-clock';
import { useServices } from '@/hooks/use-services';

import { BirthDateStep } from './BirthDateStep';
import { HEALTH_TEXT, NOTIFICATION_TEXT, PermissionStep } from './PermissionStep';
import { SexStep } from './SexStep';
import { TargetPreviewStep } from './TargetPreviewStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = ['welcome', 'birthDate', 'sex', 'targets', 'health', 'notifications'] as const;

export function OnboardingScreen(): ReactNode {
  const services = useServices();
  const today = useToday();
  const [stepIndex, setStepIndex] = useState(0);
  const [dateDraft, setDateDraft] = useState(EMPTY_DATE_DRAFT);
  const [sex, setSex] = useState<Sex | null>(null);
  const [lifeStage, setLifeStage] = useState<LifeStage>('standard');

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  const step = STEPS[stepIndex];
  const position = {
    stepNumber: stepIndex,
    stepCount: STEPS.length - 1,
    onBack: () => setStepIndex(stepIndex - 1),
  };
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const birthDate = parseBirthDate(dateDraft, today);

  if (step === 'welcome') return <WelcomeStep onContinue={showNextStep} />;
  if (step === 'birthDate' || !birthDate.isValid) {
    return (
      <BirthDateStep
        position={position}
        draft={dateDraft}
        isValid={birthDate.isValid}
        onChange={setDateDraft}
        onContinue={showNextStep}
      />
    );
  }
  if (step === 'sex' || sex === null) {
    return <SexStep position={position} sex={sex} onChange={setSex} onContinue={showNextStep} />;
  }

  const demographics = clearInapplicableLifeStage(
    { birthDate: birthDate.value, sex, lifeStage },
    null,
    today,
  );
  if (step === 'targets') {
    return (
      <TargetPreviewStep
        position={position}
        demographics={demographics}
        onChangeLifeStage={setLifeStage}
        onContinue={showNextStep}
      />
    );
  }
  if (step === 'health') {
    return (
      <PermissionStep
        key={step}
        position={position}
        text={HEALTH_TEXT}
        requestPermission={services.health.requestAccess}
        onContinue={showNextStep}
      />
    );
  }
  return (
    <PermissionStep
      key={step}
      position={position}
      text={NOTIFICATION_TEXT}
      requestPermission={services.reminders.requestPermission}
      onContinue={() => services.profile.saveDemographics(demographics)}
    />
  );
}
