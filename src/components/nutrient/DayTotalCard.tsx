import type { ReactNode } from 'react';

import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { HitBadge, LargeTotal, LimitBadge } from '@/components/shared/ProgressParts';
import { Caption, Card, Column, Row } from '@/design-system';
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
  return (
    <Card gap="xs" testID="day-total-card">
      <Row>
        <Column fill>
          <Row wrap>
            <Caption>{`${label} · ${formatPercent(progress, locale)}`}</Caption>
            {progress.isHit && <HitBadge />}
          </Row>
          <LargeTotal progress={progress} />
        </Column>
        <NutrientSymbol nutrient={progress.target.nutrient} />
      </Row>
      <Gauge progress={progress} />
      <LimitBadge status={progress.limitStatus} />
    </Card>
  );
}
