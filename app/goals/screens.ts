export { GoalDetailScreen } from './GoalDetailScreen';
export { GoalEditorScreen } from './GoalEditorScreen';
export { ProgressReportScreen } from './ProgressReportScreen';
