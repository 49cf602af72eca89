import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { PROFILE_ID } from '../constants/records';
import { indexById, sortById } from '../lib/collections';

// Memoized by `data`, so that an unchanged record keeps its identity and its row does not render.
const attachId = weakMapMemoize((data, id) => ({ ...data, id }));

// Ids are UUIDv7, so id order is creation order on every device.
function createListSelector(type) {
  return createSelector([(state) => state.records[type]], (dataById) =>
    sortById(Object.entries(dataById).map(([id, data]) => attachId(data, id))),
  );
}

export const selectProfile = (state) => state.records.profile[PROFILE_ID];
export const selectBeneficiaries = createListSelector('beneficiary');
export const selectAssets = createListSelector('asset');
export const selectDocuments = createListSelector('document');
export const selectSignedCopies = createListSelector('signed_copy');

const DEFAULT_NOTIFICATION_PREFERENCES = { push: true, email: true };

export const selectNotificationPreferences = (state) =>
  selectProfile(state)?.notificationPreferences ?? DEFAULT_NOTIFICATION_PREFERENCES;

export const selectBeneficiariesById = createSelector([selectBeneficiaries], indexById);

/** Returns the record's data with its `id`, or undefined if it does not exist. */
export function selectRecord(state, type, id) {
  // A sync rejection can have the type `file`, which has no records.
  const data = state.records[type]?.[id];
  return data && attachId(data, id);
}

/** Maps each beneficiary id to its position in creation order, which selects the person's color. */
export const selectBeneficiaryIndexes = createSelector(
  [selectBeneficiaries],
  (beneficiaries) => new Map(beneficiaries.map(({ id }, index) => [id, index])),
);

/** Returns the records in the export file's shape, which src/documents takes as `plan`. */
export const selectPlan = createSelector(
  [selectProfile, selectBeneficiaries, selectAssets, selectDocuments, selectSignedCopies],
  (profile, beneficiaries, assets, documents, signedCopies) => ({
    profile,
    beneficiaries,
    assets,
    documents,
    signedCopies,
  }),
);
