export { PendingChangesScreen } from './PendingChangesScreen';
export { SchoolScreen } from './SchoolScreen';
