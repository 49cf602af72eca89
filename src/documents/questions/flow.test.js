import family from '../../../dev/plans/family-colorado.json';
import { buildBeneficiary, buildPlan } from '../../../test/builders';
import { CURRENT_DATE } from '../../../test/documentText';
import {
  buildShares,
  deletePerson,
  updateAnswers,
  updateDocument,
  updatePerson,
  updateProfile,
} from '../../../test/planEdits';
import { openWizard, submitStep } from '../../../test/wizardSteps';
import { buildDocumentInput } from '../pipeline';
import { getPreviousPosition, getWizardProgress, NO_PERSON } from '.';

const newFamily = { ...family, documents: [] };

/** Presses Next up to Review, and returns the last state with the `stepIds` on the way. */
function runWizard(type, plan, valuesByStepId = {}) {
  const stepIds = [];
  let wizard = openWizard(type, plan);
  while (wizard.position.stepId !== 'review') {
    stepIds.push(wizard.position.stepId);
    wizard = submitStep(wizard, valuesByStepId[wizard.position.stepId]);
  }
  return { ...wizard, stepIds };
}

describe('sequence', () => {
  it('asks a married parent no question that the suggested preset answers', () => {
    const { stepIds } = runWizard('will', newFamily, {
      guardian: { guardianId: 'ana' },
      alternateGuardian: { alternateGuardianId: 'carmen' },
      alternateExecutor: { alternateExecutorId: 'ana' },
    });

    expect(stepIds.join(' ')).toBe(
      'family residue gifts guardian alternateGuardian executor alternateExecutor wishes',
    );
  });

  it('asks for no guardian without a minor child', () => {
    const { stepIds } = runWizard('will', buildPlan({ beneficiaries: [buildBeneficiary()] }), {
      residue: { preset: 'siblings' },
      contingent: { preset: 'none' },
      executor: { executorId: 'ana' },
      alternateExecutor: { alternateExecutorId: NO_PERSON },
    });

    expect(stepIds.join(' ')).toBe(
      'family residue contingent gifts executor alternateExecutor wishes',
    );
  });

  it('asks about children who get nothing', () => {
    const plan = updateAnswers(family, 'will', { contingentShares: [] });
    const wizard = submitStep(openWizard('will', plan, 'gifts'), { bequestAssetIds: [] });

    expect(wizard.position.stepId).toBe('omissions');
  });

  it('never asks whether a health care power is durable', () => {
    expect(runWizard('poa_healthcare', family).stepIds).not.toContain('durability');
  });

  it('returns to Review after a changed step and its follow-up', () => {
    const followUp = submitStep(openWizard('will', family, 'guardian'));

    expect(followUp.position.stepId).toBe('alternateGuardian');
    expect(submitStep(followUp).position).toEqual({ stepId: 'review' });
  });

  it('goes back to Review from a changed step', () => {
    const { context, position } = openWizard('will', family, 'guardian');

    expect(getPreviousPosition(context, position)).toEqual({ stepId: 'review' });
  });

  it('resumes at the next step when the stored one no longer applies', () => {
    const plan = updateDocument(deletePerson(deletePerson(family, 'mia'), 'leo'), 'will', {
      currentStepId: 'guardian',
    });

    expect(openWizard('will', plan).position).toEqual({ stepId: 'executor' });
  });

  it('starts over when the stored step is unknown', () => {
    const plan = updateDocument(family, 'will', { currentStepId: 'trust' });

    expect(openWizard('will', plan).position).toEqual({ stepId: 'family' });
  });
});

describe('answers', () => {
  it.each(['will', 'poa_financial', 'poa_healthcare', 'estate_plan'])(
    'leaves the text of a finished %s unchanged when every step is confirmed',
    (type) => {
      const { context } = runWizard(type, family);

      expect(buildDocumentInput(type, context.plan, CURRENT_DATE)).toEqual(
        buildDocumentInput(type, family, CURRENT_DATE),
      );
    },
  );

  it('removes the backup guardian with the guardian', () => {
    const wizard = submitStep(openWizard('will', family, 'guardian'), { guardianId: NO_PERSON });

    expect(wizard.context.answers.alternateGuardianId).toBeUndefined();
  });

  it('removes the start date when the power no longer starts on a date', () => {
    const plan = updateAnswers(family, 'poa_financial', {
      effectiveCondition: 'on_date',
      effectiveDate: '2027-03-01',
    });
    const wizard = submitStep(openWizard('poa_financial', plan, 'effective'), {
      effectiveCondition: 'immediately',
    });

    expect(wizard.context.answers.effectiveDate).toBeUndefined();
  });
});

