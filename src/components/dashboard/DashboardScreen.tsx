import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { CardList } from '@/components/shared/CardList';
import { KindTabs } from '@/components/shared/KindTabs';
import { TabScreen } from '@/components/shell/AppScreen';
import { Column, spacing, useTheme } from '@/design-system';
import { groupIntoLogItems } from '@/domain/intake/day-log';
import type { NutrientKind } from '@/domain/nutrients';
import { useHealthRefresh } from '@/hooks/use-health';
import { useViewedDayProgress, useViewedDayRecords } from '@/hooks/use-viewed-day';

import { DateSwitcher } from './DateSwitcher';
import { DayLogLink } from './DayLogLink';
import { EmptyDayCard } from './EmptyDayCard';
import { NutrientRow } from './NutrientRow';
import { SummaryCard } from './SummaryCard';
import { SupplementTiles } from './SupplementTiles';

function DashboardContent(): ReactNode {
  const [kind, setKind] = useState<NutrientKind>('vitamin');
  const { colors } = useTheme();
  const healthRefresh = useHealthRefresh();
  const progressList = useViewedDayProgress();
  const { entries, externalIntakes } = useViewedDayRecords();

  const header = (
    <Column gap="md" style={styles.header}>
      <SummaryCard progressList={progressList} />
      <SupplementTiles />
      {entries.length > 0 && <DayLogLink logCount={groupIntoLogItems(entries).length} />}
      {entries.length === 0 && externalIntakes.length === 0 && <EmptyDayCard />}
      <KindTabs value={kind} onChange={setKind} />
    </Column>
  );

  return (
    <CardList
      header={header}
      refreshControl={
        <RefreshControl
          {...healthRefresh}
          tintColor={colors.action}
          colors={[colors.action]}
          progressBackgroundColor={colors.card}
        />
      }
      items={progressList.filter(({ target }) => target.nutrient.kind === kind)}
      renderRow={(progress) => <NutrientRow progress={progress} />}
    />
  );
}

export function DashboardScreen(): ReactNode {
  return (
    <TabScreen header={<DateSwitcher />}>
      <DashboardContent />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
