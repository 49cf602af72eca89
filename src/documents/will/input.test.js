import coloradoPlan from '../../../dev/plans/family-colorado.json';
import { buildAsset, buildBeneficiary, buildPlan } from '../../../test/builders';
import { CURRENT_DATE } from '../../../test/documentText';
import { buildShares, updateAnswers, updateAsset, updatePerson } from '../../../test/planEdits';
import {
  MAX_ALLOCATION_COUNT,
  MAX_NAME_LENGTH,
  MAX_RECORD_BYTES,
  MAX_RECORD_COUNTS,
} from '../../constants/limits';
import { buildDocumentInput } from '../pipeline';

function buildInput(plan) {
  return buildDocumentInput('will', plan, CURRENT_DATE);
}

function buildLargestPlan() {
  const longestName = 'ễ'.repeat(MAX_NAME_LENGTH);
  const createId = (index) => String(index).padStart(36, 'x');
  const beneficiaries = Array.from({ length: MAX_RECORD_COUNTS.beneficiary }, (_, index) =>
    buildBeneficiary({ id: createId(index), fullName: longestName }),
  );
  const percents = Object.fromEntries(
    beneficiaries.slice(-MAX_ALLOCATION_COUNT).map(({ id }) => [id, '1.00']),
  );
  const assets = Array.from({ length: MAX_RECORD_COUNTS.asset }, (_, index) =>
    buildAsset({ id: createId(index), name: longestName, institution: longestName }, percents),
  );
  const answers = { bequestAssetIds: assets.map((asset) => asset.id) };
  return buildPlan({ beneficiaries, assets, documents: [{ id: 'will', type: 'will', answers }] });
}

it('does not depend on the order of any array', () => {
  const reversedPlan = JSON.parse(JSON.stringify(coloradoPlan), (_, value) =>
    Array.isArray(value) ? value.reverse() : value,
  );

  expect(buildInput(reversedPlan)).toStrictEqual(buildInput(coloradoPlan));
});

it.each([
  ['answers', updateAnswers(coloradoPlan, 'will', { excludedBeneficiaryIds: null, petCare: null })],
  ['asset fields', updateAsset(coloradoPlan, 'car', { institution: null, isPrimaryHome: null })],
  ['person fields', updatePerson(coloradoPlan, 'ana', { dob: null, isDeceased: null })],
])('treats null %s as absent', (_, plan) => {
  expect(buildInput(plan)).toStrictEqual(buildInput(coloradoPlan));
});

it('does not depend on trailing zeros', () => {
  const plan = updateAnswers(coloradoPlan, 'will', {
    residuaryShares: buildShares({ david: '100' }),
    cashGifts: [{ beneficiaryId: 'food-bank', amount: '2500.0' }],
  });

  expect(buildInput(plan)).toStrictEqual(buildInput(coloradoPlan));
});

it('survives a JSON round trip when the plan has no will', () => {
  const input = buildInput(buildPlan());

  expect(JSON.parse(JSON.stringify(input))).toStrictEqual(input);
});

it('fits in one record for the largest plan', () => {
  const plan = buildLargestPlan();

  const record = { ...plan.documents[0], inputSnapshot: buildInput(plan) };

  expect(Buffer.byteLength(JSON.stringify(record))).toBeLessThan(MAX_RECORD_BYTES);
});
