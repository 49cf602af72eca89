import { z } from 'zod';

import { cleanText } from '../../lib/fieldSchemas';
import { formatShortNames } from '../shared/people';

// The other findings that point at a step only repeat its question.
const STEP_FINDING_CODES = new Set([
  'deceased_child_descendants',
  'excluded_person_inherits',
  'fiduciary_ineligible',
  'fiduciary_minor',
  'louisiana_forced_heir',
  'person_deceased',
  'person_deleted',
  'secret_in_text',
  'spouse_share_partial',
]);

/** Returns `{textKey, params}` for the texts of `step`. */
export function getStepText(step, context) {
  const people = step.listSubjects?.(context);
  const params = people && { names: formatShortNames(people), count: people.length };
  return { textKey: step.textKey, params };
}

/** Returns the findings that help to answer `step`. */
export function listStepFindings(step, { findings }) {
  return findings.filter(({ code, fix }) => fix.stepId === step.id && STEP_FINDING_CODES.has(code));
}

export function listAnswerNames(step) {
  return step.answerNames ?? step.fields.map((field) => field.name);
}

export function listVisibleFields(step, context, values) {
  return step.fields.filter((field) => field.isVisible?.(values, context) ?? true);
}

export function filterFieldValue(field, context, value) {
  return field.filterValue ? field.filterValue(value, context) : value;
}

/** Returns the form values with which `step` opens: its draft, its answers or its suggestions. */
export function getFormValues(step, context) {
  const draft = context.answers.drafts?.[step.id];
  return Object.fromEntries(
    step.fields.map((field) => [
      field.name,
      filterFieldValue(field, context, draft?.[field.name] ?? field.getValue(context)),
    ]),
  );
}

export function buildFormSchema(step, context, values) {
  const schemaEntries = listVisibleFields(step, context, values).map((field) => [
    field.name,
    z.preprocess((value) => filterFieldValue(field, context, value), field.getSchema(context)),
  ]);
  return z.object(Object.fromEntries(schemaEntries));
}

function cleanDraft(values) {
  return JSON.parse(JSON.stringify(values), (key, value) =>
    typeof value === 'string' ? cleanText(value) : value,
  );
}

/**
 * Returns the answers to merge for the form `values`. `context` holds the answers with which the
 * step opened. Invalid values are kept as typed in `drafts`, which no document reads, and those
 * answers are restored: "1.25", saved on the way to typing "1.250", must not remain a gift.
 */
export function getAnswerChanges(step, context, values) {
  const { success: isValid, data } = buildFormSchema(step, context, values).safeParse(values);
  const mapAnswers = (getAnswer) =>
    Object.fromEntries(listAnswerNames(step).map((name) => [name, getAnswer(name)]));
  const drafts = { ...context.answers.drafts, [step.id]: isValid ? undefined : cleanDraft(values) };
  if (!isValid) return { ...mapAnswers((name) => context.storedAnswers[name]), drafts };

  const answers = step.buildAnswers?.(data, context) ?? mapAnswers((name) => data[name]);
  return { ...answers, drafts: Object.values(drafts).some(Boolean) ? drafts : undefined };
}
