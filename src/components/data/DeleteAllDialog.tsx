import { useState, type ReactNode } from 'react';

import { Button, CheckboxRow, Dialog, ErrorMessage } from '@/design-system';
import { formatCount } from '@/domain/text';
import { useHealthStatus } from '@/hooks/use-health';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { useSubmission } from '@/hooks/use-submission';
import type { DeletionOptions } from '@/services/deletion-service';

export function DeleteAllDialog({ onClose }: { onClose(): void }): ReactNode {
  const { deletion } = useServices();
  const storeName = useHealthStatus()?.storeName ?? 'your health app';
  const { dismissMessage } = useSnackbar();
  const { errorMessage, isSubmitting, submit } = useSubmission();
  const [isRemovalChecked, setIsRemovalChecked] = useState(false);
  const [remainingSampleCount, setRemainingSampleCount] = useState<number | null>(null);

  function deleteAllData(options: DeletionOptions): void {
    submit(async () => {
      // A pending Undo could otherwise bring an entry back.
      dismissMessage();
      const result = await deletion.deleteAllData(options);
      if (result.status === 'samplesRemain') setRemainingSampleCount(result.sampleCount);
    }, 'Could not delete your data. Try again.');
  }

  if (remainingSampleCount !== null) {
    const subject =
      remainingSampleCount > 0 ? formatCount(remainingSampleCount, 'sample') : 'its samples';
    return (
      <Dialog
        title="Some samples were not removed"
        message={`Modicum could not remove ${subject} from ${storeName}, which may have access off. Your data here is not deleted yet. Once it is, you can remove them only in ${storeName}.`}
        confirmLabel="Delete anyway"
        cancelLabel="Keep my data"
        isBusy={isSubmitting}
        onCancel={onClose}
        onConfirm={() => deleteAllData({ removesSamples: true, acceptsRemainingSamples: true })}
      >
        <ErrorMessage message={errorMessage} />
        <Button
          label="Try again"
          compact
          disabled={isSubmitting}
          onPress={() => deleteAllData({ removesSamples: true })}
        />
      </Dialog>
    );
  }

  return (
    <Dialog
      title="Delete all data?"
      message="This erases your profile, targets, supplements, entries and reminders from this phone. That cannot be undone."
      confirmLabel="Delete everything"
      isBusy={isSubmitting}
      onCancel={onClose}
      onConfirm={() => deleteAllData({ removesSamples: isRemovalChecked })}
    >
      <CheckboxRow
        title={`Also remove Modicum’s samples from ${storeName}`}
        checked={isRemovalChecked}
        onChange={setIsRemovalChecked}
      />
      <ErrorMessage message={errorMessage} />
    </Dialog>
  );
}
