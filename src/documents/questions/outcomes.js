import { ASSET_TYPE_ICONS } from '../../constants/icons';
import { formatLongDate } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import { CHOICES_BY_TYPE, SPECIAL_POWERS } from '../poa/choices';
import { normalizeSelection } from '../poa/input';
import { listMinorChildren } from '../shared/people';
import {
  DEFAULT_LAPSE_RULE,
  getPetCare,
  listBeneficiaryIds,
  listBequests,
  listCashGifts,
} from '../will/gifts';
import { filterLivingRows, formatNames, listLivingPeople } from './context';
import { formatShares } from './giftSteps';
import { listFamilyMembers } from './willSteps';

function createText(key, params) {
  return { textKey: `outcomes:${key}`, params };
}

function createOutcome(stepId, icon, key, params) {
  const title = createText(`${key}.title`, params);
  return { key: stepId, stepId, icon, title, detail: createText(`${key}.detail`, params) };
}

function createEmptyOutcome(stepId, icon, params) {
  return { ...createOutcome(stepId, icon, `${stepId}.empty`, params), isEmpty: true };
}

function formatLivingNames(context, ids) {
  return formatNames(context, listLivingPeople(context, ids));
}

function describeText(stepId, icon, text) {
  return text ? createOutcome(stepId, icon, stepId, { text }) : createEmptyOutcome(stepId, icon);
}

function describeChoice(stepId, icon, value, params) {
  if (value === undefined) return createEmptyOutcome(stepId, icon);
  return createOutcome(stepId, icon, `${stepId}.${value}`, params);
}

function describeRole(context, { stepId, icon, primaryId, alternateId, params }) {
  const name = formatLivingNames(context, [primaryId]);
  if (!name) return createEmptyOutcome(stepId, icon, params);
  const alternate = alternateId === primaryId ? '' : formatLivingNames(context, [alternateId]);
  return {
    ...createOutcome(stepId, icon, stepId, { ...params, name }),
    detail: createText(alternate ? 'alternate' : 'noAlternate', { name, alternate }),
  };
}

function describeFamily(context) {
  const names = formatNames(context, listFamilyMembers(context.plan));
  return names
    ? createOutcome('family', 'people', 'family', { names })
    : createEmptyOutcome('family', 'people');
}

function describeResidue(context) {
  const { residuaryShares = [], contingentShares = [] } = context.answers;
  const describeShares = (stepId, icon, storedShares) => {
    const shares = filterLivingRows(storedShares, context);
    if (shares.length === 0) return createEmptyOutcome(stepId, icon);
    return createOutcome(stepId, icon, stepId, {
      count: shares.length,
      names: formatLivingNames(context, listBeneficiaryIds(shares)),
      shares: formatShares(context, shares),
    });
  };
  return [
    describeShares('residue', 'pie-chart', residuaryShares),
    describeShares('contingent', 'arrow-redo', contingentShares),
  ];
}

function describeGifts(context) {
  const bequests = listBequests(context).map(({ id, name, type, allocations }) => ({
    ...createOutcome('gifts', ASSET_TYPE_ICONS[type], 'bequest', {
      name,
      shares: formatShares(context, allocations),
    }),
    key: `bequest:${id}`,
  }));
  const cashGifts = filterLivingRows(listCashGifts(context.answers), context).map((gift) => ({
    ...createOutcome('gifts', 'cash', 'cashGift', {
      name: formatLivingNames(context, [gift.beneficiaryId]),
      amount: formatMoney(gift.amount),
    }),
    key: `cashGift:${gift.beneficiaryId}`,
  }));
  const gifts = [...bequests, ...cashGifts];
  return gifts.length > 0 ? gifts : [createEmptyOutcome('gifts', 'gift')];
}

function describePets(context) {
  const petCare = getPetCare(context.answers);
  const name = formatLivingNames(context, [petCare?.caretakerId]);
  if (!name) return createEmptyOutcome('pets', 'paw');
  if (!petCare.amount) return createOutcome('pets', 'paw', 'pets.unfunded', { name });
  return createOutcome('pets', 'paw', 'pets.funded', { name, amount: formatMoney(petCare.amount) });
}

