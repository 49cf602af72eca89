export { DeletableCard } from './DeletableCard';
export { RecordEditorScreen } from './RecordEditorScreen';
export { RecordListScreen } from './RecordListScreen';
