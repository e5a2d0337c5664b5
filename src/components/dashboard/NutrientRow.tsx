import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { HitBadge, LimitBadge, NutrientBar } from '@/components/shared/ProgressParts';
import { openNutrientDetail, openQuickLog } from '@/components/shared/routes';
import { Caption, Column, IconButton, Row, spacing, Text, Touchable } from '@/design-system';
import type { NutrientProgress } from '@/domain/intake/progress';
import {
  formatPercent,
  formatProgressRatio,
  formatSpokenProgress,
} from '@/domain/intake/progress-format';
import type { Nutrient } from '@/domain/nutrients';
import { useLocale } from '@/hooks/use-clock';

const QuickLogButton = memo(function QuickLogButton({
  nutrient,
}: {
  nutrient: Nutrient;
}): ReactNode {
  return (
    <IconButton
      icon="add"
      variant="secondary"
      accessibleName={`Log ${nutrient.name}`}
      onPress={() => openQuickLog({ nutrientId: nutrient.id })}
    />
  );
});

export const NutrientRow = memo(
  function NutrientRow({ progress }: { progress: NutrientProgress }): ReactNode {
    const locale = useLocale();
    const { nutrient, override } = progress.target;
    return (
      <Row gap="md" testID={`nutrient-row-${nutrient.id}`}>
        <Touchable
          aria-label={`${nutrient.name}, ${formatSpokenProgress(progress, locale)}`}
          onPress={() => openNutrientDetail(nutrient.id)}
          style={styles.link}
        >
          <NutrientSymbol nutrient={nutrient} />
          <Column fill gap="xs">
            <Row wrap spaceBetween gap="xxs">
              <Text variant="label" style={styles.text}>
                {nutrient.name}
              </Text>
              {progress.isHit && <HitBadge />}
            </Row>
            <Row wrap spaceBetween gap="xxs" style={styles.figures}>
              <Caption style={styles.text}>
                {formatProgressRatio(progress, locale) + (override ? ' · your target' : '')}
              </Caption>
              <Caption>{formatPercent(progress, locale)}</Caption>
            </Row>
            <NutrientBar progress={progress} />
            <LimitBadge status={progress.limitStatus} />
          </Column>
        </Touchable>
        <QuickLogButton nutrient={nutrient} />
      </Row>
    );
  },
  (previous, next) => shallow(previous.progress, next.progress),
);

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
  figures: { marginTop: -spacing.xxs },
});
