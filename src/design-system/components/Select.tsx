import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { fontFamily, radius, size, spacing } from '../tokens/primitives';
import { Button } from './Button';
import { Icon } from './Icon';
import { ModalSheet } from './ModalSheet';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectProps<Value extends string> {
  accessibleName: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Draws only the label and arrow, without the field's fill. */
  inline?: boolean;
}

function getSelectedLabel<Value extends string>({ options, value }: SelectProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

function renderItems(options: readonly Option<string>[]): ReactNode {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

function SelectedValue({
  label,
  inline,
  isFocused,
}: {
  label: string;
  inline?: boolean;
  isFocused: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = inline ? colors.transparent : colors.sunken;
  return (
    <View
      aria-hidden
      style={[
        styles.value,
        !inline && styles.field,
        { backgroundColor, borderColor: isFocused ? colors.action : backgroundColor },
      ]}
    >
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Icon name="dropdown" color="text" />
    </View>
  );
}

/**
 * The iOS picker is a tall inline wheel, so it opens in a sheet. The wheel reports every row that it
 * stops on, and a change can reset other fields, so onChange is called only when the sheet closes.
 */
function WheelSelect<Value extends string>(props: SelectProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [wheelValue, setWheelValue] = useState<Value | null>(null);
  const isOpen = wheelValue !== null;
  const label = getSelectedLabel(props);

  function closeSheet(): void {
    if (isOpen && wheelValue !== props.value) props.onChange(wheelValue);
    setWheelValue(null);
  }

  return (
    <>
      <Touchable
        aria-label={props.accessibleName}
        aria-valuetext={label}
        onPress={() => setWheelValue(props.value)}
        style={styles.control}
      >
        <SelectedValue label={label} inline={props.inline} isFocused={isOpen} />
      </Touchable>
      {isOpen && (
        <ModalSheet
          title={props.accessibleName}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <Picker
            selectedValue={wheelValue}
            onValueChange={(value) => setWheelValue(value)}
            itemStyle={{ color: colors.text, fontFamily: fontFamily.regular }}
          >
            {renderItems(props.options)}
          </Picker>
        </ModalSheet>
      )}
    </>
  );
}

/** The picker opens its own list, so it lies invisibly over the styled value. */
function DropdownSelect<Value extends string>(props: SelectProps<Value>): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.control}>
      <SelectedValue label={getSelectedLabel(props)} inline={props.inline} isFocused={isFocused} />
      <Picker
        accessibilityLabel={props.accessibleName}
        prompt={props.accessibleName}
        selectedValue={props.value}
        onValueChange={(value) => props.onChange(value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.invisiblePicker}
      >
        {renderItems(props.options)}
      </Picker>
    </View>
  );
}

export const Select = Platform.OS === 'ios' ? WheelSelect : DropdownSelect;

const styles = StyleSheet.create({
  control: { maxWidth: '100%' },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touchTarget + 4,
    borderWidth: 2,
    borderRadius: radius.field,
  },
  field: { justifyContent: 'space-between', paddingStart: spacing.md, paddingEnd: spacing.xs },
  label: { flexShrink: 1 },
  // TalkBack skips a view whose opacity is 0.
  invisiblePicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
