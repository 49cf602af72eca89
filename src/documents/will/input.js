import { parseHundredths } from '../../lib/hundredths';
import {
  comparePeople,
  compareText,
  getAgeOfMajority,
  isMarried,
  listDeceasedChildren,
  listLivingChildren,
  listLivingRelatives,
  listMinorChildren,
} from '../shared/people';
import {
  DEFAULT_LAPSE_RULE,
  getPetCare,
  getRecipientIds,
  listBequests,
  listCashGifts,
} from './gifts';

function listIds(people) {
  return people.map((person) => person.id);
}

/** Returns the ids of the people in each group that the will names, in printed order. */
function buildGroups({ plan, answers, peopleById, currentDate }) {
  const isLiving = (id) => peopleById.has(id) && !peopleById.get(id).isDeceased;
  const listFiduciaryIds = (primaryId, alternateId) =>
    isLiving(primaryId) ? [...new Set([primaryId, alternateId])].filter(isLiving) : [];
  const hasMinorChild = listMinorChildren(plan, currentDate).length > 0;
  const isPartnered = plan.profile.maritalStatus === 'partnered';
  return {
    spouses: listIds(listLivingRelatives(plan, 'spouse')),
    partners: isPartnered ? listIds(listLivingRelatives(plan, 'partner')) : [],
    children: listIds(listLivingChildren(plan)),
    deceasedChildren: listIds(listDeceasedChildren(plan)),
    stepchildren: listIds(listLivingRelatives(plan, 'stepchild')),
    excludedPeople: [...new Set(answers.excludedBeneficiaryIds)].filter(isLiving).sort(),
    executors: listFiduciaryIds(answers.executorId, answers.alternateExecutorId),
    guardians: hasMinorChild
      ? listFiduciaryIds(answers.guardianId, answers.alternateGuardianId)
      : [],
  };
}

/**
 * Each person is stored once, in `people`, and referred to by index. A share is
 * `[personIndex, hundredths]`, of a percent or of a dollar. This keeps 500 assets with 100
 * allocations each under the record size limit.
 */
export function buildWillInput(context) {
  const { plan, answers } = context;
  const groups = buildGroups(context);
  const namedIds = new Set([...getRecipientIds(context), ...Object.values(groups).flat()]);
  const people = plan.beneficiaries.filter((person) => namedIds.has(person.id)).sort(comparePeople);
  const indexesById = new Map(people.map((person, index) => [person.id, index]));

  const canReceive = (id) => indexesById.has(id) && !people[indexesById.get(id)].isDeceased;
  const encodeShares = (shares = [], field = 'percent') =>
    shares
      .filter((share) => canReceive(share.beneficiaryId))
      .map((share) => [indexesById.get(share.beneficiaryId), parseHundredths(share[field])])
      .sort(([index, size], [otherIndex, otherSize]) => otherSize - size || index - otherIndex);
  const petCare = getPetCare(answers);

  return {
    legalName: plan.profile.legalName,
    region: plan.profile.region,
    isMarried: isMarried(plan.profile),
    ageOfMajority: getAgeOfMajority(plan.profile.region),
    people: people.map(({ id, fullName, relationship }) => ({ id, fullName, relationship })),
    groups: Object.fromEntries(
      Object.entries(groups).map(([name, ids]) => [name, ids.map((id) => indexesById.get(id))]),
    ),
    bequests: listBequests(context)
      .sort(
        (first, second) => compareText(first.name, second.name) || compareText(first.id, second.id),
      )
      .map((asset) => ({
        id: asset.id,
        name: asset.name,
        type: asset.type,
        institution: asset.institution?.trim() || null,
        shares: encodeShares(asset.allocations),
      })),
    cashGifts: encodeShares(listCashGifts(answers), 'amount'),
    petCare: canReceive(petCare?.caretakerId)
      ? { personIndex: indexesById.get(petCare.caretakerId), amount: petCare.amount }
      : null,
    residuaryShares: encodeShares(answers.residuaryShares),
    contingentShares: encodeShares(answers.contingentShares),
    lapseRule: answers.lapseRule ?? DEFAULT_LAPSE_RULE,
    funeralWishes: answers.funeralWishes?.trim() || null,
  };
}
