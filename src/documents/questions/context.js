import { STATE_NAMES } from '../../constants/regions';
import { formatList, indexDistinctNames } from '../../lib/names';
import { getDocumentOffer } from '../offers';
import { validatePlan } from '../pipeline';
import { createContext, findDocument } from '../shared/context';
import { getWillTerms } from '../will/v1/terms';

/**
 * Returns the argument of every step and field function. Unlike `answers`, `storedAnswers` keeps
 * nulls: null is the answer "no one", and undefined is a question that was never answered.
 */
export function createWizardContext(type, plan, currentDate) {
  const { region } = plan.profile;
  const document = findDocument(type, plan);
  const offer = getDocumentOffer(type, region);
  const { executor, guardian } = getWillTerms(region);
  return {
    ...createContext(type, plan, currentDate),
    type,
    document,
    offer,
    namesById: indexDistinctNames(plan.beneficiaries),
    storedAnswers: document?.answers ?? {},
    findings: validatePlan(type, plan, currentDate),
    terms: { executor, guardian, agent: offer.agentTitle, state: STATE_NAMES[region] },
  };
}

/** Returns the context as it will be once `changes` are merged into the stored answers. */
export function applyAnswerChanges({ type, plan, document, storedAnswers, currentDate }, changes) {
  const documents = [
    ...plan.documents.filter((other) => other !== document),
    { ...document, type, answers: { ...storedAnswers, ...changes } },
  ];
  return createWizardContext(type, { ...plan, documents }, currentDate);
}

export function formatNames({ namesById }, people) {
  return formatList(people.map((person) => namesById.get(person.id)));
}

export function isLiving({ peopleById }, id) {
  return peopleById.has(id) && !peopleById.get(id).isDeceased;
}

/** Returns the people with `ids`, except those who were deleted or have died. */
export function listLivingPeople(context, ids) {
  return ids.filter((id) => isLiving(context, id)).map((id) => context.peopleById.get(id));
}

/** Returns the `rows`, `[{beneficiaryId}]`, whose person is in the plan and living. */
export function filterLivingRows(rows, context) {
  return rows.filter((row) => isLiving(context, row.beneficiaryId));
}
