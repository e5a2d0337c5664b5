import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { HitBadge, LimitBadge, NutrientBar } from '@/components/shared/ProgressParts';
import { openNutrientDetail, openQuickLog } from '@/components/shared/routes';
import { Caption, IconButton, spacing, Text, Touchable } from '@/design-system';
import {
  formatPercent,
  formatProgressRatio,
  formatSpokenProgress,
} from '@/domain/intake/progress-format';
import type { Target } from '@/domain/targets/target';
import { useLocale } from '@/hooks/use-clock';
import { useTargetProgress } from '@/hooks/use-viewed-day';

export function NutrientRow({ target }: { target: Target }): ReactNode {
  const locale = useLocale();
  const progress = useTargetProgress(target);
  const { nutrient, override } = target;
  return (
    <View testID={`nutrient-row-${nutrient.id}`} style={styles.row}>
      <Touchable
        aria-label={`${nutrient.name}, ${formatSpokenProgress(progress, locale)}`}
        onPress={() => openNutrientDetail(nutrient.id)}
        style={[styles.row, styles.link]}
      >
        <NutrientSymbol nutrient={nutrient} />
        <View style={styles.details}>
          <View style={styles.line}>
            <Text variant="label" style={styles.text}>
              {nutrient.name}
            </Text>
            {progress.isHit && <HitBadge />}
          </View>
          <View style={[styles.line, styles.figures]}>
            <Caption style={styles.text}>
              {formatProgressRatio(progress, locale) + (override ? ' · your target' : '')}
            </Caption>
            <Caption>{formatPercent(progress, locale)}</Caption>
          </View>
          <NutrientBar progress={progress} />
          <LimitBadge status={progress.limitStatus} />
        </View>
      </Touchable>
      <IconButton
        icon="add"
        variant="secondary"
        accessibleName={`Log ${nutrient.name}`}
        onPress={() => openQuickLog({ nutrientId: nutrient.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  link: { flex: 1, paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
  text: { flexShrink: 1 },
  figures: { marginTop: -spacing.xxs },
});
