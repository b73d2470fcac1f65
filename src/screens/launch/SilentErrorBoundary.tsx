import { Component, type ReactNode } from 'react';

/** Renders nothing once `children` have thrown. React still logs the error. */
export class SilentErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? null : this.props.children;
  }
}
