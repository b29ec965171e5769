import { Component, type ReactNode } from 'react';
import { logError } from '../utils/logError';

interface ErrorBoundaryProps {
  renderFallback(retry: () => void): ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    logError('Rendering', error);
  }

  override render() {
    if (this.state.hasError) {
      return this.props.renderFallback(() =>
        this.setState({ hasError: false }),
      );
    }
    return this.props.children;
  }
}
