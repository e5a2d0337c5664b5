import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, size, spacing } from '../tokens/primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  accessibleName: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Set when the control switches the content below it instead of editing a value. */
  asTabs?: boolean;
  small?: boolean;
}

export function SegmentedControl<Value>({
  accessibleName,
  options,
  value,
  onChange,
  asTabs,
  small,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={asTabs ? 'tablist' : 'radiogroup'}
      aria-label={accessibleName}
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={asTabs ? 'tab' : 'radio'}
            aria-selected={asTabs ? isSelected : undefined}
            aria-checked={asTabs ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[styles.thumb, { backgroundColor: isSelected ? colors.card : colors.sunken }]}
            >
              <Text
                variant={small ? 'smallLabel' : 'label'}
                color={isSelected ? 'action' : 'secondaryText'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    paddingVertical: spacing.xs,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card - spacing.xs,
  },
});
