import { getEnvironment } from '@/services/environment';
import type { PushReceiver } from '@/services/pushChannel';

/** Undefined when the entry point passed no push channel. */
export function usePushChannel(): PushReceiver | undefined {
  return getEnvironment().services.pushChannel;
}
