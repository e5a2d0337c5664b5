import { useState, type ReactNode } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { DayTotalCard } from '@/components/nutrient/DayTotalCard';
import { DiscardDialog } from '@/components/shared/DiscardDialog';
import { StackScreen } from '@/components/shell/AppScreen';
import { Button, Card, ErrorMessage, Notice, ScrollContent, Section } from '@/design-system';
import { createDose } from '@/domain/amounts/dose';
import { areDoseDraftsEqual, createDoseDraft, parseDoseDraft } from '@/domain/amounts/dose-draft';
import { formatAmount } from '@/domain/amounts/number-format';
import { calculateProgress } from '@/domain/intake/progress';
import type { Nutrient } from '@/domain/nutrients';
import { findOutdatedDriAmount } from '@/domain/targets/target';
import { getLimitScope, isDoseAboveLimit } from '@/domain/targets/upper-limit';
import { formatDayLabel } from '@/domain/time/date-format';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useTarget } from '@/hooks/use-profile';
import { useResetOverride } from '@/hooks/use-reset-override';
import { useServices } from '@/hooks/use-services';
import { useSubmission } from '@/hooks/use-submission';
import { useViewedDay, useViewedDayRecords } from '@/hooks/use-viewed-day';

import { DriChangeNotice } from './DriChangeNotice';
import { TargetReferenceCard } from './TargetReferenceCard';

function DayPreview({
  nutrient,
  targetAmount,
}: {
  nutrient: Nutrient;
  targetAmount: number;
}): ReactNode {
  const viewedDay = useViewedDay();
  const dayLabel = formatDayLabel(viewedDay, useToday(), useLocale());
  const target = { ...useTarget(nutrient, viewedDay), amount: targetAmount };
  const progress = calculateProgress(target, useViewedDayRecords());
  return <DayTotalCard label={`${dayLabel} with this target`} progress={progress} />;
}

function formatAboveLimitNote(nutrient: Nutrient): string {
  const condition = getLimitScope(nutrient).includesFood ? '' : ' if it all comes from supplements';
  return `This is above the upper limit${condition}. You can still save it, for example if a clinician advised it.`;
}

export function TargetEditScreen({ nutrient }: { nutrient: Nutrient }): ReactNode {
  const { profile } = useServices();
  const locale = useLocale();
  const resetOverride = useResetOverride();
  const { errorMessage, submit } = useSubmission();
  const target = useTarget(nutrient, useToday());
  const { override, recommendation, limit } = target;
  const [initialDraft] = useState(
    createDoseDraft(override ?? createDose(nutrient, recommendation.amount), locale),
  );
  const [draft, setDraft] = useState(initialDraft);

  const isDirty = !areDoseDraftsEqual(draft, initialDraft);
  const guard = useDiscardGuard(isDirty);
  const parsed = parseDoseDraft(nutrient, draft, locale);
  const dose = parsed.status === 'valid' ? parsed.dose : null;
  // Saving an unchanged override acknowledges a changed DRI value.
  const canSave = dose !== null && (isDirty || findOutdatedDriAmount(target) !== null);
  const isOwnAmount = isDirty || override !== null;

  function submitAndClose(action: () => Promise<void>): void {
    submit(() => action().then(guard.closeScreen));
  }

  function saveOverride(): void {
    if (canSave) submitAndClose(() => profile.saveOverride(nutrient.id, dose));
  }

  const footer = (
    <>
      <ErrorMessage message={errorMessage} />
      <Button label="Save" disabled={!canSave} onPress={saveOverride} />
    </>
  );

  return (
    <StackScreen title={`${nutrient.name} target`} footer={footer}>
      <ScrollContent>
        <DayPreview nutrient={nutrient} targetAmount={dose?.amount ?? target.amount} />
        <Section title="Your own daily target">
          <Card>
            <AmountField
              nutrient={nutrient}
              draft={draft}
              parsed={parsed}
              onChange={setDraft}
              onSubmit={saveOverride}
            />
            {isOwnAmount && dose && isDoseAboveLimit(nutrient, dose, limit) && (
              <Notice tone="neutral" icon="warning" message={formatAboveLimitNote(nutrient)} />
            )}
            <DriChangeNotice nutrient={nutrient} />
          </Card>
        </Section>
        <TargetReferenceCard
          target={target}
          onSelectSuggestion={(suggested) => setDraft(createDoseDraft(suggested, locale))}
        />
        {override && (
          <Button
            label={`Reset to ${formatAmount(recommendation.amount, nutrient.unit, locale)}`}
            variant="secondary"
            onPress={() => submitAndClose(() => resetOverride(override))}
          />
        )}
      </ScrollContent>
      <DiscardDialog guard={guard} />
    </StackScreen>
  );
}
