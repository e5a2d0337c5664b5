import type { ReactNode } from 'react';

import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { ListCard, ListRow, Notice, Section, Text } from '@/design-system';
import { formatAmount, formatNumber } from '@/domain/amounts/number-format';
import { getDriGroup } from '@/domain/targets/dri';
import { formatGroupName } from '@/domain/targets/group-format';
import type { Demographics } from '@/domain/targets/profile';
import { listProfileChanges, type DriChange } from '@/domain/targets/target-changes';
import { capitalizeText, formatCount } from '@/domain/text';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useTargetSettings } from '@/hooks/use-profile';

function ChangeSection({ title, changes }: { title: string; changes: DriChange[] }): ReactNode {
  const locale = useLocale();
  if (changes.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {changes.map(({ nutrient, previousAmount, nextAmount, override }) => {
          const changeText = `${formatNumber(previousAmount, locale)} → ${formatAmount(nextAmount, nutrient.unit, locale)}`;
          return (
            <ListRow
              key={nutrient.id}
              testID={`change-row-${nutrient.id}`}
              leading={<NutrientSymbol nutrient={nutrient} small />}
              title={nutrient.name}
              subtitle={override ? `Recommended ${changeText}` : undefined}
              trailing={
                <Text variant="label">
                  {override ? formatAmount(override.amount, nutrient.unit, locale) : changeText}
                </Text>
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

export function ProfileChangePreview({
  edited,
  isDirty,
}: {
  edited: Demographics;
  isDirty: boolean;
}): ReactNode {
  const today = useToday();
  const changes = listProfileChanges(useTargetSettings(), edited, today);
  const targetChanges = changes.filter(({ override }) => !override);
  const effectText =
    targetChanges.length > 0
      ? `Saving changes ${formatCount(targetChanges.length, 'target')}.`
      : 'Saving changes none of your targets.';
  return (
    <>
      <Notice
        title={capitalizeText(formatGroupName(getDriGroup(edited, today)))}
        message={isDirty ? effectText : 'Your recommended amounts come from this group.'}
      />
      <ChangeSection
        title="Your own targets stay in place"
        changes={changes.filter(({ override }) => override)}
      />
      <ChangeSection title="Targets that change" changes={targetChanges} />
    </>
  );
}
