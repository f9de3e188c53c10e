import type { RefusedEdit } from '@/hooks/data/usePendingChanges';
import { translate } from '@/locales/translate';

export function getRefusalMessage({ reason, inferredReason }: RefusedEdit): string {
  return translate(`refusals.${inferredReason ?? reason}`);
}
