import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LIFE_STAGE_OPTIONS } from '@/components/profile/profile-options';
import { LinkRow, ListCard, Section } from '@/design-system';
import { NUTRIENTS } from '@/domain/nutrients';
import { calculateAgeYears, formatAge } from '@/domain/targets/age';
import { capitalizeText } from '@/domain/text';
import { useToday } from '@/hooks/use-clock';
import { useTargetSettings } from '@/hooks/use-profile';

export function ProfileSection(): ReactNode {
  const today = useToday();
  const { demographics, overrides } = useTargetSettings();

  const profileParts = [
    capitalizeText(demographics.sex),
    formatAge(calculateAgeYears(demographics.birthDate, today)),
  ];
  const lifeStageOption = LIFE_STAGE_OPTIONS.find(({ value }) => value === demographics.lifeStage);
  if (lifeStageOption && lifeStageOption.value !== 'standard')
    profileParts.push(lifeStageOption.label);

  const targetParts = [`${NUTRIENTS.length - overrides.length} recommended`];
  if (overrides.length > 0) targetParts.push(`${overrides.length} of your own`);

  return (
    <Section title="You">
      <ListCard>
        <LinkRow
          title="Profile"
          subtitle={profileParts.join(' · ')}
          onPress={() => router.navigate('/profile')}
        />
        <LinkRow
          title="Targets"
          subtitle={targetParts.join(' · ')}
          onPress={() => router.navigate('/targets')}
        />
      </ListCard>
    </Section>
  );
}
