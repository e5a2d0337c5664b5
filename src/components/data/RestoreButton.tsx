import { useState, type ReactNode } from 'react';

import { Button, ErrorMessage } from '@/design-system';
import type { Backup } from '@/domain/backup/backup';
import { useServices } from '@/hooks/use-services';
import { useSubmission } from '@/hooks/use-submission';

import { RestoreDialog } from './RestoreDialog';

export function RestoreButton({ variant }: { variant: 'secondary' | 'plain' }): ReactNode {
  const services = useServices();
  const { errorMessage, isSubmitting, submit } = useSubmission();
  const [backup, setBackup] = useState<Backup | null>(null);
  return (
    <>
      <ErrorMessage message={errorMessage && `${errorMessage} Nothing was changed.`} />
      <Button
        label={isSubmitting ? 'Checking the file…' : 'Restore from a backup'}
        variant={variant}
        onPress={() =>
          submit(() => services.backup.pickBackup().then(setBackup), 'That file could not be read.')
        }
      />
      {backup && <RestoreDialog backup={backup} onClose={() => setBackup(null)} />}
    </>
  );
}
