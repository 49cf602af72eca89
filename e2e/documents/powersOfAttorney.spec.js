import { expect } from '@playwright/test';

import { FINANCIAL_POWERS, SPECIAL_POWERS } from '../../src/documents';
import { updatePerson, updateProfile } from '../../test/planEdits';
import { buildPoaPlan } from '../../test/poaText';
import { readPdfPages, readPdfText } from '../support/pdfText';
import { test } from './fixtures';

const HEADING_PATTERN = /^(Article \d+\. |Statement of |Certificate of |Acceptance of )/;
const CAPTION_PATTERN = /^(Signature of|Printed name|Home street|City, state|Date|My commission)/;
const LONG_NAME =
  'Maximiliana Alexandrina Wolfeschlegelsteinhausen-Bergerdorff de la Montaña Verde';

// The states with the longest signing guides, witness statements, certificates and acceptances.
const REGIONS_BY_TYPE = {
  poa_financial: ['AZ', 'FL', 'IL', 'LA', 'MI', 'NV', 'SC'],
  poa_healthcare: ['CA', 'CT', 'FL', 'IL', 'MI', 'MS', 'NE', 'NY', 'VT', 'WV'],
};

async function printPages(printPdf, type, plan) {
  const pages = await readPdfPages(await printPdf(type, plan));
  return pages.map(({ lines }) => lines);
}

function findPageText(pages, phrase) {
  return pages.map((lines) => lines.join(' ')).find((text) => text.includes(phrase));
}

function listLastBodyLines(pages) {
  return pages.map((lines) => lines.at(-2));
}

for (const [type, regions] of Object.entries(REGIONS_BY_TYPE)) {
  for (const region of regions) {
    test.describe(`${type} in ${region} with an 80-character name`, () => {
      let pages;

      test.beforeAll(async ({ printPdf }) => {
        const plan = updateProfile(buildPoaPlan(type, region), { legalName: LONG_NAME });
        pages = await printPages(printPdf, type, plan);
      });

      test('fits the signing guide on one page', () => {
        expect(pages[1].at(-1)).toContain('Initials __________ Page 1 of');
      });

      test('keeps the signatures on the page of the declaration', () => {
        expect(findPageText(pages, 'Signature of')).toMatch(
          /\d+\.1 Declaration\..*Signature of Maximiliana.*Signature of (Witness 1|Notary)/,
        );
      });

      test('starts no page inside a signature block', () => {
        expect(pages.map((lines) => lines[0])).not.toContainEqual(
          expect.stringMatching(CAPTION_PATTERN),
        );
      });
    });
  }

  test(`prints names with diacritics and markup unchanged in ${type}`, async ({ printPdf }) => {
    const plan = updatePerson(
      updateProfile(buildPoaPlan(type, 'CO'), { legalName: "Ștefan O'Brien-Nguyễn" }),
      'david',
      { fullName: 'A & B <Trust>' },
    );

    const text = await readPdfText(await printPdf(type, plan));

    expect(text).toMatch(/Ștefan O'Brien-Nguyễn.*A & B <Trust>/);
  });
}

for (let powerCount = 1; powerCount <= FINANCIAL_POWERS.length; powerCount += 1) {
  test(`strands no signature or heading with ${powerCount} financial powers`, async ({
    printPdf,
  }) => {
    const answers = {
      powers: FINANCIAL_POWERS.slice(0, powerCount),
      specialPowers: SPECIAL_POWERS,
    };

    const pages = await printPages(
      printPdf,
      'poa_financial',
      buildPoaPlan('poa_financial', 'CO', answers),
    );

    expect(findPageText(pages, 'Signature of Elena')).toMatch(
      /I confirm that I appoint David Moreno.*My commission expires/,
    );
    expect(listLastBodyLines(pages)).not.toContainEqual(expect.stringMatching(HEADING_PATTERN));
  });
}

test('marks every page of an official form guide as no instrument', async ({ printPdf }) => {
  const pages = await printPages(printPdf, 'poa_financial', buildPoaPlan('poa_financial', 'NY'));

  expect(pages.map((lines) => lines.at(-1))).toEqual([
    'Official form guide: not a power of attorney Page 1 of 2',
    'Official form guide: not a power of attorney Page 2 of 2',
    'Signing guide: not part of the document',
  ]);
});
