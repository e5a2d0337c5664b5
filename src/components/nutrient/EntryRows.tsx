import type { ReactNode } from 'react';

import { SyncMark } from '@/components/health/SyncMark';
import { EntryButtons } from '@/components/logging/EntryButtons';
import { Badge, Icon, ListRow } from '@/design-system';
import { formatDose } from '@/domain/amounts/dose-format';
import { formatAmount } from '@/domain/amounts/number-format';
import type { ExternalIntake, IntakeEntry } from '@/domain/intake/entry';
import { formatEntrySource, formatEntryTime } from '@/domain/intake/entry-format';
import { getNutrient } from '@/domain/nutrients';
import { useLocale } from '@/hooks/use-clock';

interface OwnEntryRowProps {
  entry: IntakeEntry;
  isEditable: boolean;
  canWriteSample: boolean;
}

export function OwnEntryRow({ entry, isEditable, canWriteSample }: OwnEntryRowProps): ReactNode {
  const locale = useLocale();
  const doseText = formatDose(getNutrient(entry.nutrientId), entry, locale);
  const timeText = formatEntryTime(entry, locale);
  return (
    <ListRow
      testID="entry-row"
      title={doseText}
      subtitle={`${formatEntrySource(entry)} · ${timeText}`}
      trailing={
        isEditable ? (
          <EntryButtons
            item={{ ...entry, entries: [entry] }}
            description={`${doseText}, ${timeText}`}
          />
        ) : (
          <Icon name="locked" size={20} />
        )
      }
    >
      <SyncMark syncState={entry.syncState} canWrite={canWriteSample} />
    </ListRow>
  );
}

export function ExternalIntakeRow({ intake }: { intake: ExternalIntake }): ReactNode {
  const locale = useLocale();
  return (
    <ListRow
      testID="external-row"
      title={formatAmount(intake.amount, getNutrient(intake.nutrientId).unit, locale)}
      subtitle={intake.sourceName}
      trailing={<Badge label="from Health" />}
    />
  );
}
