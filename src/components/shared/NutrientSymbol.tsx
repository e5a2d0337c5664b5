import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, Text, useTheme } from '@/design-system';
import type { Nutrient } from '@/domain/nutrients';

interface NutrientSymbolProps {
  nutrient: Nutrient;
  small?: boolean;
  outlined?: boolean;
}

/** Round for a vitamin and square for a mineral. Decorative: the name must appear elsewhere. */
export const NutrientSymbol = memo(function NutrientSymbol({
  nutrient: { kind, symbol },
  small,
  outlined,
}: NutrientSymbolProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        small ? styles.small : styles.large,
        kind === 'vitamin' && styles.round,
        outlined
          ? { borderWidth: 1, borderColor: colors.outline }
          : { backgroundColor: colors[`${kind}Tint`] },
      ]}
    >
      <Text
        variant="symbol"
        color={outlined ? 'secondaryText' : `${kind}Text`}
        style={!small && styles.largeText}
      >
        {symbol}
      </Text>
    </View>
  );
});

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  large: { ...centered, width: 40, height: 40, borderRadius: 11 },
  small: { ...centered, width: 29, height: 29, borderRadius: radius.sm },
  round: { borderRadius: radius.pill },
  largeText: { fontSize: 13, lineHeight: 18 },
});
