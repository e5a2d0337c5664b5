import { useSyncExternalStore, type ReactNode } from 'react';

import { listOtherNutrientIds } from '@/domain/health/access';

import { returnToForeground } from '../app-process';
import { FULL_GRANT, NO_GRANT, type MemoryHealthSettings } from '../health/memory-health-state';
import type { MemoryHealthStore } from '../health/memory-health-store';
import { PanelSelect } from './PanelSelect';

const PARTIAL_GRANT = { writableNutrientIds: listOtherNutrientIds(['iron']), canRead: true };

export function HealthControls({ healthStore }: { healthStore: MemoryHealthStore }): ReactNode {
  const settings = useSyncExternalStore(healthStore.subscribe, healthStore.getSettings);
  const { updateSettings } = healthStore;

  // On a phone these change only while the app is in the background.
  function updateSystemSettings(changes: Partial<MemoryHealthSettings>): void {
    updateSettings(changes);
    returnToForeground();
  }

  return (
    <>
      <PanelSelect
        label="Behaves as"
        valuesByLabel={{ Android: false, iOS: true }}
        value={settings.hidesReadAccess}
        onChange={(isIos) =>
          updateSystemSettings({
            hidesReadAccess: isIos,
            displayName: isIos ? 'Apple Health' : 'Health Connect',
          })
        }
      />
      <PanelSelect
        label="Availability"
        valuesByLabel={{
          Available: 'available',
          'Missing or outdated': 'updateRequired',
          Unsupported: 'unavailable',
        }}
        value={settings.availability}
        onChange={(availability) => updateSystemSettings({ availability })}
      />
      <PanelSelect
        label="Answer to the health prompt"
        valuesByLabel={{ Allow: FULL_GRANT, 'Allow in part': PARTIAL_GRANT, Refuse: NO_GRANT }}
        value={settings.promptResponse}
        onChange={(promptResponse) => updateSettings({ promptResponse })}
      />
      <PanelSelect
        label="Current grant"
        valuesByLabel={{
          'Not asked': null,
          Allowed: FULL_GRANT,
          'Allowed in part': PARTIAL_GRANT,
          Refused: NO_GRANT,
        }}
        value={settings.grant}
        onChange={(grant) => updateSystemSettings({ grant })}
      />
      <PanelSelect
        label="Failing calls"
        valuesByLabel={{
          None: [],
          Writes: ['write'],
          Deletions: ['delete'],
          Reads: ['query'],
          All: ['write', 'delete', 'query'],
        }}
        value={settings.failingOperations}
        onChange={(failingOperations) => updateSettings({ failingOperations })}
      />
      <PanelSelect
        label="Delay"
        valuesByLabel={{ None: 0, '2 seconds': 2000, '10 seconds': 10_000 }}
        value={settings.delayMs}
        onChange={(delayMs) => updateSettings({ delayMs })}
      />
    </>
  );
}
