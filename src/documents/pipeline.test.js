import { PDFDocument } from 'pdf-lib/cjs';

import coloradoPlan from '../../dev/plans/family-colorado.json';
import { buildBeneficiary, buildPlan } from '../../test/builders';
import { CURRENT_DATE } from '../../test/documentText';
import {
  addPerson,
  buildShares,
  deletePerson,
  updateAnswers,
  updateAsset,
  updateDocument,
  updatePerson,
  updateProfile,
} from '../../test/planEdits';
import { i18n } from '../locales/i18n';
import {
  buildDocumentInput,
  createDocumentPdf,
  getDocumentStatus,
  listDocumentChanges,
  renderDocumentHtml,
} from '.';

const input = buildDocumentInput('will', coloradoPlan, CURRENT_DATE);
const generatedWill = {
  status: 'ready',
  templateVersion: '1',
  inputSnapshot: JSON.parse(JSON.stringify(input)),
};
const readyPlan = updateDocument(coloradoPlan, 'will', generatedWill);

function describeChanges(plan, currentDate = CURRENT_DATE, document = generatedWill) {
  return listDocumentChanges('will', plan, currentDate, document).map(({ textKey, params }) =>
    i18n.t(textKey, params),
  );
}

function updateWill(answers) {
  return updateAnswers(readyPlan, 'will', answers);
}

describe('getDocumentStatus', () => {
  it.each([
    ['not_started', buildPlan()],
    ['draft', coloradoPlan],
    ['ready', readyPlan],
    ['outdated', updateDocument(readyPlan, 'will', { templateVersion: '0' })],
  ])('returns %s', (expectedStatus, plan) => {
    expect(getDocumentStatus('will', plan, CURRENT_DATE)).toBe(expectedStatus);
  });

  it.each([
    ['an estimated value', updateAsset(readyPlan, 'house', { estValue: '1.00' })],
    ['a note', updateAsset(readyPlan, 'house', { notes: 'New roof.' })],
    ['a phone number', updatePerson(readyPlan, 'ana', { phone: '+12025550100' })],
    ['an asset outside the will', updateAsset(readyPlan, 'ira', { name: 'IRA' })],
    [
      'the list of friends',
      addPerson(readyPlan, buildBeneficiary({ id: 'wei', relationship: 'friend' })),
    ],
  ])('stays ready after a change to %s', (_, plan) => {
    expect(getDocumentStatus('will', plan, CURRENT_DATE)).toBe('ready');
  });
});

describe.each([
  [
    'an asset is renamed',
    updateAsset(readyPlan, 'car', { name: 'Truck' }),
    ['“Subaru Outback” is now “Truck”.'],
  ],
  [
    'a person is renamed',
    updatePerson(readyPlan, 'mia', { fullName: 'Amelia Moreno' }),
    ['“Mia Moreno” is now “Amelia Moreno”.'],
  ],
  [
    'the planner is renamed',
    updateProfile(readyPlan, { legalName: 'Elena Ruiz' }),
    ['“Elena Sofía Moreno” is now “Elena Ruiz”.'],
  ],
  [
    'a child is born',
    addPerson(
      readyPlan,
      buildBeneficiary({ id: 'eva', fullName: 'Eva Moreno', relationship: 'child' }),
    ),
    ['Eva was added to your family.'],
  ],
  [
    'a relationship changes',
    updatePerson(readyPlan, 'ana', { relationship: 'friend' }),
    ['Your relationship to Ana changed.'],
  ],
  [
    'the planner divorces',
    updateProfile(readyPlan, { maritalStatus: 'divorced' }),
    ['Your marital status changed.'],
  ],
  ['the planner moves', updateProfile(readyPlan, { region: 'TX' }), ['Your state is now Texas.']],
  [
    'the planner moves abroad',
    updateProfile(readyPlan, { region: 'OTHER' }),
    ['You now live outside the 50 states and DC.'],
  ],
  [
    'a guardian is deleted',
    deletePerson(readyPlan, 'carmen'),
    ['Your will no longer names a backup guardian.'],
  ],
  [
    'shares change',
    updateAsset(readyPlan, 'car', { allocations: buildShares({ mia: '100.00' }) }),
    ['The shares of “Subaru Outback” changed.'],
  ],
  [
    'an institution changes',
    updateAsset(readyPlan, 'savings', { institution: 'Peak Bank' }),
    ['The type or institution of “Savings” changed.'],
  ],
  [
    'an asset moves to a trust',
    updateAsset(readyPlan, 'car', { transferMethod: 'trust' }),
    ['“Subaru Outback” is no longer a gift in your will.'],
  ],
  ['the executor changes', updateWill({ executorId: 'carmen' }), ['Carmen is now your executor.']],
  [
    'the residue changes',
    updateWill({ residuaryShares: buildShares({ ana: '100.00' }) }),
    ['Who gets everything else changed.'],
  ],
  ['a cash gift is removed', updateWill({ cashGifts: [] }), ['Your cash gifts changed.']],
  [
    'a pet is added',
    updateWill({ petCare: { caretakerId: 'ana' } }),
    ['Your plan for your pets changed.'],
  ],
  [
    'the lapse rule changes',
    updateWill({ lapseRule: 'co_beneficiaries' }),
    ['What happens if someone dies before you changed.'],
  ],
  ['the wishes change', updateWill({ funeralWishes: 'Burial.' }), ['Your funeral wishes changed.']],
  [
    'only the order of the children changes',
    updatePerson(readyPlan, 'leo', { dob: '2015-01-01' }),
    ['Details that this document prints have changed.'],
  ],
])('when %s', (_, plan, expectedChanges) => {
  it('the will is outdated', () => {
    expect(getDocumentStatus('will', plan, CURRENT_DATE)).toBe('outdated');
  });

  it('the change is listed in words', () => {
    expect(describeChanges(plan)).toEqual(expectedChanges);
  });
});

describe('listDocumentChanges', () => {
  it('is empty for a current document', () => {
    expect(describeChanges(readyPlan)).toEqual([]);
  });

  it('reports the death of a child', () => {
    expect(describeChanges(updatePerson(readyPlan, 'leo', { isDeceased: true }))).toContain(
      'Leo is now listed as having died.',
    );
  });

  it('drops the guardian once every child is an adult', () => {
    expect(describeChanges(readyPlan, '2038-08-09')).toContain(
      'Your will no longer names a guardian.',
    );
  });

  it('reports another template version without reading its snapshot', () => {
    expect(
      describeChanges(readyPlan, CURRENT_DATE, { templateVersion: '0', inputSnapshot: {} }),
    ).toEqual(['Heirwell’s wording for this document was updated.']);
  });
});

describe('createDocumentPdf', () => {
  const options = { type: 'will', templateVersion: '1', input };

  it('puts the guide before the instrument', async () => {
    const printHtml = async (html) => {
      const pdf = await PDFDocument.create();
      pdf.addPage([html.includes('How to sign') ? 600 : 612, 792]);
      return pdf.save();
    };

    const mergedPdf = await PDFDocument.load(await createDocumentPdf({ ...options, printHtml }));

    expect(mergedPdf.getPages().map((page) => page.getWidth())).toEqual([600, 612]);
  });

  it('rejects when printing fails', async () => {
    const printHtml = () => Promise.reject(new Error('Print failed'));

    await expect(createDocumentPdf({ ...options, printHtml })).rejects.toThrow('Print failed');
  });
});

it('refuses to render an unknown template version', () => {
  expect(() => renderDocumentHtml('will', '9', input)).toThrow(
    'Unknown templateVersion "9" for type "will"',
  );
});
