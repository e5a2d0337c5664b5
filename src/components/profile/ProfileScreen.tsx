import { useState, type ReactNode } from 'react';

import { DiscardDialog } from '@/components/shared/DiscardDialog';
import { StackScreen } from '@/components/shell/AppScreen';
import {
  Button,
  Card,
  ErrorMessage,
  ScrollContent,
  Section,
  SegmentedControl,
} from '@/design-system';
import {
  canSelectLifeStage,
  clearInapplicableLifeStage,
  parseBirthDate,
  type Demographics,
} from '@/domain/targets/profile';
import { createDateDraft } from '@/domain/time/date-draft';
import { useToday } from '@/hooks/use-clock';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useTargetSettings } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useSubmission } from '@/hooks/use-submission';

import { BirthDateField } from './BirthDateField';
import { LifeStageSection } from './LifeStageSection';
import { SEX_OPTIONS } from './profile-options';
import { ProfileChangePreview } from './ProfileChangePreview';

export function ProfileScreen(): ReactNode {
  const services = useServices();
  const today = useToday();
  const stored = useTargetSettings().demographics;
  const [dateDraft, setDateDraft] = useState(createDateDraft(stored.birthDate));
  const [sex, setSex] = useState(stored.sex);
  const [lifeStage, setLifeStage] = useState(stored.lifeStage);
  const { errorMessage, submit } = useSubmission();

  const birthDate = parseBirthDate(dateDraft, today);
  const edited = birthDate.isValid
    ? clearInapplicableLifeStage({ birthDate: birthDate.value, sex, lifeStage }, stored, today)
    : null;
  const isDirty =
    edited?.birthDate !== stored.birthDate ||
    edited.sex !== stored.sex ||
    edited.lifeStage !== stored.lifeStage;
  const guard = useDiscardGuard(isDirty);

  async function saveProfile(demographics: Demographics): Promise<void> {
    await services.profile.saveDemographics(demographics);
    guard.closeScreen();
  }

  const footer = (
    <>
      <ErrorMessage message={errorMessage} />
      <Button
        label="Save"
        disabled={!edited || !isDirty}
        onPress={() => edited && submit(() => saveProfile(edited))}
      />
    </>
  );

  return (
    <StackScreen title="Profile" footer={footer}>
      <ScrollContent>
        <Section title="Birth date">
          <Card>
            <BirthDateField draft={dateDraft} onChange={setDateDraft} reportsIncompleteDate />
          </Card>
        </Section>
        <Section title="Biological sex">
          <SegmentedControl
            accessibleName="Biological sex"
            options={SEX_OPTIONS}
            value={sex}
            onChange={setSex}
          />
        </Section>
        {edited && canSelectLifeStage(edited, stored, today) && (
          <LifeStageSection value={lifeStage} onChange={setLifeStage} />
        )}
        {edited && <ProfileChangePreview edited={edited} isDirty={isDirty} />}
      </ScrollContent>
      <DiscardDialog guard={guard} />
    </StackScreen>
  );
}