function listWillOutcomes(context) {
  const { plan, answers, currentDate } = context;
  const minorChildren = listMinorChildren(plan, currentDate);
  const excludedPeople = listLivingPeople(context, answers.excludedBeneficiaryIds ?? []);
  return [
    ...describeResidue(context),
    excludedPeople.length > 0 &&
      createOutcome('omissions', 'person-remove', 'omissions', {
        names: formatNames(context, excludedPeople),
        count: excludedPeople.length,
      }),
    minorChildren.length > 0 &&
      describeRole(context, {
        stepId: 'guardian',
        icon: 'heart',
        primaryId: answers.guardianId,
        alternateId: answers.alternateGuardianId,
        params: { children: formatNames(context, minorChildren) },
      }),
    describeRole(context, {
      stepId: 'executor',
      icon: 'briefcase',
      primaryId: answers.executorId,
      alternateId: answers.alternateExecutorId,
    }),
    ...describeGifts(context),
    describeFamily(context),
    describeChoice('lapse', 'git-branch', answers.lapseRule ?? DEFAULT_LAPSE_RULE),
    describePets(context),
    describeText('wishes', 'leaf', answers.funeralWishes),
  ].filter(Boolean);
}

/** `itemKeys` are the text keys of a list, which the screen passes to the text as `items`. */
function attachItems(outcome, itemKeys) {
  return { ...outcome, detail: { ...outcome.detail, itemKeys } };
}

function describePowers({ type, answers }) {
  const { powers } = CHOICES_BY_TYPE[type];
  const withheldPowers = powers.filter((power) => !answers.powers?.includes(power));
  if (withheldPowers.length === powers.length) return createEmptyOutcome('powers', 'key');
  const outcome = describeChoice('powers', 'key', withheldPowers.length > 0 ? 'some' : 'all', {
    grantedCount: powers.length - withheldPowers.length,
    totalCount: powers.length,
  });
  return attachItems(
    outcome,
    withheldPowers.map((power) => `poaOptions:powers.${power}.title`),
  );
}

function describeSpecialPowers({ answers }) {
  const powers = normalizeSelection(SPECIAL_POWERS, answers.specialPowers);
  if (powers.length === 0) return createEmptyOutcome('specialPowers', 'star');
  return attachItems(
    createOutcome('specialPowers', 'star', 'specialPowers', { count: powers.length }),
    powers.map((power) => `poaOptions:specialPowers.${power}.title`),
  );
}

function describeStart({ answers: { effectiveCondition, effectiveDate } }) {
  if (effectiveCondition !== 'on_date') {
    return describeChoice('effective', 'calendar', effectiveCondition);
  }
  if (!effectiveDate) return createEmptyOutcome('effective', 'calendar');
  return describeChoice('effective', 'calendar', 'on_date', {
    date: formatLongDate(effectiveDate),
  });
}

function listPoaOutcomes(context, specificOutcomes) {
  const { agentId, alternateAgentId, instructions } = context.answers;
  return [
    describeRole(context, {
      stepId: 'agent',
      icon: 'person',
      primaryId: agentId,
      alternateId: alternateAgentId,
    }),
    describePowers(context),
    ...specificOutcomes,
    describeText('instructions', 'create', instructions),
  ];
}

const OUTCOME_LISTERS = {
  will: listWillOutcomes,
  poa_financial: (context) =>
    listPoaOutcomes(context, [
      describeSpecialPowers(context),
      describeStart(context),
      // The start decides whether durability is asked, so Change opens that step first.
      {
        ...describeChoice('durability', 'shield-checkmark', context.answers.durable ?? true),
        stepId: 'effective',
      },
    ]),
  poa_healthcare: (context) =>
    listPoaOutcomes(context, [
      describeStart(context),
      describeChoice('lifeSupport', 'pulse', context.answers.lifeSupport),
      describeChoice('artificialNutrition', 'water', context.answers.artificialNutrition),
      describeChoice('organDonation', 'heart', context.answers.organDonation),
    ]),
  estate_plan: ({ answers }) => [
    describeChoice('values', 'wallet', Boolean(answers.includeValues)),
    describeText('message', 'mail', answers.executorMessage),
  ],
};

/**
 * Returns the rows of Review: `[{key, stepId, icon, title, detail, isEmpty?}]`, where `title` and
 * `detail` are `{textKey, params, itemKeys?}`. Accepts unfinished and blocked answers.
 */
export function listOutcomes(context) {
  return OUTCOME_LISTERS[context.type](context);
}
