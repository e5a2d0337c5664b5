import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { useHasProfile } from '@/hooks/use-profile';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const PAGE_ROUTES = [
  '(tabs)',
  'nutrient/[nutrientId]',
  'target/[nutrientId]',
  'targets',
  'profile',
  'supplement/[supplementId]',
  'reminder/[reminderId]',
  'backup',
  'about',
];
const SHEET_ROUTES = ['log', 'day-log', 'edit-log'];
const PROFILE_ROUTES = [...PAGE_ROUTES, ...SHEET_ROUTES];

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function ScreenLayout({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactNode {
  const hasProfile = useHasProfile();
  // The navigator removes a protected screen one render after the profile is deleted.
  if (!hasProfile && PROFILE_ROUTES.includes(routeName)) return null;
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

export function RootStack(): ReactNode {
  const hasProfile = useHasProfile();
  useAppLifecycle();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenLayout routeName={route.name}>{children}</ScreenLayout>
      )}
    >
      <Stack.Protected guard={hasProfile}>
        {PAGE_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
