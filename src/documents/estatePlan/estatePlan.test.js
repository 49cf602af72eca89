import blockedPlan from '../../../dev/plans/blocked-no-residue.json';
import coloradoPlan from '../../../dev/plans/family-colorado.json';
import { buildBeneficiary } from '../../../test/builders';
import { describeChanges } from '../../../test/documentChanges';
import { CURRENT_DATE, renderDocumentText } from '../../../test/documentText';
import { markGenerated } from '../../../test/generatedPlans';
import {
  addPerson,
  updateAnswers,
  updateAsset,
  updatePerson,
  updateProfile,
} from '../../../test/planEdits';
import { getDocumentStatus, validatePlan } from '../pipeline';
import { findDocument } from '../shared/context';

const plan = markGenerated(coloradoPlan, 'estate_plan');

describe('checks', () => {
  it('finds nothing in a plan that blocks the will, even outside the US', () => {
    expect(
      validatePlan('estate_plan', updateProfile(blockedPlan, { region: 'OTHER' }), CURRENT_DATE),
    ).toEqual([]);
  });

  it.each([
    [
      { stepId: 'message' },
      updateAnswers(plan, 'estate_plan', { executorMessage: 'Account 000123456789' }),
    ],
    [{ assetId: 'savings' }, updateAsset(plan, 'savings', { notes: 'Account 000123456789' })],
  ])('advises on a secret at %j', (fix, changedPlan) => {
    expect(validatePlan('estate_plan', changedPlan, CURRENT_DATE)).toMatchObject([
      { code: 'secret_in_text', isBlocking: false, fix },
    ]);
  });
});

describe('status', () => {
  it('is not outdated by its own generation', () => {
    expect(getDocumentStatus('estate_plan', plan, CURRENT_DATE)).toBe('ready');
  });

  it('is not outdated by the passing of a year', () => {
    expect(getDocumentStatus('estate_plan', plan, '2028-01-09')).toBe('ready');
  });

  it('is not outdated by a value that it does not print', () => {
    const planWithoutValues = markGenerated(
      updateAnswers(plan, 'estate_plan', { includeValues: false }),
      'estate_plan',
    );

    expect(
      describeChanges('estate_plan', updateAsset(planWithoutValues, 'car', { estValue: '1.00' })),
    ).toEqual([]);
  });

  it.each([
    [
      'Aaron Lee was added to your plan.',
      addPerson(plan, buildBeneficiary({ id: 'aaron', fullName: 'Aaron Lee' })),
    ],
    ['Subaru Outback was removed from your plan.', { ...plan, assets: plan.assets.slice(0, -1) }],
    ['“Ana Ruiz” is now “Zoe Ruiz”.', updatePerson(plan, 'ana', { fullName: 'Zoe Ruiz' })],
    [
      'The e-mail address of Ana Ruiz changed.',
      updatePerson(plan, 'ana', { email: 'new@example.com' }),
    ],
    ['The estimated value of Savings changed.', updateAsset(plan, 'savings', { estValue: '1.00' })],
    ['The shares of Roth IRA changed.', updateAsset(plan, 'ira', { allocations: [] })],
    ['The way Savings passes changed.', updateAsset(plan, 'savings', { transferMethod: 'trust' })],
    ['The status of your will changed.', markGenerated(plan, 'will')],
    ['Your funeral wishes changed.', updateAnswers(plan, 'will', { funeralWishes: 'Burial.' })],
    [
      'You changed whether estimated values are shown.',
      updateAnswers(plan, 'estate_plan', { includeValues: false }),
    ],
  ])('reports %j', (expectedSentence, changedPlan) => {
    expect(describeChanges('estate_plan', changedPlan)).toEqual([expectedSentence]);
  });
});

describe('signed originals', () => {
  const generatedPlan = markGenerated(coloradoPlan, 'will');
  const { templateVersion, inputSnapshot } = findDocument('will', generatedPlan);
  const signedCopy = { documentType: 'will', templateVersion, inputSnapshot };
  const signedPlan = {
    ...generatedPlan,
    signedCopies: [
      { ...signedCopy, signedOn: '2027-01-05', originalLocation: 'Study safe' },
      { ...signedCopy, signedOn: '2026-02-01', originalLocation: 'Old desk' },
    ],
  };

  it('gives the date and location of the latest signing', () => {
    expect(renderDocumentText('estate_plan', signedPlan).estate_plan).toContain(
      'Signed on January 5, 2027.\nSigned original: Study safe\nFinancial power of attorney',
    );
  });

  it('advises on a secret in the location that it prints', () => {
    const signedCopies = [
      { ...signedCopy, id: 'latest', signedOn: '2027-01-05', originalLocation: 'Box 000123456789' },
      {
        ...signedCopy,
        id: 'earlier',
        signedOn: '2026-02-01',
        originalLocation: 'Box 000123456789',
      },
    ];

    expect(
      validatePlan('estate_plan', { ...generatedPlan, signedCopies }, CURRENT_DATE),
    ).toMatchObject([
      { code: 'secret_in_text', fix: { signedCopyId: 'latest', documentType: 'will' } },
    ]);
  });

  it('defers to the signed will once the plan has changed', () => {
    const changedPlan = updateAnswers(signedPlan, 'will', { executorId: 'carmen' });

    expect(renderDocumentText('estate_plan', changedPlan).estate_plan).toContain(
      'Where they differ, follow the signed will.',
    );
  });
});
