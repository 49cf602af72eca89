import { RELATIONSHIPS } from '../../constants/records';
import { calculateAge } from '../../lib/dates';
import { formatList, getShortName } from '../../lib/names';

const DEFAULT_AGE_OF_MAJORITY = 18;
// Ala. Code § 26-1-1; Miss. Code § 1-3-27; Neb. Rev. Stat. § 43-2101.
const AGES_OF_MAJORITY = { AL: 19, MS: 21, NE: 19 };

/** Compares by code unit, so the order is the same on every device and in every locale. */
export function compareText(first, second) {
  return Number(first > second) - Number(first < second);
}

export function comparePeople(first, second) {
  return compareText(first.fullName, second.fullName) || compareText(first.id, second.id);
}

export function formatShortNames(people) {
  return formatList(people.map(getShortName));
}

/** Returns a copy of `people` with the closest relatives first. */
export function sortByRelationship(people) {
  const getRank = (person) => RELATIONSHIPS.indexOf(person.relationship);
  return [...people].sort((first, second) => getRank(first) - getRank(second));
}

export function getAgeOfMajority(region) {
  return AGES_OF_MAJORITY[region] ?? DEFAULT_AGE_OF_MAJORITY;
}

/** Returns false when `person.dob` is unknown. */
export function isUnderAge(person, age, currentDate) {
  return Boolean(person.dob) && calculateAge(person.dob, currentDate) < age;
}

export function isMinor(person, plan, currentDate) {
  return isUnderAge(person, getAgeOfMajority(plan.profile.region), currentDate);
}

export function isMarried({ maritalStatus }) {
  return maritalStatus === 'married' || maritalStatus === 'separated';
}

/** Returns the people with `relationship`, living or not, eldest first. */
export function listRelatives(plan, relationship) {
  return plan.beneficiaries
    .filter((person) => person.relationship === relationship)
    .sort(
      (first, second) =>
        compareText(first.dob ?? '', second.dob ?? '') || comparePeople(first, second),
    );
}

export function listLivingRelatives(plan, relationship) {
  return listRelatives(plan, relationship).filter((person) => !person.isDeceased);
}

/** Returns the living spouse, or null unless the plan has exactly one. */
export function getSpouse(plan) {
  const spouses = listLivingRelatives(plan, 'spouse');
  return spouses.length === 1 ? spouses[0] : null;
}

export function listLivingChildren(plan) {
  return listLivingRelatives(plan, 'child');
}

export function listDeceasedChildren(plan) {
  return listRelatives(plan, 'child').filter((child) => child.isDeceased);
}

export function listMinorChildren(plan, currentDate) {
  return listLivingChildren(plan).filter((child) => isMinor(child, plan, currentDate));
}

/** Returns whether `person` may be an executor, a guardian or an agent. */
export function canServeAsFiduciary(person, plan, currentDate) {
  return (
    !person.isDeceased && person.relationship !== 'charity' && !isMinor(person, plan, currentDate)
  );
}
