import blendedFlorida from '../../../dev/plans/blended-florida.json';
import familyColorado from '../../../dev/plans/family-colorado.json';
import partnersNewYork from '../../../dev/plans/partners-new-york.json';
import widowOhio from '../../../dev/plans/widow-ohio.json';
import { buildBeneficiary, buildPlan } from '../../../test/builders';
import { renderDocumentText } from '../../../test/documentText';
import { updateProfile } from '../../../test/planEdits';
import {
  autosaveStep,
  getCurrentStep,
  getErrorKey,
  openWizard,
  submitStep,
} from '../../../test/wizardSteps';
import { i18n } from '../../locales/i18n';
import {
  createChangePosition,
  getStepText,
  listFindings,
  listOutcomes,
  NO_PERSON,
  REVIEW_STEP_ID,
} from '.';

const DEFECT_PATTERN = /undefined|\bnull\b|\bfalse\b|NaN|\[object|\{\{|\w [,.;]|\(\)|“”/;

const singleLouisiana = updateProfile(
  buildPlan({ beneficiaries: [buildBeneficiary({ relationship: 'friend' })] }),
  { region: 'LA' },
);

/**
 * Returns every option of a choice, and an empty and a filled input for most other fields. Free
 * text selects no later step, so it alternates by `branchIndex` instead of doubling the branches.
 */
function listInputs(field, context, branchIndex) {
  const optionValues = field.listOptions?.(context).map((option) => option.value) ?? [];
  const beneficiaryId = context.plan.beneficiaries.findLast((person) => !person.isDeceased).id;
  return {
    amount: ['', '500'],
    bequests: [[], optionValues],
    cashGifts: [[], [{ beneficiaryId, amount: '2,500' }]],
    checklist: [[], optionValues.slice(0, 1), optionValues],
    choice: optionValues,
    date: [null, '2027-03-01'],
    family: [null],
    person: [null, ...optionValues.slice(0, 1), ...(field.isOptional ? [NO_PERSON] : [])],
    shares: [[{ beneficiaryId, percent: '60' }], [{ beneficiaryId, percent: '100' }]],
    text: [branchIndex % 2 === 0 ? '' : 'Call Ana first.'],
  }[field.kind];
}

function listValueCombinations(wizard, branchIndex) {
  return getCurrentStep(wizard).fields.reduce(
    (combinations, field) =>
      combinations.flatMap((values) =>
        (field.isVisible?.(values, wizard.context) ?? true)
          ? listInputs(field, wizard.context, branchIndex).map((input) => ({
              ...values,
              [field.name]: input,
            }))
          : [values],
      ),
    [{}],
  );
}

/** Yields the state at the end of each branch: Review, or a step whose input Next refuses. */
function* followBranches(wizard, branchIndex = 0) {
  if (wizard.position.stepId === REVIEW_STEP_ID) {
    yield wizard;
    return;
  }
  for (const [index, values] of listValueCombinations(wizard, branchIndex).entries()) {
    if (getErrorKey(wizard, values)) yield autosaveStep(wizard, values);
    else yield* followBranches(submitStep(wizard, values), branchIndex + index);
  }
}

/** Many branches end in the same text, which is then checked once. */
function removeDuplicates(items) {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
}

function listBrokenReferences(text) {
  return [...text.matchAll(/\b(?:Section (\d+\.\d+)|(Article \d\d?))\b/g)]
    .filter(([, section, article]) => !text.includes(section ? `\n${section} ` : `\n${article}. `))
    .map(([reference]) => reference);
}

function listDocumentDefects(contexts) {
  const texts = contexts.map(({ type, plan }) =>
    Object.values(renderDocumentText(type, plan)).join('\n'),
  );
  const lines = new Set(texts.flatMap((text) => text.split('\n')));
  return [
    ...[...lines].filter((line) => DEFECT_PATTERN.test(line)),
    ...texts.flatMap(listBrokenReferences),
  ];
}

function listBlockingCodes(context) {
  return listFindings(context)
    .filter((finding) => finding.isBlocking)
    .map(({ code }) => code);
}

function listTexts(wizard) {
  const { textKey, params } = getStepText(getCurrentStep(wizard), wizard.context);
  return [
    { textKey: `${textKey}.title`, params },
    ...listOutcomes(wizard.context).flatMap(({ title, detail }) => [title, detail]),
  ];
}

function formatText({ type, terms }, { textKey, params }) {
  const defaultValue = `${textKey} is undefined`;
  return i18n.t(textKey, { ...terms, ...params, items: 'Taxes', context: type, defaultValue });
}

function listDefects(wizard) {
  const endStates = [...followBranches(wizard)];
  const reviewContexts = endStates
    .filter(({ position }) => position.stepId === REVIEW_STEP_ID)
    .map(({ context }) => context);
  if (reviewContexts.length === 0) return ['No branch reaches Review'];
  const unblockedContexts = endStates
    .map(({ context }) => context)
    .filter((context) => listBlockingCodes(context).length === 0);
  const defects = [
    // Next refuses whatever would block, so a branch that reaches Review must not be blocked.
    ...reviewContexts.flatMap(listBlockingCodes),
    ...listDocumentDefects(unblockedContexts),
    ...removeDuplicates(endStates.flatMap(listTexts))
      .map((text) => formatText(wizard.context, text))
      .filter((text) => DEFECT_PATTERN.test(text)),
  ];
  return [...new Set(defects)];
}

it.each([
  ['will', 'CO', familyColorado],
  ['will', 'FL', blendedFlorida],
  ['will', 'LA', singleLouisiana],
  ['will', 'NY', partnersNewYork],
  ['will', 'OH', widowOhio],
  ['poa_financial', 'CO', familyColorado],
  ['poa_financial', 'FL', blendedFlorida],
  ['poa_financial', 'LA', singleLouisiana],
  ['poa_financial', 'NY', partnersNewYork],
  ['poa_healthcare', 'CO', familyColorado],
  ['poa_healthcare', 'FL', blendedFlorida],
  ['poa_healthcare', 'OH', widowOhio],
  ['estate_plan', 'CO', familyColorado],
  ['estate_plan', 'OTHER', updateProfile(singleLouisiana, { region: 'OTHER' })],
])('ends every branch of %s in %s in a blocking check or a whole document', (type, _, plan) => {
  expect(listDefects(openWizard(type, { ...plan, documents: [] }))).toEqual([]);
});

it.each(['lapse', 'pets'])('ends every branch of the optional %s step in a whole will', (id) => {
  const { context } = openWizard('will', familyColorado);

  expect(listDefects({ context, position: createChangePosition(id) })).toEqual([]);
});
