import type { ReactNode } from 'react';

import { DataSection } from '@/components/data/DataSection';
import { HealthSyncSection } from '@/components/health/HealthSyncSection';
import { TabScreen } from '@/components/shell/AppScreen';
import { Header, ScrollContent } from '@/design-system';

import { ProfileSection } from './ProfileSection';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen header={<Header title="Settings" />}>
      <ScrollContent>
        <ProfileSection />
        <HealthSyncSection />
        <ThemeSection />
        <DataSection />
      </ScrollContent>
    </TabScreen>
  );
}
