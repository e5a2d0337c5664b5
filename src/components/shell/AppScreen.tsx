import type { ReactNode } from 'react';

import { Header, Screen, type ScreenProps } from '@/design-system';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { SnackbarHost } from './SnackbarHost';

export function TabScreen(props: Pick<ScreenProps, 'header' | 'children'>): ReactNode {
  return <Screen hasTabBar overlay={<SnackbarHost />} {...props} />;
}

interface StackScreenProps extends Pick<ScreenProps, 'children' | 'footer'> {
  title: string;
  action?: ReactNode;
}

export function StackScreen({ title, action, ...props }: StackScreenProps): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <Screen
      header={<Header title={title} action={action} onBack={closeScreen} />}
      overlay={<SnackbarHost />}
      {...props}
    />
  );
}
