import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import coloradoPlan from '../../dev/plans/family-colorado.json';
import { updatePerson } from '../../test/planEdits';
import { readPdfText } from '../support/pdfText';

function runRenderCommand(planPath, type = 'will') {
  const pdfPath = test.info().outputPath('document.pdf');
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['run', '--silent', 'render', '--', planPath, type, pdfPath],
    { encoding: 'utf8' },
  );
  const codes = [...stdout.matchAll(/^(?:blocks|advises) (\w+):/gm)].map(([, code]) => code);
  return { status, codes, stderr, pdfPath };
}

function writePlan(plan) {
  const planPath = test.info().outputPath('plan.json');
  writeFileSync(planPath, JSON.stringify(plan));
  return planPath;
}

const VALID_PLANS = [
  {
    name: 'family-colorado',
    expectedCodes: ['allocation_incomplete', 'asset_outside_will'],
    expectedText: 'I give my entire residuary estate to David Moreno (my spouse).',
  },
  {
    name: 'blended-florida',
    expectedCodes: [
      'contingent_missing',
      'alternate_missing',
      'spouse_share_partial',
      'florida_homestead',
    ],
    expectedText: 'my homestead passes as Florida law directs',
  },
  {
    name: 'partners-new-york',
    expectedCodes: [],
    expectedText: 'Who must not witness Jo Okafor; Wei Chen',
  },
  {
    name: 'widow-ohio',
    expectedCodes: ['asset_outside_will'],
    expectedText: "I give $10,000 to St. Brigid's Church",
  },
];

for (const { name, expectedCodes, expectedText } of VALID_PLANS) {
  test(`renders the will of ${name} and prints its advice`, async () => {
    const { status, codes, pdfPath } = runRenderCommand(`dev/plans/${name}.json`);

    expect({ status, codes }).toEqual({ status: 0, codes: expectedCodes });
    expect(await readPdfText(readFileSync(pdfPath))).toContain(expectedText);
  });
}

for (const [name, code] of [
  ['blocked-no-residue', 'residue_incomplete'],
  ['blocked-omitted-child', 'child_not_addressed'],
]) {
  test(`refuses ${name} with ${code} and writes no PDF`, () => {
    const { status, codes, pdfPath } = runRenderCommand(`dev/plans/${name}.json`);

    expect(status).toBe(1);
    expect(codes[0]).toBe(code);
    expect(existsSync(pdfPath)).toBe(false);
  });
}

test('takes exportedAt as the current date', async () => {
  const { pdfPath } = runRenderCommand(
    writePlan({ ...coloradoPlan, exportedAt: '2045-01-01T00:00:00.000Z' }),
  );

  expect(await readPdfText(readFileSync(pdfPath))).not.toContain('Guardian for My Children');
});

test('names the invalid field of an export file', () => {
  const { status, stderr } = runRenderCommand(
    writePlan(updatePerson(coloradoPlan, 'mia', { dob: '03/21/2017' })),
  );

  expect(status).toBe(1);
  expect(stderr).toContain('beneficiaries[1].dob');
});

test('prints the usage for an unknown document type', () => {
  const { status, stderr } = runRenderCommand('dev/plans/family-colorado.json', 'trust');

  expect(status).toBe(1);
  expect(stderr).toContain('Usage: npm run render');
});
