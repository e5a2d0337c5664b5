import { useEffect, useState, type ReactNode } from 'react';

import { HEALTH_NUTRIENT_IDS } from '@/domain/health/access';
import type { ExternalSample } from '@/domain/health/sample';
import { getNutrient } from '@/domain/nutrients';

import { returnToForeground } from '../app-process';
import type { MemoryHealthStore } from '../health/memory-health-store';

const LISTED_SAMPLE_COUNT = 30;
// Listing is linear in the number of samples, and a backlog changes the store after every batch.
const REFRESH_DELAY_MS = 200;

interface SampleListing {
  totalCount: number;
  latestSamples: ExternalSample[];
}

function listSamples(healthStore: MemoryHealthStore): SampleListing {
  const ownSamples = healthStore.listOwnSamples();
  const externalSamples = healthStore.listExternalSamples();
  const latestOwnSamples = ownSamples
    .slice(-LISTED_SAMPLE_COUNT)
    .map((sample) => ({ ...sample, sourceName: 'Modicum' }));
  return {
    totalCount: ownSamples.length + externalSamples.length,
    latestSamples: [...externalSamples, ...latestOwnSamples],
  };
}

export function HealthSamples({ healthStore }: { healthStore: MemoryHealthStore }): ReactNode {
  const [listing, setListing] = useState<SampleListing>({ totalCount: 0, latestSamples: [] });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      clearTimeout(timer);
      timer = setTimeout(() => setListing(listSamples(healthStore)), REFRESH_DELAY_MS);
    }
    // getAccess resolves once the saved samples have loaded.
    void healthStore.getAccess([]).then(scheduleRefresh);
    return healthStore.subscribe(scheduleRefresh);
  }, [healthStore]);

  function addSample(form: FormData): void {
    healthStore.addExternalSample({
      nutrientId: String(form.get('nutrientId')),
      amount: Number(form.get('amount')),
      takenAt: new Date().toISOString(),
      sourceName: 'Food Diary',
    });
    returnToForeground();
  }

  return (
    <>
      <form className="controls" action={addSample}>
        <select name="nutrientId" aria-label="Sample nutrient" defaultValue="calcium">
          {HEALTH_NUTRIENT_IDS.map((id) => (
            <option key={id} value={id}>
              {getNutrient(id).name}
            </option>
          ))}
        </select>
        <input
          name="amount"
          aria-label="Sample amount"
          type="number"
          min="0"
          step="any"
          required
          defaultValue="300"
        />
        <button>Add sample</button>
      </form>
      <p>Adds another app’s sample, in the nutrient’s own unit.</p>
      <h3>{`Samples · ${listing.totalCount}`}</h3>
      <ul>
        {listing.latestSamples.map(({ nutrientId, amount, takenAt, sourceName }, index) => {
          const { name, unit } = getNutrient(nutrientId);
          return (
            <li
              key={index}
              data-testid="health-sample"
            >{`${name} ${amount} ${unit} · ${sourceName} · ${new Date(takenAt).toLocaleString()}`}</li>
          );
        })}
      </ul>
    </>
  );
}
