export { LessonDetailScreen } from './LessonDetailScreen';
export { PlanDetailScreen } from './PlanDetailScreen';
export { PlanEditorScreen } from './PlanEditorScreen';
export { PlanSearchScreen } from './PlanSearchScreen';
export { PlansScreen } from './PlansScreen';
