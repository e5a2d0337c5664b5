import type { ReactNode } from 'react';

import { RouteSheet } from '@/components/shell/RouteSheet';
import { Button, ErrorMessage } from '@/design-system';
import type { LogItem } from '@/domain/intake/day-log';
import type { EntryTime } from '@/domain/intake/entry';
import { formatCount } from '@/domain/text';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useEntryActions } from '@/hooks/use-entry-actions';
import { useEntryTimeEditor } from '@/hooks/use-entry-time-editor';
import { useSubmission } from '@/hooks/use-submission';

import { EntryTimeFields } from './EntryTimeFields';

export function MoveLogSheet({ item }: { item: LogItem }): ReactNode {
  const { moveEntries } = useEntryActions();
  const closeScreen = useCloseScreen();
  const { errorMessage, submit } = useSubmission();
  const timeEditor = useEntryTimeEditor(item);
  const { editedTime } = timeEditor;

  async function moveLog(time: EntryTime): Promise<void> {
    await moveEntries(item.entries, time);
    closeScreen();
  }

  const footer = (
    <>
      <ErrorMessage message={errorMessage} />
      <Button
        label="Save"
        disabled={!editedTime}
        onPress={() => editedTime && submit(() => moveLog(editedTime))}
      />
    </>
  );

  return (
    <RouteSheet
      title="Move this log"
      subtitle={`${item.supplementName} · ${formatCount(item.entries.length, 'ingredient')}`}
      footer={footer}
    >
      <EntryTimeFields editor={timeEditor} />
    </RouteSheet>
  );
}
