import { createSelector } from '@reduxjs/toolkit';

import { listRoles, listWillGifts } from '../lib/personReferences';
import { selectAssetShares } from './assetSelectors';
import { selectDocuments, selectRecord } from './recordSelectors';

const NO_ANSWERS = {};

export function selectWillAnswers(state) {
  return selectRecord(state, 'document', 'will')?.answers ?? NO_ANSWERS;
}

export function selectIsExcluded(state, beneficiaryId) {
  return Boolean(selectWillAnswers(state).excludedBeneficiaryIds?.includes(beneficiaryId));
}

/** Takes `(state, beneficiaryId)` and returns everything in the plan that refers to the person. */
export const selectPersonReferences = createSelector(
  [selectAssetShares, selectIsExcluded, selectWillAnswers, selectDocuments, (state, id) => id],
  (assetShares, isExcluded, willAnswers, documents, beneficiaryId) => ({
    assetShares,
    isExcluded,
    gifts: listWillGifts(willAnswers, beneficiaryId),
    roles: listRoles(documents, beneficiaryId),
  }),
);
