export { PersonPickerSheet } from './PersonPickerSheet';
export { PersonSheet } from './PersonSheet';
export { SharesEditor } from './SharesEditor';
export { ShareTotal } from './ShareTotal';
export { useShareBadge } from './useShareBadge';
