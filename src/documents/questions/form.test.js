import family from '../../../dev/plans/family-colorado.json';
import { buildBeneficiary } from '../../../test/builders';
import {
  addPerson,
  buildShares,
  deletePerson,
  updateAnswers,
  updateProfile,
} from '../../../test/planEdits';
import {
  autosaveStep,
  getCurrentStep,
  getErrorKey,
  getValues,
  openWizard,
  submitStep,
} from '../../../test/wizardSteps';
import { listFindings, listOutcomes, pruneDrafts } from '.';

const newFamily = { ...family, documents: [] };
const separated = updateProfile(newFamily, { maritalStatus: 'separated' });
const blended = addPerson(newFamily, buildBeneficiary({ id: 'sam', relationship: 'stepchild' }));

function listOptionValues(wizard) {
  const [field] = getCurrentStep(wizard).fields;
  return field.listOptions(wizard.context).map((option) => option.value);
}

describe('residue', () => {
  it('suggests the spouse, then the children equally', () => {
    expect(submitStep(openWizard('will', newFamily, 'residue')).context.answers).toEqual({
      residuaryShares: buildShares({ david: '100.00' }),
      contingentShares: buildShares({ mia: '50.00', leo: '50.00' }),
    });
  });

  it.each([
    ['separated planner', separated],
    ['stepparent', blended],
  ])('suggests nothing to a %s', (_, plan) => {
    expect(getErrorKey(openWizard('will', plan, 'residue'))).toBe('choiceRequired');
  });

  it('offers to treat stepchildren as children', () => {
    const wizard = submitStep(openWizard('will', blended, 'residue'), { preset: 'allChildren' });

    expect(wizard.context.answers.residuaryShares).toEqual(
      buildShares({ mia: '33.34', leo: '33.33', sam: '33.33' }),
    );
  });

  it('gives no preset share to a child who is left out', () => {
    const plan = updateAnswers(family, 'will', { excludedBeneficiaryIds: ['leo'] });
    const wizard = submitStep(openWizard('will', plan, 'residue'), { preset: 'children' });

    expect(wizard.context.answers.residuaryShares).toEqual(buildShares({ mia: '100.00' }));
  });

  it("asks for backups again after a preset's own are dropped", () => {
    const wizard = submitStep(openWizard('will', family, 'residue'), { preset: 'companion' });

    expect(wizard.position.stepId).toBe('contingent');
    expect(wizard.context.answers.contingentShares).toBeUndefined();
  });

  it('keeps the backups that the planner chose', () => {
    const contingentShares = buildShares({ ana: '100.00' });
    const plan = updateAnswers(family, 'will', { contingentShares });
    const wizard = submitStep(openWizard('will', plan, 'residue'), { preset: 'children' });

    expect(wizard.context.answers.contingentShares).toEqual(contingentShares);
  });

  it('refuses a beneficiary as their own only backup', () => {
    const values = { preset: 'custom', shares: buildShares({ david: '100' }) };

    expect(getErrorKey(openWizard('will', family, 'contingent'), values)).toBe('backupRepeated');
  });

  it('refuses a custom split under 100%', () => {
    const values = { preset: 'custom', shares: buildShares({ ana: '60' }) };

    expect(getErrorKey(openWizard('will', family, 'residue'), values)).toBe('totalIncomplete');
  });
});

describe('people', () => {
  it('requires the spouse of a married planner', () => {
    expect(getErrorKey(openWizard('will', deletePerson(family, 'david')))).toBe('spouseRequired');
  });

  it('refuses a second spouse', () => {
    const plan = addPerson(family, buildBeneficiary({ id: 'sam', relationship: 'spouse' }));

    expect(getErrorKey(openWizard('will', plan))).toBe('severalSpouses');
  });

  it('offers no minor, charity or first choice as a backup executor', () => {
    expect(listOptionValues(openWizard('will', family, 'alternateExecutor'))).toEqual([
      'carmen',
      'ana',
    ]);
  });

  it('refuses a minor as executor', () => {
    const wizard = openWizard('will', family, 'executor');

    expect(getErrorKey(wizard, { executorId: 'mia' })).toBe('personIneligible');
  });

  it('does not suggest a separated spouse as executor', () => {
    expect(getValues(openWizard('will', separated, 'executor'))).toEqual({ executorId: null });
  });

  it('never leaves a child out by default', () => {
    expect(getErrorKey(openWizard('will', newFamily, 'omissions'))).toBe('omissionUnconfirmed');
  });
});

