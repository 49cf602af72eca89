import isEqual from 'fast-deep-equal';

import { getShortName } from '../../lib/names';
import { createChange, diffById, listNameChanges, listRegionChanges } from '../shared/changes';
import { decodeInput } from './v1/decodeInput';

const FAMILY_GROUPS = ['spouses', 'partners', 'children', 'deceasedChildren', 'stepchildren'];

// People are compared by id and without order, so that a rename is reported once, as a rename.
function summarizeShares(shares) {
  return shares.map(({ person, percent, amount }) => `${person.id} ${percent ?? amount}`).sort();
}

// Each key is a text in changes.json; its function selects the facts that the text covers.
const FACT_SELECTORS = {
  maritalStatus: (will) => will.isMarried,
  cashGifts: (will) => summarizeShares(will.cashGifts),
  residue: (will) => summarizeShares(will.residuaryShares),
  contingent: (will) => summarizeShares(will.contingentShares),
  lapseRule: (will) => will.lapseRule,
  petCare: (will) => will.petCare && summarizeShares([will.petCare]),
  funeralWishes: (will) => will.funeralWishes,
};

const ROLE_SELECTORS = {
  executor: (will) => will.executors[0],
  alternateExecutor: (will) => will.executors[1],
  guardian: (will) => will.guardians[0],
  alternateGuardian: (will) => will.guardians[1],
};

function createPersonChange(key, person) {
  return createChange(`will.${key}`, { name: getShortName(person) });
}

function listPersonChanges([previousPerson, person]) {
  const changes = listNameChanges(previousPerson.fullName, person.fullName);
  if (previousPerson.relationship === person.relationship) return changes;
  return [...changes, createChange('person.relationship', { name: getShortName(person) })];
}

function listFamilyChanges(previous, current) {
  const listFamily = (will) => FAMILY_GROUPS.flatMap((group) => will[group]);
  const family = diffById(listFamily(previous), listFamily(current));
  const deceased = diffById(previous.deceasedChildren, current.deceasedChildren);
  const excluded = diffById(previous.excludedPeople, current.excludedPeople);
  return [
    ...family.added.map((person) => createPersonChange('familyAdded', person)),
    ...family.removed.map((person) => createPersonChange('familyRemoved', person)),
    ...deceased.added.map((person) => createPersonChange('childDeceased', person)),
    ...excluded.added.map((person) => createPersonChange('exclusionAdded', person)),
    ...excluded.removed.map((person) => createPersonChange('exclusionRemoved', person)),
  ];
}

function listRoleChanges(previous, current) {
  return Object.entries(ROLE_SELECTORS)
    .filter(([, selectPerson]) => selectPerson(previous)?.id !== selectPerson(current)?.id)
    .map(([role, selectPerson]) =>
      selectPerson(current)
        ? createPersonChange(`${role}.changed`, selectPerson(current))
        : createChange(`will.${role}.removed`),
    );
}

function listBequestEdits([previous, current]) {
  const params = { asset: current.name };
  const hasNewShares = !isEqual(summarizeShares(previous.shares), summarizeShares(current.shares));
  const hasNewDetails =
    previous.type !== current.type || previous.institution !== current.institution;
  return [
    ...listNameChanges(previous.name, current.name),
    hasNewShares && createChange('will.bequestShares', params),
    hasNewDetails && createChange('will.bequestDetails', params),
  ].filter(Boolean);
}

function listBequestChanges(previous, current) {
  const { added, removed, retained } = diffById(previous.bequests, current.bequests);
  return [
    ...added.map(({ name }) => createChange('will.bequestAdded', { asset: name })),
    ...removed.map(({ name }) => createChange('will.bequestRemoved', { asset: name })),
    ...retained.flatMap(listBequestEdits),
  ];
}

export function listWillChanges(previousInput, input) {
  const previous = decodeInput(previousInput);
  const current = decodeInput(input);
  return [
    ...listRegionChanges(previous.region, current.region),
    ...listNameChanges(previous.legalName, current.legalName),
    ...listFamilyChanges(previous, current),
    ...diffById(previous.people, current.people).retained.flatMap(listPersonChanges),
    ...listBequestChanges(previous, current),
    ...listRoleChanges(previous, current),
    ...Object.entries(FACT_SELECTORS)
      .filter(([, selectFacts]) => !isEqual(selectFacts(previous), selectFacts(current)))
      .map(([key]) => createChange(`will.${key}`)),
  ];
}
