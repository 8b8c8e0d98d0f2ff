import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '../../services/crashReporter';
import { FailureScreen } from './FailureScreen';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        message="Degchi couldn’t show this screen. Everything you saved is still on this phone."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
