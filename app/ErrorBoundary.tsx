import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { BrandScreen } from '@/components/auth/BrandScreen';
import { Button } from '@/components/ui/Button';
import { translate } from '@/locales/translate';
import { reportError } from '@/services/errorReporting';

import { setPendingPath } from './navigation/pendingLink';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
    hideSplashScreen();
  }

  private readonly restartApp = (): void => {
    // Otherwise the navigator would restore the screen that threw.
    setPendingPath('/');
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <BrandScreen
        title={translate('navigation.crashTitle')}
        subtitle={translate('navigation.crashMessage')}
      >
        <Button label={translate('navigation.crashAction')} onPress={this.restartApp} />
      </BrandScreen>
    );
  }
}
