import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  ErrorMessage,
  Row,
  SegmentedControl,
  Text,
  TextField,
  type Option,
} from '@/design-system';
import {
  createTimeDraft,
  parseTimeDraft,
  type DayPeriod,
  type TimeDraft,
} from '@/domain/time/time-draft';
import { getValidationMessage } from '@/domain/validation';
import { useLocale } from '@/hooks/use-clock';

const PERIOD_OPTIONS: readonly Option<DayPeriod>[] = [
  { value: 'AM', label: 'AM' },
  { value: 'PM', label: 'PM' },
];

interface TimeFieldProps {
  draft: TimeDraft;
  /** Shown when the text is a valid time that the form refuses. */
  errorMessage?: string | null;
  onChange(draft: TimeDraft): void;
  onFocus?(): void;
}

export function TimeField({ draft, errorMessage, onChange, onFocus }: TimeFieldProps): ReactNode {
  const locale = useLocale();
  const time = parseTimeDraft(draft);
  const message = getValidationMessage(time) ?? errorMessage;
  const normalizedDraft = time.isValid ? createTimeDraft(time.value, locale) : draft;
  const lastTypedText = useRef(draft.text);

  function changeText(text: string): void {
    lastTypedText.current = text;
    onChange({ ...draft, text });
  }

  function normalizeText(): void {
    // A phone can deliver the last key and the blur without a render between them.
    const isDraftCurrent = draft.text === lastTypedText.current;
    if (isDraftCurrent && normalizedDraft.text !== draft.text) onChange(normalizedDraft);
  }

  return (
    <Column gap="sm">
      <Row wrap spaceBetween>
        <Text variant="label">Time</Text>
        <Row>
          <TextField
            accessibleName="Time"
            inputMode="decimal"
            textAlign="center"
            value={draft.text}
            isInvalid={Boolean(message)}
            onChangeText={changeText}
            onFocus={onFocus}
            onBlur={normalizeText}
            style={styles.input}
          />
          {normalizedDraft.period && (
            <SegmentedControl
              small
              accessibleName="AM or PM"
              options={PERIOD_OPTIONS}
              value={normalizedDraft.period}
              onChange={(period) => onChange({ ...normalizedDraft, period })}
            />
          )}
        </Row>
      </Row>
      <ErrorMessage message={message} />
    </Column>
  );
}

const styles = StyleSheet.create({ input: { width: 92 } });
