export { ClassEditorScreen } from './ClassEditorScreen';
export { TimetablesScreen } from './TimetablesScreen';
