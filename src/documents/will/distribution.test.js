import floridaPlan from '../../../dev/plans/blended-florida.json';
import coloradoPlan from '../../../dev/plans/family-colorado.json';
import newYorkPlan from '../../../dev/plans/partners-new-york.json';
import ohioPlan from '../../../dev/plans/widow-ohio.json';
import { CURRENT_DATE } from '../../../test/documentText';
import { buildShares, updateAnswers, updateAsset } from '../../../test/planEdits';
import { calculateDistribution } from './distribution';

const survivorsPlan = updateAnswers(coloradoPlan, 'will', { lapseRule: 'co_beneficiaries' });

/** Returns `selectValue(recipient)` by recipient key. toEqual ignores the undefined values. */
function selectByRecipient(plan, predeceasedIds, selectValue) {
  const { recipients } = calculateDistribution(plan, CURRENT_DATE, predeceasedIds);
  return Object.fromEntries(recipients.map((recipient) => [recipient.key, selectValue(recipient)]));
}

function getAssetPercents(plan, assetId, predeceasedIds = []) {
  return selectByRecipient(
    plan,
    predeceasedIds,
    ({ assetShares }) => assetShares.find((share) => share.assetId === assetId)?.percent,
  );
}

function getResiduePercents(plan, predeceasedIds = []) {
  return selectByRecipient(plan, predeceasedIds, ({ residue }) => residue?.percent);
}

function getCashAmounts(plan, predeceasedIds = []) {
  return selectByRecipient(plan, predeceasedIds, ({ cashGifts }) => cashGifts[0]?.amount);
}

function listResidueAssetIds(plan, predeceasedIds) {
  return calculateDistribution(plan, CURRENT_DATE, predeceasedIds).residueAssetShares.map(
    (share) => share.assetId,
  );
}

it('lists a person’s gifts, residue and total, and marks what is outside the will', () => {
  expect(calculateDistribution(coloradoPlan, CURRENT_DATE).recipients[0]).toEqual({
    key: 'person:david',
    kind: 'person',
    personId: 'david',
    assetShares: [
      {
        assetId: 'house',
        percent: '50.00',
        currency: 'USD',
        value: '260000.00',
        isOutsideWill: false,
      },
      {
        assetId: 'ira',
        percent: '100.00',
        currency: 'USD',
        value: '156000.00',
        isOutsideWill: true,
      },
    ],
    cashGifts: [],
    residue: { percent: '100.00', values: [{ currency: 'USD', value: '15740.00' }] },
    totals: [{ currency: 'USD', value: '431740.00' }],
  });
});

it('keeps currencies apart', () => {
  expect(
    calculateDistribution(updateAsset(coloradoPlan, 'house', { currency: 'EUR' }), CURRENT_DATE)
      .totals,
  ).toEqual([
    { currency: 'EUR', value: '520000.00' },
    { currency: 'USD', value: '222500.00' },
  ]);
});

it('gives a share of an asset without a value a null value', () => {
  const plan = updateAsset(coloradoPlan, 'house', { estValue: null });

  expect(calculateDistribution(plan, CURRENT_DATE).recipients[0].assetShares[0].value).toBeNull();
});

