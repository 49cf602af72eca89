import { FULL_SHARE, isAllocationComplete, sumShares } from '../../lib/allocations';
import { parseHundredths } from '../../lib/hundredths';
import { isMinor } from '../shared/people';
import { DEFAULT_LAPSE_RULE, getHomesteadRestriction, getPetCare, listCashGifts } from './gifts';

// The rules that the will states in words. Each function returns `[{taker, weight}]`.

export const RESIDUE = { kind: 'residue', personId: null };
const HEIRS_AT_LAW = { kind: 'heirs_at_law', personId: null };
const HOMESTEAD_HEIRS = { kind: 'homestead_heirs', personId: null };
const UNDETERMINED = { kind: 'undetermined', personId: null };

/** Returns who takes the share of `personId`, or null when it passes to the other shares. */
function resolveTaker(context, personId, lapseRule = context.answers.lapseRule) {
  const { plan, peopleById, currentDate } = context;
  const person = peopleById.get(personId);
  if (!person) return null;
  if (!person.isDeceased) return { kind: 'person', personId };
  // The plan holds no family tree, so an adult is assumed to leave descendants and a minor none.
  const hasDescendants = person.relationship !== 'charity' && !isMinor(person, plan, currentDate);
  const passesToDescendants = hasDescendants && (lapseRule ?? DEFAULT_LAPSE_RULE) === 'descendants';
  return passesToDescendants ? { kind: 'descendants', personId } : null;
}

/** Returns the shares that take effect, scaled up so that their weights total `totalWeight`. */
function resolveShares(context, shares, { totalWeight = FULL_SHARE, lapseRule } = {}) {
  const effectiveShares = shares
    .map((share) => ({ ...share, taker: resolveTaker(context, share.beneficiaryId, lapseRule) }))
    .filter((share) => share.taker);
  const scale = totalWeight / sumShares(effectiveShares);
  return effectiveShares.map(({ taker, percent }) => ({
    taker,
    weight: parseHundredths(percent) * scale,
  }));
}

/** Resolves the allocations of an asset. What is unassigned or fails goes to `remainderTaker`. */
function resolveAllocations(context, allocations, remainderTaker, lapseRule) {
  const totalWeight = isAllocationComplete(allocations) ? FULL_SHARE : sumShares(allocations);
  const shares = resolveShares(context, allocations, { totalWeight, lapseRule });
  const remainder = shares.length > 0 ? FULL_SHARE - totalWeight : FULL_SHARE;
  return remainder > 0 ? [...shares, { taker: remainderTaker, weight: remainder }] : shares;
}

function resolveNonprobateShares(context, { allocations, transferMethod }) {
  const survivorAllocations = allocations.filter(
    (share) => !context.peopleById.get(share.beneficiaryId).isDeceased,
  );
  const isJoint = transferMethod === 'joint_ownership';
  // The last surviving joint owner owns the asset alone, so the will governs it.
  if (isJoint && allocations.length > 0 && survivorAllocations.length === 0) return null;

  // The provider's or the trust's own terms, which the plan does not hold, govern a lapsed share.
  const shares = resolveAllocations(
    context,
    isJoint ? allocations : survivorAllocations,
    UNDETERMINED,
    'co_beneficiaries',
  );
  return shares.map((share) => ({ ...share, isOutsideWill: true }));
}

/** Applies Florida's restriction to whoever would take the home, by gift or through the residue. */
function isRestrictedHomestead({ plan, currentDate }, asset, shares, residueShares) {
  if (!asset.isPrimaryHome) return false;
  const takers = shares.flatMap((share) => (share.taker === RESIDUE ? residueShares : [share]));
  const takerIds = [...new Set(takers.map(({ taker }) => taker.personId))];
  const allocations = takerIds.length === 1 ? [{ beneficiaryId: takerIds[0], percent: '100' }] : [];
  return getHomesteadRestriction({ ...asset, allocations }, plan, currentDate) !== null;
}

export function resolveAssetShares(context, asset, { isBequest, residueShares }) {
  const nonprobateShares =
    asset.transferMethod !== 'will' && resolveNonprobateShares(context, asset);
  if (nonprobateShares) return nonprobateShares;

  const shares = resolveAllocations(context, isBequest ? asset.allocations : [], RESIDUE);
  return isRestrictedHomestead(context, asset, shares, residueShares)
    ? [{ taker: HOMESTEAD_HEIRS, weight: FULL_SHARE, isOutsideWill: true }]
    : shares;
}

export function resolveResidueShares(context, hasWill) {
  const { residuaryShares = [], contingentShares = [] } = hasWill ? context.answers : {};
  // Substitutes named for a sole beneficiary come before that beneficiary's descendants.
  const hasNamedSubstitute = residuaryShares.length === 1 && contingentShares.length > 0;
  const tiers = [
    resolveShares(
      context,
      residuaryShares,
      hasNamedSubstitute ? { lapseRule: 'co_beneficiaries' } : {},
    ),
    resolveShares(context, contingentShares),
    [{ taker: HEIRS_AT_LAW, weight: FULL_SHARE }],
  ];
  return tiers.find((shares) => shares.length > 0);
}

/** Each weight is the amount of the gift in cents. */
export function resolveCashGifts(context) {
  const gifts = listCashGifts(context.answers).map(({ beneficiaryId, amount }) => ({
    taker: resolveTaker(context, beneficiaryId),
    weight: parseHundredths(amount),
    isForPetCare: false,
  }));
  const petCare = getPetCare(context.answers);
  if (petCare?.amount) {
    const taker = resolveTaker(context, petCare.caretakerId, 'co_beneficiaries');
    gifts.push({ taker, weight: parseHundredths(petCare.amount), isForPetCare: true });
  }
  return gifts.filter((gift) => gift.taker);
}
