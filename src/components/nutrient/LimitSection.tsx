import type { ReactNode } from 'react';

import { Caption, Card, Section, Text } from '@/design-system';
import { formatDose } from '@/domain/amounts/dose-format';
import { formatAmount } from '@/domain/amounts/number-format';
import type { NutrientProgress } from '@/domain/intake/progress';
import { formatGroupName } from '@/domain/targets/group-format';
import { getLimitScope } from '@/domain/targets/upper-limit';
import { useLocale } from '@/hooks/use-clock';

interface LimitSectionProps {
  progress: NutrientProgress;
  dayPhrase: string;
}

export function LimitSection({ progress, dayPhrase }: LimitSectionProps): ReactNode {
  const locale = useLocale();
  const { nutrient, limit, group } = progress.target;
  const scope = getLimitScope(nutrient);
  const hasUncertainAmount = !scope.includesFood && progress.externalTotal > 0;
  return (
    <Section title="Upper limit" testID="limit-section">
      {limit ? (
        <Card gap="xs">
          <Text variant="label">{`${formatDose(nutrient, limit, locale)} a day`}</Text>
          <Caption>{`${scope.description} A clinician may prescribe more to treat a deficiency.`}</Caption>
          <Caption color="text">
            {`${formatAmount(progress.limitTotal, nutrient.unit, locale)} counted toward it ${dayPhrase}.`}
            {hasUncertainAmount &&
              ` Another ${formatAmount(progress.externalTotal, nutrient.unit, locale)} came from other apps, which do not say whether it was food.`}
          </Caption>
        </Card>
      ) : (
        <Card gap="xs">
          <Text variant="label">No limit has been set</Text>
          <Caption>{`There is too little evidence to set one for ${formatGroupName(group)}. That does not make every dose safe.`}</Caption>
        </Card>
      )}
    </Section>
  );
}
