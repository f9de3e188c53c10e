import { type ReactNode, useDeferredValue } from 'react';

interface DeferredContentProps {
  /** False mounts `children` at once. */
  isDeferred?: boolean;
  children: ReactNode;
}

/** Mounts `children` in a second, interruptible render. Use it for content below the viewport. */
export function DeferredContent({ isDeferred = true, children }: DeferredContentProps): ReactNode {
  const isMounted = useDeferredValue(true, !isDeferred);
  return isMounted ? children : null;
}
