import { expect } from '@playwright/test';

import coloradoPlan from '../../dev/plans/family-colorado.json';
import { MAX_PDF_BYTES } from '../../src/constants/limits';
import { buildAsset } from '../../test/builders';
import { readPdfPages } from '../support/pdfText';
import { test } from './fixtures';

test.describe('an estate plan with 500 assets', () => {
  let pdfBytes;

  test.beforeAll(async ({ printPdf }) => {
    const assets = Array.from({ length: 500 }, (_, index) =>
      buildAsset(
        { id: `lot-${index}`, name: `Lot ${index}`, estValue: '1000.00' },
        { ana: '100.00' },
      ),
    );
    pdfBytes = await printPdf('estate_plan', { ...coloradoPlan, assets });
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
