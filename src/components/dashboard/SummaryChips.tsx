import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { openNutrientDetail } from '@/components/shared/routes';
import {
  Column,
  Icon,
  radius,
  Row,
  size,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';
import type { NutrientProgress } from '@/domain/intake/progress';
import type { Nutrient } from '@/domain/nutrients';

interface ChipGroupProps {
  title: string;
  nutrients: Nutrient[];
  isHit: boolean;
  showsNames: boolean;
}

function NamedChip({ nutrient, isHit }: { nutrient: Nutrient; isHit: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${nutrient.name}, ${isHit ? 'hit' : 'remaining'}`}
      onPress={() => openNutrientDetail(nutrient.id)}
      style={[styles.namedChip, { backgroundColor: colors.page }]}
    >
      <NutrientSymbol nutrient={nutrient} small outlined={!isHit} />
      <Text variant="smallLabel" style={styles.name}>
        {nutrient.name}
      </Text>
    </Touchable>
  );
}

function ChipGroup({ title, nutrients, isHit, showsNames }: ChipGroupProps): ReactNode {
  if (nutrients.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="smallLabel" color="secondaryText">{`${title} · ${nutrients.length}`}</Text>
      <Row wrap gap="xs">
        {nutrients.map((nutrient) =>
          showsNames ? (
            <NamedChip key={nutrient.id} nutrient={nutrient} isHit={isHit} />
          ) : (
            <NutrientSymbol key={nutrient.id} nutrient={nutrient} small outlined={!isHit} />
          ),
        )}
      </Row>
    </Column>
  );
}

/** The symbols are too small to press one by one, so a press expands them into named chips. */
export function SummaryChips({
  progressList,
}: {
  progressList: readonly NutrientProgress[];
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const listNutrients = (isHit: boolean): Nutrient[] =>
    progressList
      .filter((progress) => progress.isHit === isHit)
      .map(({ target }) => target.nutrient);
  const hitNutrients = listNutrients(true);
  const remainingNutrients = listNutrients(false);

  const chipGroups = (
    <Column gap="md">
      <ChipGroup title="Hit" nutrients={hitNutrients} isHit showsNames={isExpanded} />
      <ChipGroup
        title="Remaining"
        nutrients={remainingNutrients}
        isHit={false}
        showsNames={isExpanded}
      />
    </Column>
  );

  return (
    <Column>
      <Touchable
        aria-expanded={isExpanded}
        aria-label={
          isExpanded
            ? 'Hide names'
            : `Show names: ${hitNutrients.length} hit, ${remainingNutrients.length} remaining`
        }
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {isExpanded ? (
          <Row gap="xs" style={styles.collapseButton}>
            <Text variant="smallLabel" color="action">
              Hide names
            </Text>
            <Icon name="collapse" color="action" size={20} />
          </Row>
        ) : (
          <>
            {chipGroups}
            <Row style={styles.expandIcon}>
              <Icon name="expand" size={20} />
            </Row>
          </>
        )}
      </Touchable>
      {isExpanded && chipGroups}
    </Column>
  );
}

const styles = StyleSheet.create({
  namedChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: size.touchTarget,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
    borderRadius: radius.field,
  },
  name: { flexShrink: 1 },
  collapseButton: { minHeight: size.touchTarget, justifyContent: 'center' },
  expandIcon: { position: 'absolute', top: 0, end: 0 },
});
