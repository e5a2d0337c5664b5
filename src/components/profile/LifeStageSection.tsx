import type { ReactNode } from 'react';

import { Section, SegmentedControl } from '@/design-system';
import type { LifeStage } from '@/domain/targets/profile';

import { LIFE_STAGE_OPTIONS } from './profile-options';

export function LifeStageSection(props: {
  value: LifeStage;
  onChange(lifeStage: LifeStage): void;
}): ReactNode {
  return (
    <Section title="Pregnant or breastfeeding? (optional)">
      <SegmentedControl accessibleName="Life stage" options={LIFE_STAGE_OPTIONS} {...props} />
    </Section>
  );
}
