import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LogSupplementButton } from '@/components/supplements/LogSupplementButton';
import { Caption, Card, Section, spacing, Text } from '@/design-system';
import { listSupplementLogs } from '@/domain/intake/day-log';
import { formatLogStatus, formatServings } from '@/domain/supplements/supplement-format';
import { useLocale } from '@/hooks/use-clock';
import { useSupplements } from '@/hooks/use-supplements';
import { useViewedDayRecords } from '@/hooks/use-viewed-day';

const MAX_TEXT_WIDTH = 112;

export function SupplementTiles(): ReactNode {
  const supplements = useSupplements();
  const { entries } = useViewedDayRecords();
  const { fontScale } = useWindowDimensions();
  const locale = useLocale();
  if (supplements.length === 0) return null;
  return (
    <Section title="Supplements">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {supplements.map((supplement) => {
          const logStatus = formatLogStatus(listSupplementLogs(entries, supplement.id), locale);
          return (
            <Card key={supplement.id} testID="supplement-tile" style={styles.tile}>
              <View style={{ maxWidth: MAX_TEXT_WIDTH * fontScale }}>
                <Text variant="label" numberOfLines={2}>
                  {supplement.name}
                </Text>
                <Caption color={logStatus ? 'success' : 'secondaryText'}>
                  {logStatus ?? formatServings(supplement.servingsPerLog, locale)}
                </Caption>
              </View>
              <LogSupplementButton supplement={supplement} isLogged={logStatus !== null} />
            </Card>
          );
        })}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.md,
    paddingVertical: spacing.md,
  },
});
