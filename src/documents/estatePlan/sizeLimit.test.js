import { buildAsset, buildBeneficiary, buildPlan } from '../../../test/builders';
import { CURRENT_DATE, renderDocumentText } from '../../../test/documentText';
import { buildDocumentInput } from '../pipeline';

function buildLargePlan({ assetCount, shareCount, notes }) {
  const beneficiaries = Array.from({ length: 250 }, () =>
    buildBeneficiary({ id: crypto.randomUUID() }),
  );
  const shares = Object.fromEntries(
    beneficiaries.slice(0, shareCount).map(({ id }) => [id, '1.00']),
  );
  const assets = Array.from({ length: assetCount }, () =>
    buildAsset({ id: crypto.randomUUID(), notes }, shares),
  );
  return buildPlan({ beneficiaries, assets });
}

it('fits 500 assets with 100 shares and a 2,000-character note each in one record', () => {
  const plan = buildLargePlan({ assetCount: 500, shareCount: 100, notes: 'ễ'.repeat(2000) });

  const input = buildDocumentInput('estate_plan', plan, CURRENT_DATE);

  expect(Buffer.byteLength(JSON.stringify(input))).toBeLessThan(970_000);
});

it('keeps every note whole while the record fits', () => {
  const plan = buildLargePlan({ assetCount: 400, shareCount: 1, notes: 'a'.repeat(2000) });

  expect(buildDocumentInput('estate_plan', plan, CURRENT_DATE).assets[0].notes).toHaveLength(2000);
});

it('says where a truncated note continues', () => {
  const plan = buildLargePlan({ assetCount: 500, shareCount: 1, notes: 'a'.repeat(2000) });

  expect(renderDocumentText('estate_plan', plan).estate_plan).toContain(
    'A note that ends in “…” continues in my Heirwell account.',
  );
});
