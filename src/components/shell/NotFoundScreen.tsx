import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useHasProfile } from '@/hooks/use-profile';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactNode {
  const hasProfile = useHasProfile();
  return (
    <MessageScreen
      icon="notFound"
      title="Nothing here"
      message="That page does not exist, or what it showed has been deleted."
      actionLabel="Back to Modicum"
      onAction={() => router.dismissTo(hasProfile ? '/' : '/onboarding')}
    />
  );
}
