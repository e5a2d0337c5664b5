import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { openTargetEditor } from '@/components/shared/routes';
import { Button, Icon, ListRow, Row, spacing, Text, Touchable } from '@/design-system';
import { formatAmount, formatNumber } from '@/domain/amounts/number-format';
import type { LocaleSettings } from '@/domain/locale';
import { findOutdatedDriAmount, type Target } from '@/domain/targets/target';
import { BASIS_ABBREVIATIONS } from '@/domain/targets/target-format';
import { useLocale } from '@/hooks/use-clock';
import { useResetOverride } from '@/hooks/use-reset-override';
import { useSnackbar } from '@/hooks/use-snackbar';

import { DriChangeNotice } from './DriChangeNotice';

function formatSubtitle(
  { override, recommendation, limit }: Target,
  locale: LocaleSettings,
): string {
  const abbreviation = BASIS_ABBREVIATIONS[recommendation.basis];
  if (override)
    return `Your target · ${abbreviation}\u00a0${formatNumber(recommendation.amount, locale)}`;
  const basisText = recommendation.basis === 'ai' ? 'Adequate intake' : abbreviation;
  return limit ? `${basisText} · limit ${formatNumber(limit.amount, locale)}` : basisText;
}

export function TargetRow({ target }: { target: Target }): ReactNode {
  const locale = useLocale();
  const resetOverride = useResetOverride();
  const { runAction } = useSnackbar();
  const { nutrient, override } = target;
  const amountText = formatAmount(target.amount, nutrient.unit, locale);
  const subtitle = formatSubtitle(target, locale);
  return (
    <View testID={`target-row-${nutrient.id}`}>
      <Touchable
        aria-label={`${nutrient.name}, ${amountText}, ${subtitle}`}
        onPress={() => openTargetEditor(nutrient.id)}
      >
        <ListRow
          leading={<NutrientSymbol nutrient={nutrient} />}
          title={nutrient.name}
          subtitle={subtitle}
          trailing={
            <Row gap="xs">
              <Text variant="label">{amountText}</Text>
              <Icon name="next" size={20} />
            </Row>
          }
        />
      </Touchable>
      {override && (
        <View style={styles.resetButton}>
          <Button
            label="Reset"
            accessibleName={`Reset ${nutrient.name}`}
            variant="plain"
            compact
            onPress={() => runAction(() => resetOverride(override))}
          />
        </View>
      )}
      {findOutdatedDriAmount(target) !== null && (
        <View style={styles.notice}>
          <DriChangeNotice nutrient={nutrient} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Overlaps the row's bottom padding, so that the label sits under the amount.
  resetButton: { alignSelf: 'flex-end', marginTop: -22, marginBottom: -spacing.xs, marginEnd: 10 },
  notice: { paddingBottom: spacing.md },
});
