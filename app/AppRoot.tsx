import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { UiProvider } from '@/components/ui/UiProvider';
import { useAppFonts } from '@/hooks/ui/useAppFonts';

import { ErrorBoundary } from './ErrorBoundary';

export function AppRoot({ children }: PropsWithChildren): ReactElement {
  const areFontsSettled = useAppFonts();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      {/* Outside UiProvider, so that it also catches errors in sheets and dialogs. */}
      <ErrorBoundary>
        <UiProvider>{areFontsSettled && children}</UiProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