describe('a blocking finding', () => {
  const florida = updateProfile(family, { region: 'FL' });
  const deletedShares = buildShares({ deleted: '100.00' });
  const listBlockingFindings = ({ context }) => context.findings.filter((item) => item.isBlocking);

  function expectFixable(code, type, plan, values) {
    const [finding] = listBlockingFindings(openWizard(type, plan));
    const wizard = openWizard(type, plan, finding.fix.stepId);

    expect(finding.code).toBe(code);
    expect(wizard.position.stepId).toBe(finding.fix.stepId);
    expect(listBlockingFindings(submitStep(wizard, values))).toEqual([]);
  }

  it.each([
    ['person_deleted', { residuaryShares: deletedShares }, { preset: 'children' }],
    ['person_deleted', { contingentShares: deletedShares }, { preset: 'none' }],
    ['person_deleted', { cashGifts: [{ beneficiaryId: 'deleted', amount: '5.00' }] }, {}],
    ['person_deleted', { excludedBeneficiaryIds: ['deleted'] }, {}],
    ['person_deleted', { petCare: { caretakerId: 'deleted' } }, { caretakerId: NO_PERSON }],
    ['person_deleted', { guardianId: 'deleted' }, { guardianId: 'ana' }],
    ['person_deleted', { alternateGuardianId: 'deleted' }, { alternateGuardianId: NO_PERSON }],
    ['person_deleted', { alternateExecutorId: 'deleted' }, { alternateExecutorId: NO_PERSON }],
    ['fiduciary_missing', { executorId: null }, { executorId: 'david' }],
    ['fiduciary_minor', { executorId: 'mia' }, { executorId: 'david' }],
    ['fiduciary_ineligible', { executorId: 'food-bank' }, { executorId: 'david' }],
    ['residue_incomplete', { residuaryShares: [] }, { preset: 'companion' }],
    [
      'excluded_person_inherits',
      { excludedBeneficiaryIds: ['mia'] },
      { excludedBeneficiaryIds: [] },
    ],
    [
      'child_not_addressed',
      { contingentShares: [], bequestAssetIds: [] },
      { excludedBeneficiaryIds: ['mia', 'leo'] },
    ],
  ])('%s from the will answer %j is fixable on its step', (code, answers, values) => {
    expectFixable(code, 'will', updateAnswers(family, 'will', answers), values);
  });

  it('person_deceased is fixable on its step', () => {
    const plan = updatePerson(family, 'carmen', { isDeceased: true });

    expectFixable('person_deceased', 'will', plan, { alternateGuardianId: NO_PERSON });
  });

  it.each([
    ['poa_financial', { effectiveCondition: 'on_incapacity' }, florida],
    ['poa_financial', { specialPowers: ['delegation'] }, florida],
    ['poa_financial', { effectiveCondition: 'on_incapacity', durable: false }, family],
    ['poa_healthcare', { durable: false }, family],
  ])('option_not_allowed from the %s answer %j is fixed by Next', (type, answers, plan) => {
    expectFixable('option_not_allowed', type, updateAnswers(plan, type, answers));
  });
});

describe('getWizardProgress', () => {
  it.each([
    ['family', 1],
    ['guardian', 4],
    ['alternateGuardian', 4],
    ['review', 7],
  ])('counts %s as step %i of 7', (currentStepId, stepNumber) => {
    const plan = updateDocument(family, 'will', { currentStepId });

    expect(getWizardProgress('will', plan, CURRENT_DATE)).toEqual({ stepNumber, stepCount: 7 });
  });

  it('accepts a draft whose planner moved abroad', () => {
    const plan = updateProfile(family, { region: 'OTHER' });

    expect(getWizardProgress('poa_financial', plan, CURRENT_DATE)).toEqual({
      stepNumber: 1,
      stepCount: 6,
    });
  });
});
