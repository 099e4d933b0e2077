import { Component, type ReactNode } from 'react';

import { strings } from '@presentation/i18n/strings';

import { FailureScreen } from './failure-screen';

interface State {
  readonly hasError: boolean;
}

/** Catches a render error, and offers to mount its children again from their initial state. */
export class ErrorBoundary extends Component<{ readonly children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        message={{ title: strings.errors.crash, detail: strings.errors.crashHelp }}
        actionLabel={strings.errors.backToRecipes}
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
