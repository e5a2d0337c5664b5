import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, size } from '../tokens/primitives';
import { Touchable } from './Touchable';

interface ToggleProps {
  accessibleName: string;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

export function Toggle({ accessibleName, checked, onChange, disabled }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const trackColors = checked
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { backgroundColor: colors.sunken, borderColor: colors.secondaryText };
  return (
    <Touchable
      role="switch"
      aria-label={accessibleName}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, trackColors]}>
        <View
          style={[
            styles.thumb,
            checked && styles.checkedThumb,
            { backgroundColor: checked ? colors.onAction : colors.secondaryText },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: size.touchTarget, justifyContent: 'center' },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  thumb: { width: 16, height: 16, marginHorizontal: 6, borderRadius: radius.pill },
  checkedThumb: { width: 24, height: 24, marginHorizontal: 2, alignSelf: 'flex-end' },
});
