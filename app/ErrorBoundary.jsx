import { Component } from "react";

/** React catches render errors only in a class, and logs them itself. */
export default class ErrorBoundary extends Component {
  state = { failure: null };

  static getDerivedStateFromError(error) {
    return { failure: { error } };
  }

  render() {
    const { failure } = this.state;
    return failure ? this.props.fallback(failure.error) : this.props.children;
  }
}
