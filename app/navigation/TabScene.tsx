import type { PropsWithChildren, ReactElement } from 'react';

/** On phones, the navigator's `freezeOnBlur` suspends an unfocused tab. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
