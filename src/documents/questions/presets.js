import isEqual from 'fast-deep-equal';

import { splitRowsEvenly } from '../../lib/shareForm';
import { listLivingRelatives } from '../shared/people';
import { listBeneficiaryIds } from '../will/gifts';
import { formatNames } from './context';
import { getCompanion } from './personFields';

// A preset is an option with the `shares` that it stands for. A residue preset that also has
// `contingentShares` answers the contingent step.

function splitAmong(people) {
  return splitRowsEvenly(people.map((person) => ({ beneficiaryId: person.id })));
}

function areSharesEqual(shares, otherShares = []) {
  const indexPercents = (list) =>
    Object.fromEntries(list.map(({ beneficiaryId, percent }) => [beneficiaryId, Number(percent)]));
  return isEqual(indexPercents(shares), indexPercents(otherShares));
}

/** Returns `[{name, people}]` for each nonempty group of relatives, without anyone left out. */
function listGroups({ plan, answers }) {
  const excludedIds = new Set(answers.excludedBeneficiaryIds);
  const listPeople = (relationship) =>
    listLivingRelatives(plan, relationship).filter((person) => !excludedIds.has(person.id));
  const children = listPeople('child');
  const stepchildren = listPeople('stepchild');
  return [
    { name: 'children', people: children, isOffspring: true },
    {
      name: children.length > 0 ? 'allChildren' : 'stepchildren',
      people: stepchildren.length > 0 ? [...children, ...stepchildren] : [],
      isOffspring: true,
    },
    { name: 'grandchildren', people: listPeople('grandchild') },
    { name: 'parents', people: listPeople('parent') },
    { name: 'siblings', people: listPeople('sibling') },
  ].filter((group) => group.people.length > 0);
}

function listGroupPresets(context) {
  return listGroups(context).map(({ name, people, isOffspring }) => ({
    value: name,
    isOffspring,
    icon: people.length === 1 ? 'person' : 'people',
    textKey: `willQuestions:presets.${name}`,
    params: { names: formatNames(context, people), count: people.length },
    shares: splitAmong(people),
  }));
}

function listCompanionPresets(context, companion, offspringPresets) {
  const { relationship } = companion;
  const shares = splitAmong([companion]);
  const name = formatNames(context, [companion]);
  return [
    ...offspringPresets.map((offspring) => ({
      value: `companion_${offspring.value}`,
      icon: 'home',
      shares,
      textKey: `willQuestions:presets.companionThen.${offspring.value}`,
      params: { ...offspring.params, name, relationship },
      contingentShares: offspring.shares,
    })),
    {
      value: 'companion',
      icon: 'heart',
      shares,
      textKey: 'willQuestions:presets.companion',
      params: { name, relationship },
    },
  ];
}

export function listResiduePresets(context) {
  const groupPresets = listGroupPresets(context);
  const offspringPresets = groupPresets.filter((preset) => preset.isOffspring);
  const companion = getCompanion(context.plan);
  if (companion && !context.answers.excludedBeneficiaryIds?.includes(companion.id)) {
    return [...listCompanionPresets(context, companion, offspringPresets), ...offspringPresets];
  }
  return offspringPresets.length > 0 ? offspringPresets : groupPresets;
}

/** Returns the usual choice of a spouse or parent. A blended or separated family has none. */
export function findSuggestedResiduePreset(context) {
  const { plan } = context;
  const hasStepchild = listLivingRelatives(plan, 'stepchild').length > 0;
  if (hasStepchild || plan.profile.maritalStatus === 'separated') return undefined;
  return listResiduePresets(context).find(({ value }) =>
    ['companion_children', 'companion', 'children'].includes(value),
  );
}

/** Returns the preset that the stored answers match, if any. */
export function findResiduePreset(context) {
  const { residuaryShares, contingentShares } = context.answers;
  return listResiduePresets(context).find(
    (preset) =>
      areSharesEqual(preset.shares, residuaryShares) &&
      (!preset.contingentShares || areSharesEqual(preset.contingentShares, contingentShares)),
  );
}

/** Backups take only when no residuary beneficiary survives, so one must be someone else. */
export function canBackupsInherit(contingentShares, residuaryShares) {
  const residuaryIds = new Set(listBeneficiaryIds(residuaryShares));
  return listBeneficiaryIds(contingentShares).some((id) => !residuaryIds.has(id));
}

export function listContingentPresets(context) {
  return listGroupPresets(context).filter((preset) =>
    canBackupsInherit(preset.shares, context.answers.residuaryShares),
  );
}

export function findContingentPreset(context) {
  return listContingentPresets(context).find((preset) =>
    areSharesEqual(preset.shares, context.answers.contingentShares),
  );
}
