import fc from 'fast-check';

import { buildAsset, buildBeneficiary, buildPlan, buildProfile } from '../../../test/builders';
import { CURRENT_DATE, renderDocumentText } from '../../../test/documentText';
import { updateAnswers } from '../../../test/planEdits';
import { ASSET_TYPES, RELATIONSHIPS, TRANSFER_METHODS } from '../../constants/records';
import { STATE_NAMES } from '../../constants/regions';
import { formatHundredths, sumHundredths } from '../../lib/hundredths';
import { validatePlan } from '../pipeline';
import { calculateDistribution } from './distribution';
import { listChildrenWithoutGift } from './gifts';

const RUN_OPTIONS = { seed: 20270109, numRuns: 300 };

// The household has one person per relationship, whose id is that relationship.
const personIdArbitrary = fc.constantFrom(...RELATIONSHIPS);
const amountArbitrary = fc.integer({ min: 1, max: 100_000_000 }).map(formatHundredths);

/** Generates 1 to 4 shares that total `total` hundredths of a percent. */
function createSharesArbitrary(total) {
  return fc
    .tuple(
      fc.uniqueArray(personIdArbitrary, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 1, max: Math.floor(total / 4) }),
    )
    .map(([ids, smallShare]) =>
      ids.map((beneficiaryId, index) => ({
        beneficiaryId,
        percent: formatHundredths(index === 0 ? total - smallShare * (ids.length - 1) : smallShare),
      })),
    );
}

const wholeSharesArbitrary = fc.constantFrom(10_000, 9_999).chain(createSharesArbitrary);

const assetArbitrary = fc.record({
  type: fc.constantFrom(...ASSET_TYPES),
  transferMethod: fc.constantFrom('will', 'will', ...TRANSFER_METHODS),
  currency: fc.constantFrom('USD', 'EUR'),
  estValue: fc.option(amountArbitrary),
  isPrimaryHome: fc.boolean(),
  allocations: fc.oneof(fc.constant([]), wholeSharesArbitrary, createSharesArbitrary(6_200)),
});

const answersArbitrary = fc.record({
  executorId: fc.constant('sibling'),
  alternateExecutorId: fc.option(fc.constant('friend')),
  guardianId: fc.option(fc.constant('parent')),
  alternateGuardianId: fc.option(fc.constant('friend')),
  bequestAssetIds: fc.subarray(['0', '1', '2', '3']),
  cashGifts: fc.array(fc.record({ beneficiaryId: personIdArbitrary, amount: amountArbitrary }), {
    maxLength: 3,
  }),
  residuaryShares: wholeSharesArbitrary,
  contingentShares: fc.option(wholeSharesArbitrary),
  lapseRule: fc.constantFrom('descendants', 'co_beneficiaries', null),
  petCare: fc.option(
    fc.record({ caretakerId: personIdArbitrary, amount: fc.option(amountArbitrary) }),
  ),
  funeralWishes: fc.option(fc.constant('Cremation.')),
});

function buildHouseholdPlan({ region, maritalStatus, childDob, assets, answers }) {
  const beneficiaries = RELATIONSHIPS.map((id) =>
    buildBeneficiary({
      id,
      fullName: `Pat ${id}`,
      relationship: id === 'spouse' && maritalStatus !== 'married' ? 'other' : id,
      dob: id === 'child' ? childDob : null,
    }),
  );
  const plan = buildPlan({
    profile: buildProfile({ region, maritalStatus }),
    beneficiaries,
    assets: assets.map((fields, index) => ({
      ...buildAsset({ id: String(index), name: `Lot ${index}` }),
      ...fields,
    })),
    documents: [{ id: 'will', type: 'will', answers }],
  });
  const excludedBeneficiaryIds = listChildrenWithoutGift(plan, CURRENT_DATE).map(
    (child) => child.id,
  );
  return updateAnswers(plan, 'will', { excludedBeneficiaryIds });
}

const planArbitrary = fc
  .record({
    region: fc.oneof(fc.constantFrom('FL', 'LA'), fc.constantFrom(...Object.keys(STATE_NAMES))),
    maritalStatus: fc.constantFrom('married', 'partnered', 'single'),
    childDob: fc.constantFrom('1990-01-01', '2020-01-01'),
    assets: fc.array(assetArbitrary, { maxLength: 4 }),
    answers: answersArbitrary,
  })
  .map(buildHouseholdPlan);

function assertForEveryPlan(assertPlan) {
  fc.assert(fc.property(planArbitrary, fc.subarray(RELATIONSHIPS), assertPlan), RUN_OPTIONS);
}

function sumCurrency(items, currency) {
  return sumHundredths(
    items.filter((item) => item.currency === currency).map((item) => item.value ?? '0'),
  );
}

it('blocks no complete plan', () => {
  assertForEveryPlan((plan) => {
    expect(
      validatePlan('will', plan, CURRENT_DATE).filter((finding) => finding.isBlocking),
    ).toEqual([]);
  });
});

it('always gives the entire residue, with the heirs at law as the last resort', () => {
  assertForEveryPlan((plan) => {
    expect(renderDocumentText('will', plan).instrument).toMatch(
      /I give my entire residuary estate (to Pat|in these proportions).*I give it to my heirs at law/s,
    );
  });
});

it('never prints a missing value or broken punctuation', () => {
  assertForEveryPlan((plan) => {
    const { guide, instrument } = renderDocumentText('will', plan);

    expect(guide + instrument).not.toMatch(
      /\b(undefined|null|false|NaN)\b|\[object|\(\)|“”| [,.;]|\.\./,
    );
  });
});

it('distributes 100% of every asset, whoever dies first', () => {
  assertForEveryPlan((plan, predeceasedIds) => {
    const { recipients, residueAssetShares } = calculateDistribution(
      plan,
      CURRENT_DATE,
      predeceasedIds,
    );
    const shares = [
      ...recipients.flatMap((recipient) => recipient.assetShares),
      ...residueAssetShares,
    ];

    for (const asset of plan.assets) {
      const percents = shares
        .filter((share) => share.assetId === asset.id)
        .map((share) => share.percent);
      expect(sumHundredths(percents)).toBe(10_000);
    }
  });
});

it('distributes 100% of the residue, whoever dies first', () => {
  assertForEveryPlan((plan, predeceasedIds) => {
    const { recipients } = calculateDistribution(plan, CURRENT_DATE, predeceasedIds);

    expect(sumHundredths(recipients.map(({ residue }) => residue?.percent ?? '0'))).toBe(10_000);
  });
});

it.each(['USD', 'EUR'])('distributes every cent of the estate’s %s', (currency) => {
  assertForEveryPlan((plan, predeceasedIds) => {
    const { recipients } = calculateDistribution(plan, CURRENT_DATE, predeceasedIds);
    const assetValues = plan.assets.map((asset) => ({
      currency: asset.currency,
      value: asset.estValue,
    }));

    expect(
      sumCurrency(
        recipients.flatMap((recipient) => recipient.totals),
        currency,
      ),
    ).toBe(sumCurrency(assetValues, currency));
  });
});

it('gives nothing to a person who dies first', () => {
  assertForEveryPlan((plan, predeceasedIds) => {
    const { recipients } = calculateDistribution(plan, CURRENT_DATE, predeceasedIds);

    expect(
      recipients.filter(
        ({ kind, personId }) => kind === 'person' && predeceasedIds.includes(personId),
      ),
    ).toEqual([]);
  });
});
