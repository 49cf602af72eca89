import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { cleanText } from '../../lib/fieldSchemas';
import { formatNames, isLiving } from './context';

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
  const params = people && { names: formatNames(context, people), count: people.length };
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

function buildFormValues(step, context, draft) {
  return Object.fromEntries(
    step.fields.map((field) => [
      field.name,
      filterFieldValue(field, context, draft?.[field.name] ?? field.getValue(context)),
    ]),
  );
}

/**
 * Returns the draft of `step` without the people who were deleted or have died, or undefined if
 * the rest of it changes nothing.
 */
export function findDraft(step, context) {
  const draft = context.answers.drafts?.[step.id];
  const isChosenPersonMissing = ({ kind, name }) =>
    kind === 'person' && draft[name] && !isLiving(context, draft[name]);
  if (!draft || step.fields.some(isChosenPersonMissing)) return undefined;
  const values = buildFormValues(step, context, draft);
  return isEqual(values, buildFormValues(step, context)) ? undefined : values;
}

/** Returns the form values with which `step` opens: its draft, its answers or its suggestions. */
export function getFormValues(step, context) {
  return findDraft(step, context) ?? buildFormValues(step, context);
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
 * step opened. Invalid values are kept as typed in `drafts`, which blocks the document, and those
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
