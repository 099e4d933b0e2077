import { Component, type ReactNode } from 'react';

import { useStrings } from '@presentation/i18n/use-strings';

import { FailureScreen } from './failure-screen';

interface State {
  readonly hasError: boolean;
}

function CrashScreen({ onReset }: { readonly onReset: () => void }): ReactNode {
  const strings = useStrings();
  return (
    <FailureScreen
      message={{ title: strings.errors.crash, detail: strings.errors.recipesSafe }}
      actionLabel={strings.errors.backToRecipes}
      onAction={onReset}
    />
  );
}

/** Catches a render error, and offers to mount its children again from their initial state. */
export class ErrorBoundary extends Component<{ readonly children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
