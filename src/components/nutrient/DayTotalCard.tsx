import type { ReactNode } from 'react';

import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { HitBadge, LargeTotal, LimitBadge } from '@/components/shared/ProgressParts';
import { Caption, Card, Row } from '@/design-system';
import { formatAmount } from '@/domain/amounts/number-format';
import type { NutrientProgress } from '@/domain/intake/progress';
import { formatPercent } from '@/domain/intake/progress-format';
import { useLocale } from '@/hooks/use-clock';

import { Gauge } from './Gauge';

export function DayTotalCard({
  label,
  progress,
}: {
  label: string;
  progress: NutrientProgress;
}): ReactNode {
  const locale = useLocale();
  const { nutrient, limit } = progress.target;
  return (
    <Card gap="xs" testID="day-total-card">
      <Row>
        <Row fill wrap>
          <Caption>{`${label} · ${formatPercent(progress, locale)}`}</Caption>
          {progress.isHit && <HitBadge />}
        </Row>
        <NutrientSymbol nutrient={nutrient} small />
      </Row>
      <LargeTotal progress={progress} />
      <Gauge progress={progress} />
      {limit && progress.limitTotal !== progress.total && (
        <Caption color="text">{`${formatAmount(progress.limitTotal, nutrient.unit, locale)} counts toward the limit.`}</Caption>
      )}
      <LimitBadge status={progress.limitStatus} />
    </Card>
  );
}
