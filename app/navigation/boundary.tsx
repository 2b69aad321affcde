// Contains a crash to the screen in which it happened. Calls live outside it, and go on.
import { Component, type ReactNode } from 'react';
import { Empty } from '@/components/states';
import { queryClient } from '@/lib/api/query-client';

export class Boundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  private readonly retry = () => {
    // What the screen choked on may have come from the stored cache.
    queryClient.removeQueries({ type: 'inactive', predicate: ({ queryKey }) => queryKey[0] !== 'GET /session' });
    this.setState({ failed: false });
  };

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Empty
        icon="error"
        tone="danger"
        title="This screen couldn’t be shown"
        message="A call in progress is not affected."
        action={{ label: 'Try again', onPress: this.retry }}
      />
    );
  }
}
