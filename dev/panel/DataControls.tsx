import { clear as clearIndexedDb } from 'idb-keyval';
import { useState, type ReactNode } from 'react';

import type { Services } from '@/services/create-services';

import { isAppClosed, remountScreens, restartApp, returnToForeground } from '../app-process';
import { setWritesFailing } from '../browser-connection';
import { createSampleBackup, SAMPLE_SIZES, type SampleSize } from '../sample-data/sample-backup';

export function DataControls({ services }: { services: Services }): ReactNode {
  const [status, setStatus] = useState(
    'Sample data replaces what the app holds. A reload restarts the app.',
  );

  async function loadSample(size: SampleSize): Promise<void> {
    setStatus('Loading…');
    const backup = createSampleBackup(size, new Date());
    await services.backup.restoreBackup(backup, (fraction) =>
      setStatus(`Loading… ${Math.floor(fraction * 100)}%`),
    );
    setStatus(`Loaded ${backup.entries.length.toLocaleString('en-US')} entries.`);
  }

  async function resetEverything(): Promise<void> {
    await services.deletion.deleteAllData({ removesSamples: false });
    await clearIndexedDb();
    localStorage.clear();
    restartApp({ isClosed: false });
  }

  const showFailure = (error: unknown): void => setStatus(String(error));

  return (
    <section>
      <h2>App</h2>
      <div className="controls">
        {SAMPLE_SIZES.map((size) => (
          <button
            key={size.name}
            onClick={() => loadSample(size).catch(showFailure)}
          >{`Load ${size.name}`}</button>
        ))}
        <button onClick={() => resetEverything().catch(showFailure)}>Start over</button>
        <button onClick={() => restartApp({ isClosed: !isAppClosed })}>
          {isAppClosed ? 'Open app' : 'Close app'}
        </button>
        <button onClick={returnToForeground}>Return to foreground</button>
        <button onClick={remountScreens}>Remount screens</button>
      </div>
      <p role="status">{status}</p>
      <label>
        Disk is full
        <input type="checkbox" onChange={(event) => setWritesFailing(event.target.checked)} />
      </label>
    </section>
  );
}
