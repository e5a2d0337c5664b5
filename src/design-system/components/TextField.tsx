import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { maxFontScales, textVariants } from '../tokens/components';
import { radius, size, spacing } from '../tokens/primitives';
import { Text } from './Text';

const BORDER_WIDTH = 2;
// Short fields have a fixed width, which holds their longest value up to this scale.
const MAX_FONT_SCALE = 1.4;

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur' | 'selectTextOnFocus'
> {
  accessibleName: string;
  variant?: 'label' | 'title' | 'display';
  suffix?: string;
  isInvalid?: boolean;
  onFocus?(): void;
  onBlur?(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/**
 * Replaces TextInput's selectTextOnFocus, which selects late: at the next layout on Android, and in
 * a timer on the web. It can then select a typed digit, which the next key overwrites. The native
 * input ignores setSelection if its text has changed in the meantime.
 */
function selectAllText(input: TextInput, text: string): void {
  if (Platform.OS === 'web') (input as unknown as HTMLInputElement).select();
  else input.setSelection(0, text.length);
}

/** A numeric field selects its text on focus, so that typing replaces the number. */
export function TextField({
  accessibleName,
  variant = 'label',
  suffix,
  isInvalid,
  onFocus,
  onBlur,
  ref,
  style,
  textAlign,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
    const isNumeric = inputProps.inputMode === 'decimal' || inputProps.inputMode === 'numeric';
    if (isNumeric && inputRef.current && inputProps.value) {
      selectAllText(inputRef.current, inputProps.value);
    }
  }

  const { fontFamily, fontSize } = textVariants[variant];
  const validBorderColor = isFocused ? colors.action : colors.sunken;
  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: colors.sunken,
          borderColor: isInvalid ? colors.danger : validBorderColor,
        },
        style,
      ]}
    >
      <TextInput
        ref={inputRef}
        aria-label={accessibleName}
        aria-invalid={isInvalid}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.action}
        onFocus={handleFocus}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          suffix !== undefined && styles.inputBeforeSuffix,
          textAlign === 'center' && styles.centeredInput,
          // A placeholder is set in the regular weight, so that it does not look like a value.
          {
            fontFamily: inputProps.value ? fontFamily : textVariants.body.fontFamily,
            fontSize,
            textAlign,
            color: colors.text,
          },
        ]}
        {...inputProps}
      />
      {suffix !== undefined && (
        <Text
          variant={variant === 'label' ? 'body' : 'lead'}
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.suffix}
        >
          {suffix}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    // Android's font padding differs by weight, so the first character would change the height.
    includeFontPadding: false,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  centeredInput: { paddingHorizontal: 0 },
  inputBeforeSuffix: { paddingEnd: spacing.xs },
  suffix: { paddingEnd: spacing.md },
});
