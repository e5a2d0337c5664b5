import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, type TextInput } from 'react-native';

import { Column, TextField } from '@/design-system';
import { getBaseUnit } from '@/domain/amounts/dose-format';

import { AmountOptions, type AmountControlProps } from './AmountOptions';

const IS_WEB = Platform.OS === 'web';

interface AmountFieldProps extends AmountControlProps {
  focusOnMount?: boolean;
  onSubmit?(): void;
}

export function AmountField({
  focusOnMount,
  onSubmit,
  ...controlProps
}: AmountFieldProps): ReactNode {
  const { draft, parsed, onChange } = controlProps;
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!focusOnMount || !IS_WEB) return;
    // One frame later than autoFocus, so that the web Modal first records where to return the focus.
    const frame = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [focusOnMount]);

  return (
    <Column gap="sm">
      <TextField
        ref={inputRef}
        autoFocus={focusOnMount && !IS_WEB}
        accessibleName="Amount"
        accessibilityHint={`In ${draft.unit}`}
        variant="display"
        inputMode="decimal"
        placeholder="0"
        value={draft.text}
        suffix={getBaseUnit(draft.unit)}
        isInvalid={parsed.status === 'invalid'}
        onChangeText={(text) => onChange({ ...draft, text })}
        onSubmitEditing={onSubmit}
      />
      <AmountOptions {...controlProps} />
    </Column>
  );
}
