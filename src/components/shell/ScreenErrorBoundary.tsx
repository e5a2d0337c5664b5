import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';

import { MessageScreen } from './MessageScreen';

interface BoundaryState {
  hasError: boolean;
}

/** Wraps each screen, so that the navigator survives a crash and can leave the screen. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  leaveOrRetryScreen = (): void => {
    if (router.canDismiss()) router.back();
    else this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessageScreen
        icon="error"
        title="Something went wrong"
        message="This screen could not be shown. Everything you have saved is still there."
        actionLabel="Back to Modicum"
        onAction={this.leaveOrRetryScreen}
      />
    );
  }
}
