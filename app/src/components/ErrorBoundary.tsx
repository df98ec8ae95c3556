import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from './Button';
import { Hero } from './Hero';
import { ScreenLayout } from './ScreenLayout';

interface State {
  hasFailed: boolean;
}

/** A restart remounts `children`. The store is outside the boundary, so the queue is kept. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ScreenLayout>
        <Hero
          tile={{ icon: 'lifebuoy', tint: 'navy' }}
          title="Something went wrong"
          message="Your fleet and your unsent changes are safe on this phone."
        />
        <Button label="Restart Towboard" onPress={() => this.setState({ hasFailed: false })} />
      </ScreenLayout>
    );
  }
}
