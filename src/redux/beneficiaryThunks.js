import { createWizardContext, pruneDrafts } from '../documents/questions';
import { normalizeBeneficiary } from '../lib/beneficiaryForm';
import { removeWillGifts } from '../lib/personReferences';
import { selectPersonReferences, selectWillAnswers } from './beneficiarySelectors';
import { selectCurrentDate } from './deviceSlice';
import { saveAnswers } from './documentThunks';
import { selectPlan } from './recordSelectors';
import { deleteRecord, saveRecord } from './recordThunks';

function removeSharesAndGifts(beneficiaryId) {
  return async (dispatch, getState) => {
    const { assetShares, gifts } = selectPersonReferences(getState(), beneficiaryId);
    for (const { asset } of assetShares) {
      const allocations = asset.allocations.filter(
        (allocation) => allocation.beneficiaryId !== beneficiaryId,
      );
      await dispatch(saveRecord('asset', { ...asset, allocations }));
    }
    if (gifts.length === 0) return;
    const answers = removeWillGifts(selectWillAnswers(getState()), beneficiaryId);
    await dispatch(saveAnswers('will', { answers }));
  };
}

/** Saves the person and resolves to their id. A person who has died loses every share and gift. */
export function saveBeneficiary(fields) {
  return async (dispatch) => {
    const beneficiary = normalizeBeneficiary(fields);
    if (beneficiary.id && beneficiary.isDeceased) {
      await dispatch(removeSharesAndGifts(beneficiary.id));
    }
    return dispatch(saveRecord('beneficiary', beneficiary));
  };
}

/** Deletes the person, and the unfinished wizard input that refers to them. */
export function deleteBeneficiary(beneficiaryId) {
  return async (dispatch, getState) => {
    await dispatch(deleteRecord('beneficiary', beneficiaryId));
    const plan = selectPlan(getState());
    for (const { type } of plan.documents.filter(({ answers }) => answers.drafts)) {
      const drafts = pruneDrafts(createWizardContext(type, plan, selectCurrentDate(getState())));
      await dispatch(saveAnswers(type, { answers: { drafts } }));
    }
  };
}

/** Keeps the person in the plan, with nothing, and has the will say that this is deliberate. */
export function excludeFromWill(beneficiaryId) {
  return async (dispatch, getState) => {
    await dispatch(removeSharesAndGifts(beneficiaryId));
    const excludedIds = new Set(selectWillAnswers(getState()).excludedBeneficiaryIds);
    const answers = { excludedBeneficiaryIds: [...excludedIds.add(beneficiaryId)] };
    await dispatch(saveAnswers('will', { answers }));
  };
}
