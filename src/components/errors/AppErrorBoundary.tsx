import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface AppErrorBoundaryProps {
  children: ReactNode;
}

interface AppErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** A reset mounts `children` afresh, which returns the navigator to Home. */
export class AppErrorBoundary extends Component<AppErrorBoundaryProps, AppErrorBoundaryState> {
  override state: AppErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): AppErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <CrashScreen error={failure.error} onReset={() => this.setState({ failure: null })} />;
  }
}