describe('gifts', () => {
  it('suggests every assigned asset that a will can give', () => {
    const { bequestAssetIds } = getValues(openWizard('will', newFamily, 'gifts'));

    expect(bequestAssetIds).toEqual(['house', 'savings', 'car']);
  });

  it('does not offer the Florida home of a parent of minors', () => {
    const plan = updateProfile(family, { region: 'FL' });

    expect(listOptionValues(openWizard('will', plan, 'gifts'))).toEqual(['savings', 'car']);
  });

  it('refuses a cash gift of zero', () => {
    const values = { cashGifts: [{ beneficiaryId: 'ana', amount: '0' }] };

    expect(getErrorKey(openWizard('will', family, 'gifts'), values)).toBe('amountRequired');
  });
});

describe('invalid input', () => {
  const buildGift = (amount) => ({ cashGifts: [{ beneficiaryId: 'food-bank', amount }] });
  const wizard = autosaveStep(openWizard('will', family, 'gifts'), buildGift('1.250'));

  it('reopens as typed', () => {
    expect(getValues(wizard)).toMatchObject(buildGift('1.250'));
  });

  it('leaves the earlier answer in the document', () => {
    expect(wizard.context.answers).toMatchObject(buildGift('2500.00'));
  });

  it('blocks the document', () => {
    expect(listFindings(wizard.context)[0]).toMatchObject({
      code: 'answer_unfinished',
      isBlocking: true,
      fix: { stepId: 'gifts' },
    });
  });

  it.each([
    ['gifts', buildGift('1.250')],
    ['pets', { caretakerId: 'food-bank', amount: '1.250' }],
  ])('is dropped from %s when its only person is deleted', (stepId, values) => {
    const { plan } = autosaveStep(openWizard('will', family, stepId), values).context;

    expect(
      pruneDrafts(openWizard('will', deletePerson(plan, 'food-bank')).context),
    ).toBeUndefined();
  });

  it('keeps the other rows when one person is deleted', () => {
    const anaGift = { beneficiaryId: 'ana', amount: '900' };
    const cashGifts = [...buildGift('1.250').cashGifts, anaGift];
    const { plan } = autosaveStep(wizard, { cashGifts }).context;

    const drafts = pruneDrafts(openWizard('will', deletePerson(plan, 'food-bank')).context);

    expect(drafts.gifts.cashGifts).toEqual([anaGift]);
  });

  it('is removed once corrected', () => {
    const { answers } = submitStep(wizard, buildGift('1,250')).context;

    expect(answers).toMatchObject({ ...buildGift('1250.00'), drafts: undefined });
  });

  it('is stored without the control characters that the server refuses', () => {
    expect(getValues(autosaveStep(wizard, buildGift('ten\u0000')))).toMatchObject(buildGift('ten'));
  });
});

it.each(['lifeSupport', 'artificialNutrition', 'organDonation'])(
  'suggests no answer for %s',
  (stepId) => {
    expect(getErrorKey(openWizard('poa_healthcare', newFamily, stepId))).toBe('choiceRequired');
  },
);

it('uses full names on Review for two people who share a first name', () => {
  const plan = addPerson(family, buildBeneficiary({ id: 'uncle', fullName: 'David Ruiz' }));

  const outcomes = listOutcomes(openWizard('will', plan).context);

  expect(outcomes.find(({ stepId }) => stepId === 'executor').detail.params).toEqual({
    name: 'David Moreno',
    alternate: 'Ana',
  });
});

it('keeps a draft of a power of attorney after a move to region OTHER', () => {
  const { plan } = autosaveStep(openWizard('poa_financial', family, 'powers'), {
    powers: [],
  }).context;

  const { context } = openWizard('poa_financial', updateProfile(plan, { region: 'OTHER' }));

  expect(pruneDrafts(context)).toEqual({ powers: { powers: [] } });
});
