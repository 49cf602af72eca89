import { normalizeBeneficiary } from '../lib/beneficiaryForm';
import { selectAssets } from './recordSelectors';
import { saveRecord } from './recordThunks';

function removeAllocations(beneficiaryId) {
  return async (dispatch, getState) => {
    for (const asset of selectAssets(getState())) {
      const allocations = asset.allocations.filter(
        (allocation) => allocation.beneficiaryId !== beneficiaryId,
      );
      if (allocations.length < asset.allocations.length) {
        await dispatch(saveRecord('asset', { ...asset, allocations }));
      }
    }
  };
}

/** Saves the person and resolves to their id. A person who has died loses every share. */
export function saveBeneficiary(fields) {
  return async (dispatch) => {
    const beneficiary = normalizeBeneficiary(fields);
    const beneficiaryId = await dispatch(saveRecord('beneficiary', beneficiary));
    if (beneficiary.isDeceased) await dispatch(removeAllocations(beneficiaryId));
    return beneficiaryId;
  };
}
