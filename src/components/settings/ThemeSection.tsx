import type { ReactNode } from 'react';

import { Section, SegmentedControl, type Option } from '@/design-system';
import type { ThemePreference } from '@/domain/targets/profile';
import { useThemePreference } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useSnackbar } from '@/hooks/use-snackbar';

const THEME_OPTIONS: readonly Option<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeSection(): ReactNode {
  const { profile } = useServices();
  const { runAction } = useSnackbar();
  return (
    <Section title="Theme">
      <SegmentedControl
        accessibleName="Theme"
        options={THEME_OPTIONS}
        value={useThemePreference()}
        onChange={(theme) => runAction(() => profile.saveTheme(theme))}
      />
    </Section>
  );
}
