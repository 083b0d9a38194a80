import { Component } from 'react';

import FailureView from './FailureView';

/** Replaces a tree that failed to render with a screen that offers to mount it again. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <FailureView
        title="Plotsheet ran into a problem"
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
