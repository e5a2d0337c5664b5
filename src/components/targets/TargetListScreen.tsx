import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/shared/CardList';
import { KindTabs } from '@/components/shared/KindTabs';
import { StackScreen } from '@/components/shell/AppScreen';
import { Column, Notice, spacing } from '@/design-system';
import type { NutrientKind } from '@/domain/nutrients';
import { getDriGroup } from '@/domain/targets/dri';
import { formatGroupName } from '@/domain/targets/group-format';
import { findUpcomingTransition } from '@/domain/targets/target-changes';
import { formatUpcomingTransition } from '@/domain/targets/target-format';
import { capitalizeText } from '@/domain/text';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useTargets, useTargetSettings } from '@/hooks/use-profile';

import { TargetRow } from './TargetRow';

export function TargetListScreen(): ReactNode {
  const today = useToday();
  const locale = useLocale();
  const settings = useTargetSettings();
  const targets = useTargets(today);
  const [kind, setKind] = useState<NutrientKind>('vitamin');
  const transition = findUpcomingTransition(settings, today);

  const header = (
    <Column gap="md" style={styles.header}>
      <Notice
        testID="group-notice"
        icon={transition ? 'birthday' : 'info'}
        title={capitalizeText(formatGroupName(getDriGroup(settings.demographics, today)))}
        message={
          transition
            ? formatUpcomingTransition(transition, locale)
            : 'The daily amounts recommended for your group. Tap one to set your own.'
        }
      />
      <KindTabs value={kind} onChange={setKind} />
    </Column>
  );

  return (
    <StackScreen title="Targets">
      <CardList
        header={header}
        items={targets.filter(({ nutrient }) => nutrient.kind === kind)}
        renderRow={(target) => <TargetRow target={target} />}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
