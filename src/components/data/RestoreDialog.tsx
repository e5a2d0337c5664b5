import { useState, type ReactNode } from 'react';

import { Caption, Column, Dialog, ErrorMessage, ProgressBar, Row, Text } from '@/design-system';
import { formatNumber } from '@/domain/amounts/number-format';
import type { Backup } from '@/domain/backup/backup';
import { capitalizeText } from '@/domain/text';
import { formatDay } from '@/domain/time/date-format';
import { toDayKey } from '@/domain/time/days';
import { useLocale } from '@/hooks/use-clock';
import { useHasProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';
import { useSubmission } from '@/hooks/use-submission';

function BackupContents({ backup }: { backup: Backup }): ReactNode {
  const locale = useLocale();
  const { sex, birthDate } = backup.profile;
  const rows = [
    ['Made on', formatDay(toDayKey(new Date(backup.exportedAt)), 'monthDayYear', locale)],
    ['Profile', `${capitalizeText(sex)}, ${formatDay(birthDate, 'monthDayYear', locale)}`],
    ['Entries', formatNumber(backup.entries.length, locale)],
    ['Supplements', formatNumber(backup.supplements.length, locale)],
    ['Reminders', formatNumber(backup.reminders.length, locale)],
    ['Own targets', formatNumber(backup.overrides.length, locale)],
  ];
  return (
    <Column gap="xs" testID="backup-contents">
      {rows.map(([label, value]) => (
        <Row key={label} wrap spaceBetween gap="xxs" accessible>
          <Text color="secondaryText">{label}</Text>
          <Text variant="label">{value}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function RestoreDialog({ backup, onClose }: { backup: Backup; onClose(): void }): ReactNode {
  const services = useServices();
  const hasProfile = useHasProfile();
  const { showMessage } = useSnackbar();
  const { errorMessage, submit } = useSubmission();
  const [progress, setProgress] = useState<number | null>(null);

  async function restoreBackup(): Promise<void> {
    setProgress(0);
    await services.backup.restoreBackup(backup, setProgress).finally(() => setProgress(null));
    const { state } = await services.health.loadStatus();
    showMessage(
      state === 'off'
        ? 'Backup restored. Health sync is off; you can turn it on in Settings.'
        : 'Backup restored',
    );
    onClose();
  }

  return (
    <Dialog
      title="Restore this backup?"
      message={
        hasProfile
          ? 'It replaces everything that is in Modicum now. That cannot be undone.'
          : 'Modicum will pick up where this backup left off.'
      }
      confirmLabel="Restore"
      isDestructive={hasProfile}
      isBusy={progress !== null}
      onCancel={onClose}
      onConfirm={() =>
        submit(
          restoreBackup,
          'Could not restore, so nothing was changed. Check your free storage and try again.',
        )
      }
    >
      <BackupContents backup={backup} />
      {progress !== null && (
        <Column
          gap="xs"
          accessible
          role="progressbar"
          aria-label="Restoring"
          aria-valuenow={Math.floor(progress * 100)}
        >
          <Caption>{`Restoring… ${Math.floor(progress * 100)}%`}</Caption>
          <ProgressBar fraction={progress} color="action" />
        </Column>
      )}
      <ErrorMessage message={errorMessage} />
    </Dialog>
  );
}
