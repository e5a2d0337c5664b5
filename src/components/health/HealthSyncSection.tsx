import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Icon,
  ListRow,
  Section,
  SectionHint,
  type ColorRole,
  type IconName,
} from '@/design-system';
import { summarizeStatus, type HealthRemedy } from '@/domain/health/status-summary';
import type { HealthSyncState } from '@/domain/health/sync-status';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useHealthStatus } from '@/hooks/use-health';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';

const STATE_ICONS: Record<HealthSyncState, { name: IconName; color?: ColorRole }> = {
  checking: { name: 'time' },
  unavailable: { name: 'syncOff' },
  updateRequired: { name: 'syncOff' },
  off: { name: 'syncOff' },
  failed: { name: 'syncFailed', color: 'danger' },
  partial: { name: 'info' },
  waiting: { name: 'time' },
  upToDate: { name: 'selected', color: 'success' },
};

const NO_ACCESS_STATES: HealthSyncState[] = ['off', 'unavailable', 'updateRequired'];

function RemedyButton({
  remedy,
  storeName,
}: {
  remedy: HealthRemedy;
  storeName: string;
}): ReactNode {
  const { health } = useServices();
  const { runAction } = useSnackbar();
  const labels = {
    requestAccess: 'Allow health access',
    openSettings: `Open ${storeName}`,
    install: `Get ${storeName}`,
  };
  return (
    <Button
      label={labels[remedy]}
      compact
      onPress={() =>
        runAction(remedy === 'requestAccess' ? health.requestAccess : health.openSettings)
      }
    />
  );
}

function ResyncButton({ hasAccess }: { hasAccess: boolean }): ReactNode {
  const { health } = useServices();
  const { showMessage } = useSnackbar();
  const [isSyncing, setIsSyncing] = useState(false);

  async function resyncEntries(): Promise<void> {
    setIsSyncing(true);
    await health.resync();
    setIsSyncing(false);
    if (!hasAccess) showMessage('Nothing can be synced without health access.');
  }

  return (
    <Button
      label={isSyncing ? 'Syncing…' : 'Resync'}
      variant="secondary"
      compact
      onPress={() => !isSyncing && resyncEntries()}
    />
  );
}

export function HealthSyncSection(): ReactNode {
  const today = useToday();
  const locale = useLocale();
  const status = useHealthStatus();
  if (!status) return null;

  const { title, detail, remedy } = summarizeStatus(status, today, locale);
  return (
    <Section title="Health sync" testID="health-section">
      <Card>
        <ListRow
          flush
          leading={<Icon {...STATE_ICONS[status.state]} />}
          title={title}
          subtitle={detail}
          trailing={<ResyncButton hasAccess={!NO_ACCESS_STATES.includes(status.state)} />}
        />
        {remedy && <RemedyButton remedy={remedy} storeName={status.storeName} />}
      </Card>
      {status.access?.readAccess === 'unknown' && (
        <SectionHint>{`${status.storeName} does not tell apps whether they may read. If other apps’ amounts are missing, check Modicum’s access there.`}</SectionHint>
      )}
    </Section>
  );
}
