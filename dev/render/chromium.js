import { chromium } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PAGE_MARGINS = { top: '1in', right: '1in', bottom: '1in', left: '1in' };

export function findChromiumPath() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  const path = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      `Chromium not found (tried ${candidates.join(', ')}): install it or set CHROMIUM_PATH to its executable.`,
    );
  }
  return path;
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromiumPath() });
}

export function openPrintPage(browser) {
  return browser.newPage({ javaScriptEnabled: false, offline: true });
}

/** Prints `html` on US Letter with one-inch margins and resolves to the PDF's bytes. */
export async function printHtmlInPage(page, html) {
  await page.setContent(html);
  return page.pdf({ format: 'Letter', margin: PAGE_MARGINS });
}

/** Prints `html` in a page of its own, so that calls may overlap. */
export async function printHtmlToPdf(browser, html) {
  const page = await openPrintPage(browser);
  try {
    return await printHtmlInPage(page, html);
  } finally {
    await page.close();
  }
}
