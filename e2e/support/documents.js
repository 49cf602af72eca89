import { readFile } from 'node:fs/promises';

import { createAccount, openSignedInApp } from './accounts';
import { expect, openTab, pressButton } from './test';

/** Opens the Documents tab on a new account with `plan` and, given a `receipt`, an entitlement. */
export async function openDocumentsTab(page, plan, receipt) {
  const account = await createAccount(plan);
  if (receipt) await account.api.postEntitlement({ productId: 'complete_plan', receipt });
  await openSignedInApp(page, account);
  await openTab(page, 'Documents');
  return account;
}

/** Returns the locator of the PDF viewer on the top screen. */
export function getPdfViewer(page) {
  return page.locator('iframe').last().contentFrame().locator('#container');
}

export async function waitForPdf(page) {
  await expect(page.getByText(/^Page \d+ of \d+$/).last()).toBeVisible();
  await expect(getPdfViewer(page)).toContainText('Heirwell');
}

/** Presses Download and resolves to `{fileName, bytes}`. */
export async function downloadPdf(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download'),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
