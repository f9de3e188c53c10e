export { RecordEditorScreen } from './RecordEditorScreen';
export { StudentEditorScreen } from './StudentEditorScreen';
export { StudentProfileScreen } from './StudentProfileScreen';
export { StudentsScreen } from './StudentsScreen';
