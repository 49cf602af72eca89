import { indexById } from '../../lib/collections';

export function findDocument(type, plan) {
  return plan.documents?.find((document) => document.type === type);
}

/** Returns the answers of document `type` without nulls, so that destructuring defaults apply. */
export function getAnswers(type, plan) {
  const answers = findDocument(type, plan)?.answers ?? {};
  return Object.fromEntries(Object.entries(answers).filter(([, value]) => value !== null));
}

/** Returns the argument of a document definition's `validate` and `buildInput`. */
export function createContext(type, plan, currentDate) {
  return {
    plan,
    currentDate,
    answers: getAnswers(type, plan),
    peopleById: indexById(plan.beneficiaries),
  };
}
