import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CapsuleRing } from '@/components/shared/CapsuleRing';
import { Badge, Caption, Card, Column, Row, Text } from '@/design-system';
import type { NutrientProgress } from '@/domain/intake/progress';
import { getInlineName, type NutrientKind } from '@/domain/nutrients';
import { capitalizeText, formatList } from '@/domain/text';
import { useViewedDayProgress } from '@/hooks/use-viewed-day';

import { SummaryChips } from './SummaryChips';

const NARROW_WINDOW_WIDTH = 360;
// The ring has a fixed size, and so has the space in and beside it.
const MAX_FONT_SCALE = 1.1;

function countHits(progressList: readonly NutrientProgress[]): number {
  return progressList.filter(({ isHit }) => isHit).length;
}

function formatLimitSummary(progressList: readonly NutrientProgress[]): string | null {
  const names = progressList
    .filter(({ limitStatus }) => limitStatus === 'above')
    .map(({ target }) => getInlineName(target.nutrient));
  if (names.length === 0) return null;
  return capitalizeText(
    `${formatList(names)} ${names.length === 1 ? 'is over its limit' : 'are over their limits'}`,
  );
}

interface KindCountProps {
  kind: NutrientKind;
  label: string;
  progressList: readonly NutrientProgress[];
}

function KindCount({ kind, label, progressList }: KindCountProps): ReactNode {
  const kindProgress = progressList.filter(({ target }) => target.nutrient.kind === kind);
  const hitCount = countHits(kindProgress);
  return (
    <Column
      fill
      accessible
      role="img"
      aria-label={`${label}: ${hitCount} of ${kindProgress.length}`}
      style={styles.kindCount}
    >
      <Row style={styles.fraction}>
        <Text variant="heading" color={`${kind}Text`} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {hitCount}
        </Text>
        <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{`/${kindProgress.length}`}</Caption>
      </Row>
      <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{label}</Caption>
    </Column>
  );
}

export function SummaryCard(): ReactNode {
  const progressList = useViewedDayProgress();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const hitCount = countHits(progressList);
  const countSuffix = ` of ${progressList.length} hit`;
  const limitSummary = formatLimitSummary(progressList);
  return (
    <Card testID="summary-card">
      <Row gap="xxs">
        <KindCount kind="vitamin" label="Vitamins" progressList={progressList} />
        <CapsuleRing
          diameter={isNarrow ? 132 : 152}
          fractions={progressList.map(({ total, target }) => total / target.amount)}
          accessibleName={`${hitCount}${countSuffix}`}
        >
          <Text variant="display" maxFontSizeMultiplier={1} style={styles.hitCount}>
            {hitCount}
          </Text>
          <Caption maxFontSizeMultiplier={1}>{countSuffix}</Caption>
        </CapsuleRing>
        <KindCount kind="mineral" label="Minerals" progressList={progressList} />
      </Row>
      {limitSummary !== null && (
        <Row style={styles.limitSummary}>
          <Badge label={limitSummary} tone="danger" icon="warning" />
        </Row>
      )}
      <SummaryChips progressList={progressList} />
    </Card>
  );
}

const styles = StyleSheet.create({
  kindCount: { alignItems: 'center' },
  fraction: { alignItems: 'baseline', gap: 0 },
  hitCount: { marginTop: -8, marginBottom: -4 },
  limitSummary: { justifyContent: 'center' },
});
