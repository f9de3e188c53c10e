export { StaffDetailScreen } from './StaffDetailScreen';
export { StaffOverviewScreen } from './StaffOverviewScreen';
