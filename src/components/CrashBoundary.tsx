import {Component, type PropsWithChildren, type ReactNode} from 'react';
import type {CrashReporter} from '../device';

interface Props extends PropsWithChildren {
  reporter: CrashReporter;
  renderFallback(retry: () => void): ReactNode;
}

interface State {
  crashed: boolean;
}

export class CrashBoundary extends Component<Props, State> {
  state = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  componentDidCatch(error: Error): void {
    this.props.reporter.report(error);
  }

  render(): ReactNode {
    return this.state.crashed
      ? this.props.renderFallback(() => this.setState({crashed: false}))
      : this.props.children;
  }
}
