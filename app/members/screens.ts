export { AccountScreen } from './AccountScreen';
export { InviteCodesScreen } from './InviteCodesScreen';
export { MembersScreen } from './MembersScreen';
export { SubscriptionScreen } from './SubscriptionScreen';
