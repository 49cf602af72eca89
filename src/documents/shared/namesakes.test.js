import coloradoPlan from '../../../dev/plans/family-colorado.json';
import { buildAsset, buildBeneficiary } from '../../../test/builders';
import { CURRENT_DATE, renderDocumentText } from '../../../test/documentText';
import { addPerson, updateAnswers, updatePerson } from '../../../test/planEdits';
import { validatePlan } from '../pipeline';

/** Adds a second Ana Ruiz beside the planner's sibling, who was born in 1990. */
function addNamesake(fields) {
  return addPerson(
    updatePerson(coloradoPlan, 'ana', { dob: '1990-01-01' }),
    buildBeneficiary({ id: 'namesake', fullName: 'Ana Ruiz', dob: '1990-12-31', ...fields }),
  );
}

function listAmbiguityFixes(type, plan) {
  return validatePlan(type, plan, CURRENT_DATE)
    .filter(({ code, isBlocking }) => code === 'name_ambiguous' && isBlocking)
    .map((finding) => finding.fix);
}

describe.each(['will', 'poa_financial', 'poa_healthcare'])('two people in %s', (type) => {
  it('block when name, relationship and year of birth all match', () => {
    expect(listAmbiguityFixes(type, addNamesake({ fullName: 'ana  ruiz' }))).toEqual([
      { beneficiaryId: 'ana' },
    ]);
  });

  it('block when the one who is named has no date of birth', () => {
    const plan = updatePerson(addNamesake(), 'ana', { dob: null });

    expect(listAmbiguityFixes(type, plan)).toEqual([{ beneficiaryId: 'ana' }]);
  });

  it('block when the one who is named has no printed relationship', () => {
    const plan = updatePerson(addNamesake(), 'ana', { relationship: 'other' });

    expect(listAmbiguityFixes(type, plan)).toEqual([{ beneficiaryId: 'ana' }]);
  });

  it.each([{ relationship: 'friend' }, { dob: '1995-01-01' }, { isDeceased: true }])(
    'may share a name when the other has %j',
    (fields) => {
      expect(listAmbiguityFixes(type, addNamesake(fields))).toEqual([]);
    },
  );

  it('are distinguished by year of birth when their relationship is the same', () => {
    expect(renderDocumentText(type, addNamesake({ dob: '1995-01-01' })).instrument).toContain(
      'Ana Ruiz (my sibling; born in 1990)',
    );
  });
});

describe('two bequests with one description', () => {
  function buildPlanWithHouses(secondRecipientId) {
    const assets = [
      buildAsset({ id: 'first' }, { ana: '100.00' }),
      buildAsset({ id: 'second' }, { [secondRecipientId]: '100.00' }),
    ];
    return updateAnswers({ ...coloradoPlan, assets }, 'will', {
      bequestAssetIds: ['first', 'second'],
    });
  }

  it('block when they go to different people', () => {
    expect(listAmbiguityFixes('will', buildPlanWithHouses('david'))).toEqual([
      { assetId: 'first' },
    ]);
  });

  it('are allowed when they go to the same person', () => {
    expect(listAmbiguityFixes('will', buildPlanWithHouses('ana'))).toEqual([]);
  });
});
