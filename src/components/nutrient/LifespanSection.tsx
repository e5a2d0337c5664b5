import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Card, radius, Section, spacing, Text, useTheme } from '@/design-system';
import { formatAmount, formatNumber } from '@/domain/amounts/number-format';
import { formatAgeRange, formatGroupName } from '@/domain/targets/group-format';
import type { Target } from '@/domain/targets/target';
import { findNextDriChange, listLifespanValues } from '@/domain/targets/target-changes';
import { formatTransitionAge } from '@/domain/targets/target-format';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useTargetSettings } from '@/hooks/use-profile';

const MAX_BAR_HEIGHT = 80;
// More columns than this do not fit their labels on a small phone.
const MAX_COLUMN_COUNT = 8;

function LifespanBars({ target: { nutrient, group } }: { target: Target }): ReactNode {
  const { colors } = useTheme();
  const locale = useLocale();
  const values = listLifespanValues(nutrient, group).slice(0, MAX_COLUMN_COUNT);
  const maxAmount = Math.max(...values.map(({ amount }) => amount));
  const spokenValues = values.map(
    (value) =>
      `${formatGroupName(value.group)}: ${formatAmount(value.amount, nutrient.unit, locale)}`,
  );
  return (
    <View accessible role="img" aria-label={spokenValues.join('; ')} style={styles.bars}>
      {values.map((value) => {
        const labelProps = {
          variant: value.isCurrent ? 'symbol' : 'axis',
          color: value.isCurrent ? 'text' : 'secondaryText',
          isCentered: true,
          maxFontSizeMultiplier: 1,
        } as const;
        const backgroundColor =
          colors[value.isCurrent ? nutrient.kind : (`${nutrient.kind}Tint` as const)];
        return (
          <View key={value.group.groupId} style={styles.column}>
            <Text {...labelProps} style={styles.label}>
              {formatNumber(value.amount, locale)}
            </Text>
            <View
              style={[
                styles.bar,
                { backgroundColor, height: (value.amount / maxAmount) * MAX_BAR_HEIGHT },
              ]}
            />
            <Text {...labelProps} style={styles.label}>
              {formatAgeRange(value.group) + (value.group.ageMaxYears < 1 ? 'm' : '')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function LifespanSection({ target }: { target: Target }): ReactNode {
  const locale = useLocale();
  const { nutrient, group, override } = target;
  const transition = findNextDriChange(nutrient, useTargetSettings(), useToday());
  const nextAmount = transition?.changes[0]?.nextAmount;

  const sentences: string[] = [];
  if (group.lifeStage !== 'standard')
    sentences.push(`The marked bar is for ${formatGroupName(group)}.`);
  if (transition && nextAmount !== undefined) {
    const subject = override ? 'The recommended amount changes' : 'Changes';
    const condition = group.lifeStage === 'standard' ? '' : ', if that still applies';
    sentences.push(
      `${subject} to ${formatAmount(nextAmount, nutrient.unit, locale)} when ${formatTransitionAge(transition)}${condition}.`,
    );
  } else if (group.lifeStage === 'standard') {
    sentences.push('The recommended amount stays the same as you get older.');
  }

  return (
    <Section title={`Through life, in ${nutrient.unit} a day`} testID="lifespan-section">
      <Card>
        <LifespanBars target={target} />
        <Caption>{sentences.join(' ')}</Caption>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  label: { marginHorizontal: -spacing.xs },
  bar: { width: '72%', minHeight: 3, alignSelf: 'center', borderRadius: radius.sm },
});
