import { Component, type ReactNode } from 'react';

import { reportError } from '../utils/reportError';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Catches render errors. Retrying remounts the children, so navigation starts afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <FailureScreen
        message="That screen hit a snag. Your scans, plan and ticks are safe."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
