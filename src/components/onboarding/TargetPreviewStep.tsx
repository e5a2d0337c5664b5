import { useState, type ReactNode } from 'react';

import { LifeStageSection } from '@/components/profile/LifeStageSection';
import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { Button, LinkRow, ListCard, ListRow, Text } from '@/design-system';
import { formatAmount } from '@/domain/amounts/number-format';
import { getNutrient, NUTRIENTS } from '@/domain/nutrients';
import { getDriGroup } from '@/domain/targets/dri';
import { formatGroupName } from '@/domain/targets/group-format';
import { canSelectLifeStage, type Demographics, type LifeStage } from '@/domain/targets/profile';
import { calculateTarget } from '@/domain/targets/target';
import { useLocale, useToday } from '@/hooks/use-clock';

import { OnboardingStep, type StepPosition } from './OnboardingStep';

const FEATURED_NUTRIENTS = ['iron', 'calcium', 'vitamin-d', 'folate', 'vitamin-c'].map(getNutrient);

interface TargetPreviewStepProps {
  position: StepPosition;
  demographics: Demographics;
  onChangeLifeStage(lifeStage: LifeStage): void;
  onContinue(): void;
}

export function TargetPreviewStep({
  position,
  demographics,
  onChangeLifeStage,
  onContinue,
}: TargetPreviewStepProps): ReactNode {
  const today = useToday();
  const locale = useLocale();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <OnboardingStep
      position={position}
      title="Your daily targets"
      reason={`For ${formatGroupName(getDriGroup(demographics, today))}. You can change any of them later.`}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <ListCard>
        {(showsAll ? NUTRIENTS : FEATURED_NUTRIENTS).map((nutrient) => {
          const { amount } = calculateTarget(nutrient, { demographics, overrides: [] }, today);
          return (
            <ListRow
              key={nutrient.id}
              testID={`preview-row-${nutrient.id}`}
              leading={<NutrientSymbol nutrient={nutrient} />}
              title={nutrient.name}
              trailing={
                <Text variant="subheading">{formatAmount(amount, nutrient.unit, locale)}</Text>
              }
            />
          );
        })}
        <LinkRow
          title={showsAll ? 'Show fewer' : `Show all ${NUTRIENTS.length}`}
          titleColor="action"
          onPress={() => setShowsAll(!showsAll)}
        />
      </ListCard>
      {canSelectLifeStage(demographics, null, today) && (
        <LifeStageSection value={demographics.lifeStage} onChange={onChangeLifeStage} />
      )}
    </OnboardingStep>
  );
}
