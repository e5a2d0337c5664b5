import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorRole } from '../tokens/semantic';

const GLYPH_NAMES = {
  add: 'add',
  back: 'arrow-back',
  birthday: 'cake',
  checked: 'check-box',
  close: 'close',
  collapse: 'expand-less',
  dashboard: 'donut-large',
  dayLog: 'format-list-bulleted',
  decrease: 'remove',
  delete: 'delete-outline',
  done: 'check',
  dropdown: 'arrow-drop-down',
  edit: 'edit',
  error: 'error-outline',
  expand: 'expand-more',
  health: 'favorite-border',
  info: 'info-outline',
  locked: 'lock-outline',
  next: 'chevron-right',
  notFound: 'search-off',
  previous: 'chevron-left',
  reminder: 'notifications-none',
  remindersOff: 'notifications-off',
  selected: 'check-circle',
  settings: 'tune',
  supplement: 'medication',
  syncFailed: 'sync-problem',
  syncOff: 'sync-disabled',
  time: 'schedule',
  unchecked: 'check-box-outline-blank',
  unselected: 'radio-button-unchecked',
  warning: 'warning-amber',
} as const satisfies Record<string, ComponentProps<typeof MaterialIcons>['name']>;

export type IconName = keyof typeof GLYPH_NAMES;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the surrounding text or control carries the accessible name. */
export function Icon({ name, color = 'secondaryText', size = 24 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={GLYPH_NAMES[name]} color={colors[color]} size={size} />;
}
