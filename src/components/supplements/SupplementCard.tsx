import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NutrientSymbol } from '@/components/shared/NutrientSymbol';
import { openSupplementEditor } from '@/components/shared/routes';
import { Caption, Card, Row, size, Text, Touchable } from '@/design-system';
import { getNutrient } from '@/domain/nutrients';
import type { Supplement } from '@/domain/supplements/supplement';
import { formatServings } from '@/domain/supplements/supplement-format';
import { formatCount } from '@/domain/text';
import { useLocale } from '@/hooks/use-clock';

import { LogSupplementButton } from './LogSupplementButton';

interface SupplementCardProps {
  supplement: Supplement;
  logStatus: string | null;
}

export function SupplementCard({ supplement, logStatus }: SupplementCardProps): ReactNode {
  const { id, name, ingredients, servingsPerLog } = supplement;
  const summary = `${formatCount(ingredients.length, 'ingredient')} · ${formatServings(servingsPerLog, useLocale())}`;
  return (
    <Card testID="supplement-card">
      <Row gap="md">
        <Touchable
          aria-label={`Edit ${name}`}
          accessibilityHint={summary}
          onPress={() => openSupplementEditor(id)}
          style={styles.link}
        >
          <Text variant="subheading" maxFontSizeMultiplier={1.6}>
            {name}
          </Text>
          <Caption>{summary}</Caption>
        </Touchable>
        <LogSupplementButton supplement={supplement} isLogged={logStatus !== null} />
      </Row>
      <Row wrap gap="xs">
        {ingredients.map((ingredient) => (
          <NutrientSymbol key={ingredient.id} nutrient={getNutrient(ingredient.nutrientId)} small />
        ))}
      </Row>
      {logStatus !== null && <Caption color="success">{logStatus}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({ link: { flex: 1, minHeight: size.touchTarget } });
