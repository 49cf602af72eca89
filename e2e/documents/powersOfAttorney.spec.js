import { expect, test } from '@playwright/test';

import { printDocument } from '../../dev/render/printDocument';
import { FINANCIAL_POWERS, SPECIAL_POWERS } from '../../src/documents';
import { CURRENT_DATE } from '../../test/documentText';
import { updatePerson, updateProfile } from '../../test/planEdits';
import { buildPoaPlan } from '../../test/poaText';
import { readPdfPages, readPdfText } from '../support/pdfText';

const HEADING_PATTERN = /^(Article \d+\. |Statement of |Certificate of |Acceptance of )/;
const LONG_NAME =
  'Maximiliana Alexandrina Wolfeschlegelsteinhausen-Bergerdorff de la Montaña Verde';

// The states with the longest signing guides, witness statements, certificates and acceptances.
const REGIONS_BY_TYPE = {
  poa_financial: ['AZ', 'FL', 'IL', 'LA', 'MI', 'NV', 'SC'],
  poa_healthcare: ['CA', 'CT', 'FL', 'IL', 'MI', 'MS', 'NE', 'NY', 'VT', 'WV'],
};

async function printPages(browser, type, plan) {
  const pages = await readPdfPages(await printDocument(browser, type, plan, CURRENT_DATE));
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
    test(`keeps the guide and each signed block of ${type} whole in ${region}`, async ({
      browser,
    }) => {
      const plan = updateProfile(buildPoaPlan(type, region), { legalName: LONG_NAME });

      const pages = await printPages(browser, type, plan);

      const pagesWithSignatures = pages
        .map((lines) => lines.join(' '))
        .filter((text) => text.includes('Signature of'));
      expect(pages[1].at(-1)).toContain('Initials __________ Page 1 of');
      expect(pagesWithSignatures[0]).toMatch(
        /\d+\.1 Declaration\..*Signature of Maximiliana.*Signature of (Witness 1|Notary)/,
      );
      // A block that was split would leave a caption at the top of the next page.
      expect(pages.map((lines) => lines[0])).not.toContainEqual(
        expect.stringMatching(
          /^(Signature of|Printed name|Home street|City, state|Date|My commission)/,
        ),
      );
    });
  }

  test(`prints names with diacritics and markup unchanged in ${type}`, async ({ browser }) => {
    const plan = updatePerson(
      updateProfile(buildPoaPlan(type, 'CO'), { legalName: "Ștefan O'Brien-Nguyễn" }),
      'david',
      { fullName: 'A & B <Trust>' },
    );

    const text = await readPdfText(await printDocument(browser, type, plan, CURRENT_DATE));

    expect(text).toMatch(/Ștefan O'Brien-Nguyễn.*A & B <Trust>/);
  });
}

for (let powerCount = 1; powerCount <= FINANCIAL_POWERS.length; powerCount += 1) {
  test(`strands no signature or heading with ${powerCount} financial powers`, async ({
    browser,
  }) => {
    const answers = {
      powers: FINANCIAL_POWERS.slice(0, powerCount),
      specialPowers: SPECIAL_POWERS,
    };

    const pages = await printPages(
      browser,
      'poa_financial',
      buildPoaPlan('poa_financial', 'CO', answers),
    );

    expect(findPageText(pages, 'Signature of Elena')).toMatch(
      /I confirm that I appoint David Moreno.*My commission expires/,
    );
    expect(listLastBodyLines(pages)).not.toContainEqual(expect.stringMatching(HEADING_PATTERN));
  });
}

test('marks every page of an official form guide as no instrument', async ({ browser }) => {
  const pages = await printPages(browser, 'poa_financial', buildPoaPlan('poa_financial', 'NY'));

  expect(pages.map((lines) => lines.at(-1))).toEqual([
    'Official form guide: not a power of attorney Page 1 of 2',
    'Official form guide: not a power of attorney Page 2 of 2',
    'Signing guide: not part of the document',
  ]);
});
