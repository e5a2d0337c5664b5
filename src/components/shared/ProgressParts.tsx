import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, ProgressBar, Row, Text, type ColorRole } from '@/design-system';
import { formatAmount, formatNumber } from '@/domain/amounts/number-format';
import type { LimitStatus, NutrientProgress } from '@/domain/intake/progress';
import { LIMIT_WARNINGS } from '@/domain/intake/progress-format';
import { useLocale } from '@/hooks/use-clock';

export function getProgressColor({ target, limitStatus }: NutrientProgress): ColorRole {
  return limitStatus === 'above' ? 'danger' : target.nutrient.kind;
}

export function NutrientBar({ progress }: { progress: NutrientProgress }): ReactNode {
  return (
    <ProgressBar
      fraction={progress.total / progress.target.amount}
      color={getProgressColor(progress)}
    />
  );
}

export function HitBadge(): ReactNode {
  return <Badge label="hit" tone="success" icon="done" />;
}

export function LimitBadge({ status }: { status: LimitStatus }): ReactNode {
  if (status === 'within') return null;
  return (
    <Row>
      <Badge
        label={LIMIT_WARNINGS[status]}
        tone={status === 'above' ? 'danger' : 'neutral'}
        icon="warning"
      />
    </Row>
  );
}

/** The total in large figures, followed by "of 18 mg". */
export function LargeTotal({
  progress: { total, target },
}: {
  progress: NutrientProgress;
}): ReactNode {
  const locale = useLocale();
  return (
    <Row wrap gap="xxs" style={styles.total}>
      <Text variant="display">{formatNumber(total, locale)}</Text>
      <Text
        variant="lead"
        color="secondaryText"
      >{` of ${formatAmount(target.amount, target.nutrient.unit, locale)}`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ total: { alignItems: 'baseline' } });
