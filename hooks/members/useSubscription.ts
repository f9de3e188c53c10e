import { useSchool } from '@/hooks/session/useSession';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { type SubscriptionSummary, summarizeSubscription } from '@/lib/members/subscription';

export function useSubscription(): SubscriptionSummary {
  return summarizeSubscription(useSchool(), useCurrentMinute());
}
