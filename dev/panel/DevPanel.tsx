import './panel.css';

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';

import type { Services } from '@/services/create-services';

import type { MemoryHealthStore } from '../health/memory-health-store';
import type { FakeScheduler } from '../notifications/fake-scheduler';
import { DataControls } from './DataControls';
import { HealthControls } from './HealthControls';
import { HealthSamples } from './HealthSamples';
import { NotificationControls } from './NotificationControls';

// Matches the media queries in frame.css and panel.css.
const WIDE_WINDOW_WIDTH = 840;

const usePanelState = create(() => ({ isOpen: false }));

/** The panel stands in for the phone's system settings. */
export function openPanel(): void {
  usePanelState.setState({ isOpen: true });
}

interface DevPanelProps {
  services: Services;
  healthStore: MemoryHealthStore;
  scheduler: FakeScheduler;
}

export function DevPanel({ services, healthStore, scheduler }: DevPanelProps): ReactNode {
  const { isOpen } = usePanelState();
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  return (
    <aside className="panel" aria-label="Dev panel">
      {!isWide && (
        <button
          className="panel-toggle"
          aria-expanded={isOpen}
          onClick={() => usePanelState.setState({ isOpen: !isOpen })}
        >
          Dev panel
        </button>
      )}
      {(isWide || isOpen) && (
        <div className="panel-content">
          <DataControls services={services} />
          <NotificationControls scheduler={scheduler} />
          <section>
            <h2>Health store</h2>
            <HealthControls healthStore={healthStore} />
            <HealthSamples healthStore={healthStore} />
          </section>
        </div>
      )}
    </aside>
  );
}
