import { z } from 'zod';

import { canServeAsFiduciary, listLivingRelatives, sortByRelationship } from '../shared/people';

/** The form value of the answer "no one". An unanswered person field holds null. */
export const NO_PERSON = '';

const COMPANION_RELATIONSHIPS = { married: 'spouse', partnered: 'partner' };

/** Returns the planner's one spouse or partner, or null. A separated spouse is never suggested. */
export function getCompanion(plan) {
  const people = listLivingRelatives(plan, COMPANION_RELATIONSHIPS[plan.profile.maritalStatus]);
  return people.length === 1 ? people[0] : null;
}

/** One of `listOptions(context)` or, if `isOptional`, no one. */
export function createPersonField({ name, listOptions, isOptional, getStoredId, ...field }) {
  const isOffered = (id, context) => listOptions(context).some((option) => option.value === id);
  return {
    kind: 'person',
    name,
    listOptions,
    isOptional,
    getValue(context) {
      const id = getStoredId(context);
      if (id === null && isOptional) return NO_PERSON;
      return isOffered(id, context) ? id : null;
    },
    getSchema: (context) =>
      z
        .custom((id) => id === NO_PERSON || context.peopleById.has(id), 'choiceRequired')
        .refine((id) => id === NO_PERSON || isOffered(id, context), 'personIneligible')
        .transform((id) => id || null),
    ...field,
  };
}

function listFiduciaryOptions({ plan, answers, currentDate }, primaryName) {
  return sortByRelationship(plan.beneficiaries)
    .filter((person) => canServeAsFiduciary(person, plan, currentDate))
    .filter((person) => person.id !== answers[primaryName])
    .map((person) => ({ value: person.id, person }));
}

/** An executor or an agent, which is required. Suggests the spouse or partner. */
export function createFiduciaryField(name) {
  return createPersonField({
    name,
    listOptions: (context) => listFiduciaryOptions(context),
    getStoredId: ({ plan, answers }) => answers[name] ?? getCompanion(plan)?.id,
  });
}

/** The optional backup of the person in the answer `primaryName`. */
export function createAlternateField(name, primaryName) {
  return createPersonField({
    name,
    isOptional: true,
    listOptions: (context) => listFiduciaryOptions(context, primaryName),
    getStoredId: ({ storedAnswers }) => storedAnswers[name],
  });
}

/** Lists the spouse or partner last, with a note: only a stepparent needs a nomination. */
export function createGuardianField(name, primaryName) {
  const field = createAlternateField(name, primaryName);
  return {
    ...field,
    listOptions(context) {
      const options = field.listOptions(context);
      const companion = getCompanion(context.plan);
      return [
        ...options.filter(({ person }) => person !== companion),
        ...options
          .filter(({ person }) => person === companion)
          .map((option) => ({ ...option, noteKey: 'willQuestions:guardian.companionNote' })),
      ];
    },
  };
}
