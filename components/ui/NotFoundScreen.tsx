import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

interface NotFoundScreenProps extends ComponentProps<typeof EmptyState> {
  screenTitle: string;
  isLoading: boolean;
}

/** Replaces a screen whose document is still loading or does not exist. */
export function NotFoundScreen({
  screenTitle,
  isLoading,
  ...emptyStateProps
}: NotFoundScreenProps): ReactElement {
  return (
    <Screen title={screenTitle}>
      {isLoading ? <LoadingState /> : <EmptyState {...emptyStateProps} />}
    </Screen>
  );
}
