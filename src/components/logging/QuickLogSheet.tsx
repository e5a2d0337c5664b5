import { useState, type ReactNode } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { NutrientSelect } from '@/components/fields/NutrientSelect';
import { TimeField } from '@/components/fields/TimeField';
import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { RouteSheet } from '@/components/shell/RouteSheet';
import {
  changeDraftNutrient,
  createEmptyDoseDraft,
  parseDoseDraft,
} from '@/domain/amounts/dose-draft';
import { calculateProgress } from '@/domain/intake/progress';
import { formatProgressPhrase } from '@/domain/intake/progress-format';
import { getInlineName, getNutrient, type Nutrient } from '@/domain/nutrients';
import { formatDayPhrase } from '@/domain/time/date-format';
import type { DayKey } from '@/domain/time/days';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useEntryActions } from '@/hooks/use-entry-actions';
import { useDaySnapshot } from '@/hooks/use-intake-queries';
import { useTarget } from '@/hooks/use-profile';
import { useQuickLogTime } from '@/hooks/use-quick-log-time';
import { useSubmission } from '@/hooks/use-submission';
import { useViewedDay } from '@/hooks/use-viewed-day';

import { RecentDoseChips } from './RecentDoseChips';
import { SaveFooter } from './SaveFooter';

const DEFAULT_NUTRIENT = getNutrient('vitamin-d');

interface QuickLogSheetProps {
  /** Without it, the sheet offers a nutrient picker. */
  fixedNutrient?: Nutrient;
  /** Defaults to the viewed day. */
  dayKey?: DayKey;
}

export function QuickLogSheet({ fixedNutrient, dayKey }: QuickLogSheetProps): ReactNode {
  const today = useToday();
  const locale = useLocale();
  const viewedDay = useViewedDay();
  const closeScreen = useCloseScreen();
  const { logNutrient } = useEntryActions();
  const { errorMessage, submit } = useSubmission();
  const [nutrient, setNutrient] = useState(fixedNutrient ?? DEFAULT_NUTRIENT);
  const [draft, setDraft] = useState(createEmptyDoseDraft(nutrient));
  const time = useQuickLogTime(dayKey ?? viewedDay);
  const target = useTarget(nutrient, time.dayKey);
  const records = useDaySnapshot(time.dayKey);
  if (!records) return null;

  const parsed = parseDoseDraft(nutrient, draft, locale);
  const dose = parsed.status === 'valid' ? { ...parsed.dose, nutrientId: nutrient.id } : null;
  const progress = calculateProgress(target, records);
  const preview = dose
    ? calculateProgress(target, { ...records, entries: [...records.entries, dose] })
    : progress;
  const canSave = dose !== null && time.isValid;

  function changeNutrient(nextNutrient: Nutrient): void {
    setNutrient(nextNutrient);
    setDraft(changeDraftNutrient(draft, nextNutrient));
  }

  function saveEntry(): void {
    if (!canSave) return;
    submit(async () => {
      await logNutrient(dose, time.getEntryTime());
      closeScreen();
    });
  }

  const dayPhrase =
    time.dayKey === today ? 'so far today' : formatDayPhrase(time.dayKey, today, locale);
  return (
    <RouteSheet
      title={`Log ${getInlineName(nutrient)}`}
      subtitle={`${formatProgressPhrase(progress, locale)} ${dayPhrase}`}
      leading={<NutrientSymbol nutrient={nutrient} />}
      footer={
        <SaveFooter
          preview={preview}
          errorMessage={errorMessage}
          canSave={canSave}
          onSave={saveEntry}
        />
      }
    >
      {!fixedNutrient && <NutrientSelect nutrient={nutrient} onChange={changeNutrient} />}
      <AmountField
        nutrient={nutrient}
        draft={draft}
        parsed={parsed}
        onChange={setDraft}
        onSubmit={saveEntry}
        focusOnMount={fixedNutrient !== undefined}
      />
      <RecentDoseChips
        key={nutrient.id}
        nutrientId={nutrient.id}
        draft={draft}
        onSelect={setDraft}
      />
      <TimeField draft={time.draft} onChange={time.changeDraft} onFocus={time.freezeDraft} />
    </RouteSheet>
  );
}
