import React from 'react';

interface CrashBoundaryProps extends React.PropsWithChildren {
  Fallback: React.ComponentType<{ onRetry: () => void }>;
}

export class CrashBoundary extends React.Component<CrashBoundaryProps> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  retry = () => this.setState({ hasCrashed: false });

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasCrashed ? <Fallback onRetry={this.retry} /> : children;
  }
}
