import type { ReactNode } from 'react';

import { Button, ListCard, ListRow, Text } from '@/design-system';
import type { Dose } from '@/domain/amounts/dose';
import { formatDose } from '@/domain/amounts/dose-format';
import { formatAmount, formatNumber } from '@/domain/amounts/number-format';
import type { Nutrient } from '@/domain/nutrients';
import type { Target } from '@/domain/targets/target';
import { formatBasisForGroup } from '@/domain/targets/target-format';
import { findTargetSuggestion, type TargetSuggestion } from '@/domain/targets/target-suggestion';
import { getLimitScope } from '@/domain/targets/upper-limit';
import { useLocale } from '@/hooks/use-clock';

interface SuggestionRowProps {
  nutrient: Nutrient;
  suggestion: TargetSuggestion;
  onSelect(dose: Dose): void;
}

function SuggestionRow({
  nutrient,
  suggestion: { adjustment, dose },
  onSelect,
}: SuggestionRowProps): ReactNode {
  const locale = useLocale();
  const buttonLabel = `Use ${formatAmount(dose.amount, nutrient.unit, locale)}`;
  const ruleText =
    adjustment.addend > 0
      ? `${formatAmount(adjustment.addend, nutrient.unit, locale)} more is recommended`
      : `${formatNumber(adjustment.factor, locale)} times as much is recommended`;
  return (
    <ListRow
      title={adjustment.label}
      subtitle={ruleText}
      trailing={
        <Button
          label={buttonLabel}
          accessibleName={`${adjustment.label}: ${buttonLabel}`}
          variant="secondary"
          compact
          onPress={() => onSelect(dose)}
        />
      }
    />
  );
}

interface TargetReferenceCardProps {
  target: Target;
  onSelectSuggestion(dose: Dose): void;
}

export function TargetReferenceCard({
  target,
  onSelectSuggestion,
}: TargetReferenceCardProps): ReactNode {
  const locale = useLocale();
  const { nutrient, recommendation, limit } = target;
  const suggestion = findTargetSuggestion(target);
  return (
    <ListCard testID="target-reference-card">
      <ListRow
        title="Recommended"
        subtitle={formatBasisForGroup(target)}
        trailing={
          <Text variant="label">{formatAmount(recommendation.amount, nutrient.unit, locale)}</Text>
        }
      />
      <ListRow
        title="Upper limit"
        subtitle={limit ? getLimitScope(nutrient).summary : 'That does not make every dose safe'}
        trailing={
          <Text variant="label">{limit ? formatDose(nutrient, limit, locale) : 'None set'}</Text>
        }
      />
      {suggestion && (
        <SuggestionRow nutrient={nutrient} suggestion={suggestion} onSelect={onSelectSuggestion} />
      )}
    </ListCard>
  );
}
