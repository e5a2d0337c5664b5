import type { ReactNode } from 'react';

interface PanelSelectProps<Value> {
  label: string;
  valuesByLabel: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

/** Compares values as JSON, because a reload replaces them with equal copies. */
export function PanelSelect<const Value>({
  label,
  valuesByLabel,
  value,
  onChange,
}: PanelSelectProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={JSON.stringify(value)}
        onChange={(event) => onChange(JSON.parse(event.target.value) as Value)}
      >
        {Object.entries(valuesByLabel).map(([optionLabel, optionValue]) => (
          <option key={optionLabel} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
