import { Component, type ReactNode } from 'react';

import { NewerDatabaseError } from '@/lib/db/migrate';

import { MessageScreen } from './MessageScreen';

type Props = { onError?: (error: unknown) => void; children: ReactNode };
type State = { failure: { error: unknown } | null };

export class RootErrorBoundary extends Component<Props, State> {
  override state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError?.(error);
  }

  private readonly retryRender = (): void => {
    this.setState({ failure: null });
  };

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;

    if (failure.error instanceof NewerDatabaseError) {
      return (
        <MessageScreen
          icon="arrow-up-circle-outline"
          title="Update Fernday to continue"
          message="Your tasks were saved by a newer version. They are safe, and will open once you update."
        />
      );
    }
    return (
      <MessageScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved tasks are safe on this device."
        action={{ label: 'Try again', onPress: this.retryRender }}
      />
    );
  }
}
