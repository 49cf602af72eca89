import { createInstance } from 'i18next';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DOCUMENT_TYPES } from '../../src/constants/records';
import { validatePlan } from '../../src/documents';
import * as en from '../../src/locales/en';
import { launchChromium, openPrintPage } from './chromium';
import { readExportFile } from './exportFile';
import { printDocument } from './printDocument';

const USAGE = `Usage: npm run render -- PLAN.json ${DOCUMENT_TYPES.join('|')} OUTPUT.pdf`;

async function printFindings(findings) {
  const translate = await createInstance().init({
    lng: 'en',
    resources: { en: { ...en } },
    interpolation: { escapeValue: false },
  });
  for (const { code, isBlocking, textKey, params } of findings) {
    const title = translate(`${textKey}.title`, params);
    console.log(`${isBlocking ? 'blocks' : 'advises'} ${code}: ${title}`);
  }
}

async function renderPlan([planPath, type, outputPath]) {
  if (!outputPath || !DOCUMENT_TYPES.includes(type)) throw new Error(USAGE);
  const { plan, currentDate } = await readExportFile(planPath);

  const findings = validatePlan(type, plan, currentDate);
  await printFindings(findings);
  if (findings.some((finding) => finding.isBlocking)) {
    throw new Error('No PDF written: a plan check blocks this document.');
  }

  const browser = await launchChromium();
  try {
    const bytes = await printDocument(await openPrintPage(browser), type, plan, currentDate);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, bytes);
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${outputPath}`);
}

renderPlan(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
