import type { ReactNode } from 'react';

import type { DatabaseFailureReason } from '@/storage/database-error';

import { MessageScreen } from './MessageScreen';

const FAILURE_TEXTS: Record<DatabaseFailureReason, { title: string; advice: string }> = {
  locked: {
    title: 'Modicum is open somewhere else',
    advice: 'Another tab or window is using your data. Close it, then try again.',
  },
  corrupt: {
    title: 'Your data file is damaged',
    advice: 'If trying again does not help, reinstall Modicum and restore your latest backup.',
  },
  newerVersion: {
    title: 'Update Modicum',
    advice: 'Your data was saved by a newer version of the app. Install the update to open it.',
  },
  unknown: {
    title: 'Could not open your data',
    advice: 'Check that your phone has free storage, then try again.',
  },
};

interface DatabaseErrorScreenProps {
  reason: DatabaseFailureReason;
  hasStoredData: boolean;
  onRetry(): void;
}

export function DatabaseErrorScreen({
  reason,
  hasStoredData,
  onRetry,
}: DatabaseErrorScreenProps): ReactNode {
  const { title, advice } = FAILURE_TEXTS[reason];
  const message = hasStoredData ? `${advice} Modicum has not changed or deleted anything.` : advice;
  return (
    <MessageScreen
      icon="error"
      title={title}
      message={message}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
