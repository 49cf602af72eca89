import { test as baseTest } from '@playwright/test';

import { openPrintPage } from '../../dev/render/chromium';
import { printDocument } from '../../dev/render/printDocument';
import { CURRENT_DATE } from '../../test/documentText';

/** Adds `printPdf(type, plan)`. All tests share one page: opening one costs more than printing. */
export const test = baseTest.extend({
  printPdf: [
    async ({ browser }, provideFixture) => {
      const page = await openPrintPage(browser);
      await provideFixture((type, plan) => printDocument(page, type, plan, CURRENT_DATE));
      await page.close();
    },
    { scope: 'worker' },
  ],
});
