import { useIsFocused } from '@react-navigation/native';
import { Activity, type PropsWithChildren, type ReactElement } from 'react';

import { useDelayedFlag } from '@/hooks/useDelayedFlag';

/** Lets a closing sheet finish its exit animation before the tab's effects are unmounted. */
const SUSPEND_DELAY_MS = 600;

/** `freezeOnBlur` has no effect in browsers, so this unsubscribes an unfocused tab from the stores. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const isSuspended = useDelayedFlag(!useIsFocused(), SUSPEND_DELAY_MS);
  return <Activity mode={isSuspended ? 'hidden' : 'visible'}>{children}</Activity>;
}
