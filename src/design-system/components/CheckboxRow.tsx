import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckboxRow({ checked, onChange, ...rowProps }: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={rowProps.title}
      onPress={() => onChange(!checked)}
    >
      <ListRow
        {...rowProps}
        trailing={checked ? <Icon name="checked" color="action" /> : <Icon name="unchecked" />}
      />
    </Touchable>
  );
}
