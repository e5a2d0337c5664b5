import type { ReactNode } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { Caption, Card, ErrorMessage, Section, Select, Text } from '@/design-system';
import { parseDoseDraft } from '@/domain/amounts/dose-draft';
import { findNutrient, NUTRIENTS } from '@/domain/nutrients';
import type { ReminderTarget } from '@/domain/reminders/reminder';
import { changeDraftTarget, type ReminderDraft } from '@/domain/reminders/reminder-draft';
import { formatServings } from '@/domain/supplements/supplement-format';
import { useLocale } from '@/hooks/use-clock';
import { useSupplements } from '@/hooks/use-supplements';

const PLACEHOLDER_OPTION = { value: '', label: 'Choose a supplement or nutrient' };

export function createTargetFromId(targetId: string): ReminderTarget | null {
  if (targetId === PLACEHOLDER_OPTION.value) return null;
  return { targetType: findNutrient(targetId) ? 'nutrient' : 'supplement', targetId };
}

interface ReminderTargetSectionProps {
  draft: ReminderDraft;
  errorMessage: string | null;
  onChange(draft: ReminderDraft): void;
}

export function ReminderTargetSection({
  draft,
  errorMessage,
  onChange,
}: ReminderTargetSectionProps): ReactNode {
  const locale = useLocale();
  const supplements = useSupplements();
  const targetId = draft.target?.targetId ?? PLACEHOLDER_OPTION.value;
  const nutrient = findNutrient(targetId);
  const supplement = supplements.find(({ id }) => id === targetId);
  const options = [...supplements, ...NUTRIENTS].map(({ id, name }) => ({
    value: id,
    label:
      !findNutrient(id) && NUTRIENTS.some((item) => item.name === name)
        ? `${name} (supplement)`
        : name,
  }));

  return (
    <Section title="Remind me to take">
      <Card>
        <Select
          accessibleName="Supplement or nutrient"
          options={[PLACEHOLDER_OPTION, ...options]}
          value={nutrient || supplement ? targetId : PLACEHOLDER_OPTION.value}
          onChange={(id) => onChange(changeDraftTarget(draft, createTargetFromId(id)))}
        />
        <ErrorMessage message={errorMessage} />
        {supplement && (
          <Caption>{`“Log” on the notification records ${formatServings(supplement.servingsPerLog, locale)}.`}</Caption>
        )}
        {nutrient && draft.dose && (
          <>
            <Text aria-hidden variant="smallLabel" color="secondaryText">
              Amount (optional)
            </Text>
            <AmountField
              nutrient={nutrient}
              draft={draft.dose}
              parsed={parseDoseDraft(nutrient, draft.dose, locale)}
              onChange={(dose) => onChange({ ...draft, dose })}
            />
            <Caption>
              With an amount, you can log it from the notification. Without one, the notification
              opens the app.
            </Caption>
          </>
        )}
      </Card>
    </Section>
  );
}
