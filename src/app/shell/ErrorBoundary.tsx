import { Component, type ReactNode } from "react";

interface ErrorBoundaryProps {
  /** Without it, a failure renders nothing. `retry` mounts the children again. */
  renderFallback?: (error: unknown, retry: () => void) => ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** An error that no boundary catches terminates a release build. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  render() {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return this.props.renderFallback?.(failure.error, () => this.setState({ failure: null }));
  }
}
