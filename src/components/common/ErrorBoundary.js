import { Component } from "react";

/** Renders `renderFallback(reset)` in place of children that throw. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleReset = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError ? this.props.renderFallback(this.handleReset) : this.props.children;
  }
}

export default ErrorBoundary;
