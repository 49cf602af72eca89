import { identifyPeople } from '../shared/namesakes';
import {
  comparePeople,
  getAgeOfMajority,
  isMarried,
  listDeceasedChildren,
  listLivingChildren,
  listLivingRelatives,
  listMinorChildren,
} from '../shared/people';
import { compareAssets, createSharesEncoder, trimText } from '../shared/snapshot';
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

/** Returns everyone whose name the will prints. */
export function listNamedPeople(context) {
  const groupIds = Object.values(buildGroups(context)).flat();
  const namedIds = new Set([...getRecipientIds(context), ...groupIds]);
  return context.plan.beneficiaries.filter((person) => namedIds.has(person.id)).sort(comparePeople);
}

/** Each person is stored once, in `people`, and referred to by index. */
export function buildWillInput(context) {
  const { plan, answers } = context;
  const groups = buildGroups(context);
  const people = listNamedPeople(context);
  const indexesById = new Map(people.map((person, index) => [person.id, index]));
  const livingIndexesById = new Map(
    [...indexesById].filter(([, index]) => !people[index].isDeceased),
  );
  const encodeShares = createSharesEncoder(livingIndexesById);
  const petCare = getPetCare(answers);

  return {
    legalName: plan.profile.legalName,
    region: plan.profile.region,
    isMarried: isMarried(plan.profile),
    ageOfMajority: getAgeOfMajority(plan.profile.region),
    people: identifyPeople(people, plan),
    groups: Object.fromEntries(
      Object.entries(groups).map(([name, ids]) => [name, ids.map((id) => indexesById.get(id))]),
    ),
    bequests: listBequests(context)
      .sort(compareAssets)
      .map((asset) => ({
        id: asset.id,
        name: asset.name,
        type: asset.type,
        institution: trimText(asset.institution),
        shares: encodeShares(asset.allocations),
      })),
    cashGifts: encodeShares(listCashGifts(answers), 'amount'),
    petCare: livingIndexesById.has(petCare?.caretakerId)
      ? { personIndex: indexesById.get(petCare.caretakerId), amount: petCare.amount }
      : null,
    residuaryShares: encodeShares(answers.residuaryShares),
    contingentShares: encodeShares(answers.contingentShares),
    lapseRule: answers.lapseRule ?? DEFAULT_LAPSE_RULE,
    funeralWishes: trimText(answers.funeralWishes),
  };
}
