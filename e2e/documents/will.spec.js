import { expect } from '@playwright/test';

import coloradoPlan from '../../dev/plans/family-colorado.json';
import newYorkPlan from '../../dev/plans/partners-new-york.json';
import { buildAsset, buildBeneficiary } from '../../test/builders';
import { updateAnswers, updateProfile } from '../../test/planEdits';
import { readPdfPages, readPdfText } from '../support/pdfText';
import { test } from './fixtures';

const GUIDE_FOOTER = 'Signing guide: not part of the document';
const HEADING_PATTERN = /^(Article \d+\. |Signature$|Attestation of Witnesses$|Self-Proving )/;

async function printWillPages(printPdf, plan) {
  const pages = await readPdfPages(await printPdf('will', plan));
  return pages.map((page) => ({
    ...page,
    text: page.lines.join(' '),
    lastBodyLine: page.lines.at(-2),
    footer: page.lines.at(-1),
  }));
}

function buildPlanWithGifts(giftCount) {
  const assets = Array.from({ length: giftCount }, (_, index) =>
    buildAsset({ id: `asset-${index}`, name: `Lot ${index + 1}` }, { ana: '100.00' }),
  );
  return updateAnswers({ ...coloradoPlan, assets }, 'will', {
    bequestAssetIds: assets.map((asset) => asset.id),
  });
}

for (let giftCount = 1; giftCount <= 40; giftCount += 1) {
  test(`strands no signature or heading in a will with ${giftCount} gifts`, async ({
    printPdf,
  }) => {
    const pages = await printWillPages(printPdf, buildPlanWithGifts(giftCount));

    const signaturePage = pages.find((page) => page.lines.includes('Signature'));
    expect(signaturePage.text).toMatch(
      /Severability\. If a court finds.*Elena Sofía Moreno, Testator.*Signature of Witness 2.*Date/,
    );
    expect(pages.map((page) => page.lastBodyLine)).not.toContainEqual(
      expect.stringMatching(HEADING_PATTERN),
    );
  });
}

// Each kind of self-proof, with the longest affidavits (KS, NM) and the longest guide (KS).
for (const region of ['CA', 'CO', 'FL', 'IN', 'KS', 'LA', 'NH', 'NM', 'NY', 'OH', 'WA']) {
  test(`fits the guide and the last signed block on one page each in ${region}`, async ({
    printPdf,
  }) => {
    const pages = await printWillPages(printPdf, updateProfile(coloradoPlan, { region }));

    expect(pages[1].lines[0]).toBe('LAST WILL AND TESTAMENT');
    expect(pages.at(-1).text).toMatch(/(Self-Proving|Severability).*Signature of Witness 2/);
  });
}

test('prints names with diacritics and markup unchanged', async ({ printPdf }) => {
  expect(await readPdfText(await printPdf('will', newYorkPlan))).toMatch(
    /Ștefan O'Brien-Nguyễn.*A & B <Trust>/,
  );
});

test('prints on US Letter', async ({ printPdf }) => {
  const pages = await printWillPages(printPdf, coloradoPlan);

  expect(new Set(pages.map(({ width, height }) => `${width}x${height}`))).toEqual(
    new Set(['612x792']),
  );
});

test('numbers the pages of the will, but not the guide, beside a line for initials', async ({
  printPdf,
}) => {
  const [guidePage, ...willPages] = await printWillPages(printPdf, coloradoPlan);

  expect(guidePage.footer).toBe(GUIDE_FOOTER);
  expect(willPages.map((page) => page.footer)).toEqual(
    willPages.map((_, index) => `Initials __________ Page ${index + 1} of ${willPages.length}`),
  );
});

test('puts a signature line on every page of a Louisiana testament', async ({ printPdf }) => {
  const [, ...willPages] = await printWillPages(
    printPdf,
    updateProfile(coloradoPlan, { region: 'LA' }),
  );

  expect(new Set(willPages.map((page) => page.footer.split(' _')[0]))).toEqual(
    new Set(['Signature of Testator']),
  );
});

test('starts the will at page 1 when the guide overflows', async ({ printPdf }) => {
  const friends = Array.from({ length: 150 }, (_, index) =>
    buildBeneficiary({
      id: `friend-${index}`,
      fullName: `Alexandra Montgomery ${index}`,
      relationship: 'friend',
    }),
  );
  const plan = updateAnswers(
    { ...coloradoPlan, beneficiaries: [...coloradoPlan.beneficiaries, ...friends] },
    'will',
    {
      cashGifts: friends.map((friend) => ({ beneficiaryId: friend.id, amount: '100.00' })),
    },
  );

  const pages = await printWillPages(printPdf, plan);

  expect(pages[1].footer).toBe(GUIDE_FOOTER);
  expect(pages.find((page) => page.lines[0] === 'LAST WILL AND TESTAMENT').footer).toContain(
    'Page 1 of',
  );
});
