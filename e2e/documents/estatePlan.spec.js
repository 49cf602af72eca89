import { expect, test } from '@playwright/test';

import coloradoPlan from '../../dev/plans/family-colorado.json';
import { printDocument } from '../../dev/render/printDocument';
import { MAX_PDF_BYTES } from '../../src/constants/limits';
import { buildAsset } from '../../test/builders';
import { CURRENT_DATE } from '../../test/documentText';
import { readPdfPages } from '../support/pdfText';

test.describe('an estate plan with 500 assets', () => {
  let pdfBytes;

  test.beforeAll(async ({ browser }) => {
    const assets = Array.from({ length: 500 }, (_, index) =>
      buildAsset(
        { id: `lot-${index}`, name: `Lot ${index}`, estValue: '1000.00' },
        { ana: '100.00' },
      ),
    );
    pdfBytes = await printDocument(
      browser,
      'estate_plan',
      { ...coloradoPlan, assets },
      CURRENT_DATE,
    );
  });

  test('keeps every asset’s row on one page', async () => {
    const pages = await readPdfPages(pdfBytes);

    const wholeRows = pages.flatMap(
      ({ lines }) =>
        lines.join(' ').match(/Lot \d+ Real estate About \$1,000 My wish[^:]*: Ana Ruiz, 100%/g) ??
        [],
    );
    expect(wholeRows).toHaveLength(500);
  });

  test('fits the upload limit', () => {
    expect(pdfBytes.length).toBeLessThan(MAX_PDF_BYTES);
  });
});
