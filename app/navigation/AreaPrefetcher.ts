import { useEffect } from 'react';

import { prefetchAreas } from './lazyArea';

export function AreaPrefetcher(): null {
  useEffect(() => void prefetchAreas(), []);
  return null;
}
