import { createSelector } from '@reduxjs/toolkit';

import { listMinorChildren, sortByRelationship } from '../documents';
import { listRoles, listWillGifts } from '../lib/personReferences';
import { selectAssetShares } from './assetSelectors';
import { selectCurrentDate } from './deviceSlice';
import { selectBeneficiaries, selectDocuments, selectPlan, selectRecord } from './recordSelectors';

const NO_ANSWERS = {};

/** Returns the beneficiaries, the closest relatives first. */
export const selectSortedBeneficiaries = createSelector([selectBeneficiaries], sortByRelationship);

export function selectWillAnswers(state) {
  return selectRecord(state, 'document', 'will')?.answers ?? NO_ANSWERS;
}

export function selectIsExcluded(state, beneficiaryId) {
  return Boolean(selectWillAnswers(state).excludedBeneficiaryIds?.includes(beneficiaryId));
}

const selectHasMinorChildren = createSelector(
  [selectPlan, selectCurrentDate],
  (plan, currentDate) => listMinorChildren(plan, currentDate).length > 0,
);

/** Takes `(state, beneficiaryId)` and returns everything in the plan that refers to the person. */
export const selectPersonReferences = createSelector(
  [
    selectAssetShares,
    selectIsExcluded,
    selectWillAnswers,
    selectDocuments,
    selectHasMinorChildren,
    (state, id) => id,
  ],
  (assetShares, isExcluded, willAnswers, documents, hasMinorChildren, beneficiaryId) => ({
    assetShares,
    isExcluded,
    gifts: listWillGifts(willAnswers, beneficiaryId),
    roles: listRoles(documents, beneficiaryId, hasMinorChildren),
  }),
);
