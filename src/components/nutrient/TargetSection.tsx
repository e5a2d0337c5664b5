import type { ReactNode } from 'react';

import { openTargetEditor } from '@/components/shared/routes';
import { DriChangeNotice } from '@/components/targets/DriChangeNotice';
import { Button, Card, ListRow, Section, Text } from '@/design-system';
import { formatDose } from '@/domain/amounts/dose-format';
import { formatAmount } from '@/domain/amounts/number-format';
import type { Target } from '@/domain/targets/target';
import { formatBasisForGroup } from '@/domain/targets/target-format';
import { useLocale } from '@/hooks/use-clock';

const BASIS_EXPLANATIONS = {
  rda: 'A Recommended Dietary Allowance covers the needs of nearly all healthy people in your group, from food and supplements together.',
  ai: 'An Adequate Intake is an amount assumed to be enough for healthy people in your group. It is used when there is too little evidence to set a Recommended Dietary Allowance.',
};

export function TargetSection({ target }: { target: Target }): ReactNode {
  const locale = useLocale();
  const { nutrient, override, recommendation } = target;
  const recommendedText = formatAmount(recommendation.amount, nutrient.unit, locale);
  const basisText = formatBasisForGroup(target);
  return (
    <Section title="Your target" testID="target-section">
      <Card>
        <ListRow
          flush
          title={`${override ? formatDose(nutrient, override, locale) : recommendedText} a day`}
          subtitle={
            override ? `Your own target. The ${basisText} is ${recommendedText}.` : basisText
          }
          trailing={
            <Button
              label="Edit target"
              variant="secondary"
              compact
              onPress={() => openTargetEditor(nutrient.id)}
            />
          }
        />
        <DriChangeNotice nutrient={nutrient} />
        <Text color="secondaryText">{BASIS_EXPLANATIONS[recommendation.basis]}</Text>
      </Card>
    </Section>
  );
}