describe('an asset', () => {
  it('is given whole at 99.99%', () => {
    const allocations = buildShares({ ana: '33.33', mia: '33.33', leo: '33.33' });

    expect(listResidueAssetIds(updateAsset(coloradoPlan, 'savings', { allocations }))).toEqual([]);
  });

  it('joins the residue when it is assigned but not a bequest', () => {
    expect(listResidueAssetIds(updateAnswers(ohioPlan, 'will', { bequestAssetIds: [] }))).toEqual([
      'house',
    ]);
  });

  it('passes to the descendants of a recipient who dies first', () => {
    expect(getAssetPercents(coloradoPlan, 'car', ['ana'])).toEqual({ 'descendants:ana': '100.00' });
  });

  it('passes to the other recipients, not to descendants, when a minor dies first', () => {
    expect(getAssetPercents(coloradoPlan, 'savings', ['leo'])).toEqual({ 'person:mia': '62.00' });
  });

  it('passes to the surviving recipients without its unassigned share', () => {
    expect(getAssetPercents(survivorsPlan, 'savings', ['leo'])).toEqual({ 'person:mia': '62.00' });
  });

  it('joins the residue when no recipient survives', () => {
    expect(listResidueAssetIds(survivorsPlan, ['ana'])).toEqual(['savings', 'car']);
  });

  it('leaves a lapsed share outside the will to the provider', () => {
    expect(getAssetPercents(ohioPlan, 'ira', ['paul'])).toEqual({
      'person:susan': '50.00',
      undetermined: '50.00',
    });
  });

  it('joins the residue when its joint owner dies first', () => {
    expect(
      listResidueAssetIds(updateAsset(ohioPlan, 'house', { transferMethod: 'joint_ownership' }), [
        'susan',
      ]),
    ).toEqual(['house']);
  });

  it('passes by law when it is a protected Florida homestead', () => {
    expect(getAssetPercents(floridaPlan, 'home')).toEqual({ homestead_heirs: '100.00' });
  });

  it('joins the residue when no spouse or minor child survives to take the homestead', () => {
    expect(listResidueAssetIds(floridaPlan, ['tom', 'lucia', 'mateo'])).toEqual(['home']);
  });
});

describe('the residue', () => {
  it('goes to the contingent shares, not to descendants, when its sole recipient dies first', () => {
    expect(getResiduePercents(coloradoPlan, ['david'])).toEqual({
      'person:mia': '50.00',
      'person:leo': '50.00',
    });
  });

  it('goes to the descendants of several recipients before the contingent shares', () => {
    expect(getResiduePercents(ohioPlan, ['paul', 'susan'])).toEqual({
      'descendants:paul': '50.00',
      'descendants:susan': '50.00',
    });
  });

  it('is divided among the surviving recipients', () => {
    expect(getResiduePercents(floridaPlan, ['tom', 'erin'])).toEqual({
      'person:lucia': '50.00',
      'person:mateo': '50.00',
    });
  });

  it('applies the lapse rule to the contingent shares', () => {
    expect(getResiduePercents(survivorsPlan, ['david', 'leo'])).toEqual({ 'person:mia': '100.00' });
  });

  it('goes to the heirs at law when no one named survives', () => {
    expect(getResiduePercents(survivorsPlan, ['david', 'mia', 'leo'])).toEqual({
      heirs_at_law: '100.00',
    });
  });
});

describe('a cash gift', () => {
  it('includes the money for a pet’s caretaker', () => {
    expect(getCashAmounts(newYorkPlan)).toEqual({ 'person:wei': '5000.00' });
  });

  it('for pet care does not pass to the caretaker’s descendants', () => {
    expect(
      getCashAmounts(updateAnswers(newYorkPlan, 'will', { lapseRule: 'descendants' }), ['wei']),
    ).toEqual({});
  });

  it('fails when its organization no longer exists', () => {
    expect(getCashAmounts(coloradoPlan, ['food-bank'])).toEqual({});
  });

  it('reports what the residue cannot pay', () => {
    const plan = updateAsset(coloradoPlan, 'savings', { estValue: '1000.00' });

    expect(calculateDistribution(plan, CURRENT_DATE).cashShortfall).toBe('2120.00');
  });
});

describe('without a will', () => {
  const plan = { ...coloradoPlan, documents: [] };

  it('reports that there is none', () => {
    expect(calculateDistribution(plan, CURRENT_DATE).hasWill).toBe(false);
  });

  it('shows the allocations', () => {
    expect(getAssetPercents(plan, 'car')).toEqual({ 'person:ana': '100.00' });
  });

  it('leaves the rest to the heirs at law', () => {
    expect(getResiduePercents(plan)).toEqual({ heirs_at_law: '100.00' });
  });
});
