import { Component } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen isCentered>
        <EmptyState
          icon="leaf-outline"
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you saved is still on your phone."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
