import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { CardList } from '@/components/shared/CardList';
import { KindTabs } from '@/components/shared/KindTabs';
import { TabScreen } from '@/components/shell/AppScreen';
import { Column, spacing, useTheme } from '@/design-system';
import { groupIntoLogItems } from '@/domain/intake/day-log';
import type { NutrientKind } from '@/domain/nutrients';
import { useHealthRefresh } from '@/hooks/use-health';
import { useTargets } from '@/hooks/use-profile';
import { useViewedDay, useViewedDayRecords } from '@/hooks/use-viewed-day';

import { DateSwitcher } from './DateSwitcher';
import { DayLogLink } from './DayLogLink';
import { EmptyDayCard } from './EmptyDayCard';
import { LaterDayNotice } from './LaterDayNotice';
import { NutrientRow } from './NutrientRow';
import { SummaryCard } from './SummaryCard';
import { SupplementTiles } from './SupplementTiles';

function DayLogCard(): ReactNode {
  const { entries, externalIntakes } = useViewedDayRecords();
  if (entries.length > 0) return <DayLogLink logCount={groupIntoLogItems(entries).length} />;
  return externalIntakes.length === 0 && <EmptyDayCard />;
}

/** The cards and rows subscribe to the day's records themselves, so a log does not render the list. */
export function DashboardScreen(): ReactNode {
  const [kind, setKind] = useState<NutrientKind>('vitamin');
  const { colors } = useTheme();
  const healthRefresh = useHealthRefresh();
  const targets = useTargets(useViewedDay());

  const header = (
    <Column gap="md" style={styles.header}>
      <LaterDayNotice />
      <SummaryCard />
      <SupplementTiles />
      <DayLogCard />
      <KindTabs value={kind} onChange={setKind} />
    </Column>
  );

  return (
    <TabScreen header={<DateSwitcher />}>
      <CardList
        header={header}
        items={targets.filter(({ nutrient }) => nutrient.kind === kind)}
        renderRow={(target) => <NutrientRow target={target} />}
        refreshControl={
          <RefreshControl
            {...healthRefresh}
            tintColor={colors.action}
            colors={[colors.action]}
            progressBackgroundColor={colors.card}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
