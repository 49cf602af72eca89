import {
  selectDocumentStatus,
  selectGeneratedDocument,
  selectIsDocumentAvailable,
  selectIsDocumentLocked,
} from '../../redux/documentSelectors';

export const STATUS_TONES = {
  not_started: 'neutral',
  draft: 'accent',
  ready: 'success',
  outdated: 'warning',
  locked: 'neutral',
  unavailable: 'neutral',
};

/** Returns a key of STATUS_TONES. A generated document keeps its status, as it stays readable. */
export function selectDisplayStatus(state, type) {
  if (!selectGeneratedDocument(state, type)) {
    if (!selectIsDocumentAvailable(state, type)) return 'unavailable';
    if (selectIsDocumentLocked(state, type)) return 'locked';
  }
  return selectDocumentStatus(state, type);
}

/** The estate plan is a guide with no legal effect. */
export function isSignableType(type) {
  return type !== 'estate_plan';
}
