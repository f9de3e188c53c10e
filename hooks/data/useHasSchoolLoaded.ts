import { useState } from 'react';

import { useIsSchoolLoaded } from './useScopes';

/**
 * Like `useIsSchoolLoaded`, but stays true. Activating a semester starts another download, which
 * must not unmount an open form.
 */
export function useHasSchoolLoaded(): boolean {
  const isLoaded = useIsSchoolLoaded();
  const [hasLoaded, setHasLoaded] = useState(isLoaded);
  if (isLoaded && !hasLoaded) setHasLoaded(true);
  return hasLoaded;
}
