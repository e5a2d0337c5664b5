import { useState, type ReactNode } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { RouteSheet } from '@/components/shell/RouteSheet';
import { areDoseDraftsEqual, createDoseDraft, parseDoseDraft } from '@/domain/amounts/dose-draft';
import type { IntakeEntry } from '@/domain/intake/entry';
import { formatEntrySource } from '@/domain/intake/entry-format';
import { calculateProgress } from '@/domain/intake/progress';
import { getInlineName, getNutrient } from '@/domain/nutrients';
import { useLocale } from '@/hooks/use-clock';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useEntryActions } from '@/hooks/use-entry-actions';
import { useEntryTimeEditor } from '@/hooks/use-entry-time-editor';
import { useDaySnapshot } from '@/hooks/use-intake-queries';
import { useTarget } from '@/hooks/use-profile';
import { useSubmission } from '@/hooks/use-submission';

import { EntryTimeFields } from './EntryTimeFields';
import { SaveFooter } from './SaveFooter';

export function EditEntrySheet({ entry }: { entry: IntakeEntry }): ReactNode {
  const nutrient = getNutrient(entry.nutrientId);
  const { editEntry } = useEntryActions();
  const locale = useLocale();
  const closeScreen = useCloseScreen();
  const { errorMessage, submit } = useSubmission();
  const storedDraft = createDoseDraft(entry, locale);
  const [draft, setDraft] = useState(storedDraft);
  const timeEditor = useEntryTimeEditor(entry);
  const target = useTarget(nutrient, timeEditor.dayKey);
  const records = useDaySnapshot(timeEditor.dayKey);
  if (!records) return null;

  const parsed = parseDoseDraft(nutrient, draft, locale);
  const dose = parsed.status === 'valid' ? parsed.dose : undefined;
  const isDirty = timeEditor.editedTime !== undefined || !areDoseDraftsEqual(draft, storedDraft);
  const canSave = isDirty && dose !== undefined && timeEditor.isValid;
  const otherEntries = records.entries.filter(({ id }) => id !== entry.id);
  const preview = calculateProgress(target, {
    ...records,
    entries: [...otherEntries, { ...entry, ...dose }],
  });

  function saveEntry(): void {
    if (!canSave) return;
    submit(async () => {
      await editEntry(entry, { dose, time: timeEditor.editedTime });
      closeScreen();
    });
  }

  return (
    <RouteSheet
      title={`Edit ${getInlineName(nutrient)}`}
      subtitle={formatEntrySource(entry)}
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
      <AmountField
        nutrient={nutrient}
        draft={draft}
        parsed={parsed}
        onChange={setDraft}
        onSubmit={saveEntry}
      />
      <EntryTimeFields editor={timeEditor} />
    </RouteSheet>
  );
}
