import type { ReactNode } from 'react';

import { LimitBadge, NutrientBar } from '@/components/shared/ProgressParts';
import { Caption, Card, Column, Row, Section, Text } from '@/design-system';
import { formatAmount } from '@/domain/amounts/number-format';
import { calculateProgress } from '@/domain/intake/progress';
import { formatPercent } from '@/domain/intake/progress-format';
import { getNutrient } from '@/domain/nutrients';
import { calculateLoggedDose, type IngredientInput } from '@/domain/supplements/supplement';
import { calculateTarget } from '@/domain/targets/target';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useTargetSettings } from '@/hooks/use-profile';

interface SupplementPreviewProps {
  ingredients: readonly IngredientInput[];
  servingsPerLog: number;
}

export function SupplementPreview({
  ingredients,
  servingsPerLog,
}: SupplementPreviewProps): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const settings = useTargetSettings();
  const entries = ingredients.map((ingredient) => calculateLoggedDose(ingredient, servingsPerLog));
  const nutrients = [...new Set(entries.map(({ nutrientId }) => getNutrient(nutrientId)))];
  const progressList = nutrients.map((nutrient) =>
    calculateProgress(calculateTarget(nutrient, settings, today), { entries, externalIntakes: [] }),
  );
  if (progressList.length === 0) return null;

  return (
    <Section title="One log gives you">
      <Card>
        {progressList.map((progress) => {
          const { nutrient } = progress.target;
          return (
            <Column key={nutrient.id} gap="xs" testID={`preview-row-${nutrient.id}`}>
              <Row wrap spaceBetween gap="xxs">
                <Text variant="label">{nutrient.name}</Text>
                <Caption>{`${formatAmount(progress.total, nutrient.unit, locale)} · ${formatPercent(progress, locale)} of target`}</Caption>
              </Row>
              <NutrientBar progress={progress} />
              <LimitBadge status={progress.limitStatus} />
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}
