import { Component, type ReactNode } from 'react';

import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { logError } from '@/src/lib/logError';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Replaces a tree that threw while rendering. Retry mounts it again, starting at the Garage. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    logError('Rendering', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your saved records are safe."
      >
        <Button label="Retry" onPress={() => this.setState({ hasError: false })} />
      </EmptyState>
    );
  }
}
