import { isAllocationComplete } from '../../lib/allocations';
import { formatHundredths, parseHundredths } from '../../lib/hundredths';
import { createContext, getAnswers } from '../shared/context';
import { getSpouse, isMarried, listLivingChildren, listMinorChildren } from '../shared/people';

export const DEFAULT_LAPSE_RULE = 'descendants';

/**
 * Returns who keeps `asset` from being left to its allocations under Fla. Stat. § 732.4015:
 * 'minor_child', 'spouse', or null when the gift is allowed.
 */
export function getHomesteadRestriction(asset, plan, currentDate) {
  if (plan.profile.region !== 'FL' || !asset.isPrimaryHome) return null;
  if (listMinorChildren(plan, currentDate).length > 0) return 'minor_child';

  const spouse = isMarried(plan.profile) && getSpouse(plan);
  if (!spouse) return null;
  const spouseShares = asset.allocations.filter((share) => share.beneficiaryId === spouse.id);
  const isWhollyToSpouse = asset.allocations.length === 1 && isAllocationComplete(spouseShares);
  return isWhollyToSpouse ? null : 'spouse';
}

export function canBequeathAsset(asset, plan, currentDate) {
  return asset.transferMethod === 'will' && !getHomesteadRestriction(asset, plan, currentDate);
}

/** Returns the plan's assets without the allocations of deleted people, as a sync leaves them. */
export function listAssets({ plan, peopleById }) {
  return plan.assets.map((asset) => ({
    ...asset,
    allocations: asset.allocations.filter((share) => peopleById.has(share.beneficiaryId)),
  }));
}

/** Returns the assets that the will prints as gifts. */
export function listBequests(context) {
  const { plan, answers, currentDate } = context;
  const selectedIds = new Set(answers.bequestAssetIds);
  return listAssets(context).filter(
    (asset) =>
      selectedIds.has(asset.id) &&
      asset.allocations.length > 0 &&
      canBequeathAsset(asset, plan, currentDate),
  );
}

/** Returns one gift per person, because a court may read a repeated gift as a duplicate. */
export function listCashGifts({ cashGifts = [] }) {
  const centsById = new Map();
  for (const { beneficiaryId, amount } of cashGifts.filter((gift) => Number(gift.amount) > 0)) {
    centsById.set(beneficiaryId, (centsById.get(beneficiaryId) ?? 0) + parseHundredths(amount));
  }
  return [...centsById].map(([beneficiaryId, cents]) => ({
    beneficiaryId,
    amount: formatHundredths(cents),
  }));
}

/** Returns `{caretakerId, amount}`, where `amount` may be null, or null without a caretaker. */
export function getPetCare({ petCare }) {
  if (!petCare?.caretakerId) return null;
  const amount =
    Number(petCare.amount) > 0 ? formatHundredths(parseHundredths(petCare.amount)) : null;
  return { caretakerId: petCare.caretakerId, amount };
}

export function listBeneficiaryIds(shares = []) {
  return shares.map((share) => share.beneficiaryId);
}

/** Returns the Set of ids of everyone to whom the will gives something by name. */
export function getRecipientIds(context) {
  const { answers } = context;
  const petCare = getPetCare(answers);
  return new Set([
    ...listBequests(context).flatMap((asset) => listBeneficiaryIds(asset.allocations)),
    ...listBeneficiaryIds(listCashGifts(answers)),
    ...listBeneficiaryIds(answers.residuaryShares),
    ...listBeneficiaryIds(answers.contingentShares),
    ...(petCare ? [petCare.caretakerId] : []),
  ]);
}

/** Returns the living children to whom the will gives nothing, whether or not they are excluded. */
export function listChildrenWithoutGift(plan, currentDate) {
  const recipientIds = getRecipientIds(createContext('will', plan, currentDate));
  return listLivingChildren(plan).filter((child) => !recipientIds.has(child.id));
}

/** Returns the living children who get nothing and are not deliberately excluded. */
export function listUnaddressedChildren(plan, currentDate) {
  const excludedIds = new Set(getAnswers('will', plan).excludedBeneficiaryIds);
  return listChildrenWithoutGift(plan, currentDate).filter((child) => !excludedIds.has(child.id));
}
