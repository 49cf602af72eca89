import { createSelector } from '@reduxjs/toolkit';

import { DOCUMENT_TYPES } from '../constants/records';
import { REVIEW_STEP_ID } from '../documents/questions';
import { isAllocationComplete } from '../lib/allocations';
import { getDisplayState } from '../lib/monitor';
import { getNextStep } from '../lib/nextStep';
import { selectMonitor } from './accountSlice';
import { selectArePurchasesAvailable } from './billingSlice';
import { selectCurrentDate } from './deviceSlice';
import {
  selectDocument,
  selectDocumentStatus,
  selectFindings,
  selectIsDocumentAvailable,
  selectIsDocumentLocked,
  selectIsDocumentSigned,
} from './documentSelectors';
import { selectAssets } from './recordSelectors';

/** Returns a selector of an object that maps each document type to `selectValue(state, type)`. */
function createSelectorByType(selectValue) {
  return createSelector(
    DOCUMENT_TYPES.map((type) => (state) => selectValue(state, type)),
    (...values) => Object.fromEntries(DOCUMENT_TYPES.map((type, index) => [type, values[index]])),
  );
}

export const selectDocumentProgress = createSelectorByType(
  createSelector(
    [
      (state, type) => type,
      selectDocumentStatus,
      selectIsDocumentAvailable,
      selectIsDocumentLocked,
      selectIsDocumentSigned,
    ],
    (type, status, isAvailable, isLocked, isSigned) => ({
      type,
      status,
      isAvailable,
      isLocked,
      isSigned,
    }),
  ),
);

export const selectIncompleteAssets = createSelector([selectAssets], (assets) =>
  assets.filter((asset) => !isAllocationComplete(asset.allocations)),
);

const selectDisplayedMonitor = createSelector(
  [selectMonitor, selectCurrentDate],
  (monitor, currentDate) => monitor && { ...monitor, state: getDisplayState(monitor, currentDate) },
);

export const selectNextStep = createSelector(
  [
    selectDocumentProgress,
    (state) => selectAssets(state).length,
    selectArePurchasesAvailable,
    selectDisplayedMonitor,
  ],
  (documents, assetCount, arePurchasesAvailable, monitor) =>
    getNextStep({ documents, assetCount, arePurchasesAvailable, monitor }),
);

// A question that the planner has not reached yet is no fault, so an unfinished draft is skipped.
const selectFindingsByType = createSelectorByType((state, type) => {
  const document = selectDocument(state, type);
  const isAnswered = document?.status === 'ready' || document?.currentStepId === REVIEW_STEP_ID;
  return isAnswered ? selectFindings(state, type) : null;
});

/** Returns `[{type, finding}]` for Home, which has its own warning for incomplete allocations. */
export const selectPlanFindings = createSelector([selectFindingsByType], (findingsByType) =>
  DOCUMENT_TYPES.flatMap(
    (type) => findingsByType[type]?.map((finding) => ({ type, finding })) ?? [],
  ).filter(({ finding }) => finding.code !== 'allocation_incomplete'),
);
