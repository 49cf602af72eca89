import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DOCUMENT_TYPES } from '../../src/constants/records';
import { STATE_NAMES } from '../../src/constants/regions';
import {
  buildDocumentInput,
  getDocumentOffer,
  getTemplateVersion,
  renderDocumentHtml,
} from '../../src/documents';
import { SELF_HELP_NOTICE } from '../../src/documents/layout/v1/guide';
import { renderPage, renderTitle } from '../../src/documents/layout/v1/page';
import { renderFactTable, renderLines } from '../../src/documents/layout/v1/tables';
import { getFinancialRules } from '../../src/documents/poaFinancial/v1/rules';
import { getHealthcareRules } from '../../src/documents/poaHealthcare/v1/rules';
import { buildSamplePlan } from '../../src/documents/sample';
import { html } from '../../src/documents/shared/html';
import WILL_RULES from '../../src/documents/will/v1/stateRules.json';
import { formatCalendarDate } from '../../src/lib/dates';
import { launchChromium, openPrintPage } from './chromium';
import { printDocument } from './printDocument';
import { listReviewVariants } from './reviewVariants';

const OUTPUT_DIRECTORY = 'output/review';

const RULE_GETTERS = {
  will: (region) => WILL_RULES[region],
  poa_financial: getFinancialRules,
  poa_healthcare: getHealthcareRules,
  estate_plan: () => ({}),
};

// Variants stay HTML: printing them too would more than double the run time.
function renderVariantFiles({ type, name, answers }, plan, currentDate) {
  const documents = plan.documents.map((document) =>
    document.type === type
      ? { ...document, answers: { ...document.answers, ...answers } }
      : document,
  );
  const input = buildDocumentInput(type, { ...plan, documents }, currentDate);
  return renderDocumentHtml(type, getTemplateVersion(type), input).map((part) => ({
    type,
    fileName: `${type}.${name}.${part.name}.html`,
    content: part.html,
  }));
}

/** Resolves to `[{type, fileName, content}]`. */
async function renderRegionFiles(page, region, currentDate) {
  const plan = buildSamplePlan(region, currentDate);
  const pdfFiles = [];
  for (const type of DOCUMENT_TYPES) {
    const content = await printDocument(page, type, plan, currentDate);
    pdfFiles.push({ type, fileName: `${type}.pdf`, content });
  }
  const variantFiles = listReviewVariants(region).flatMap((variant) =>
    renderVariantFiles(variant, plan, currentDate),
  );
  return [...pdfFiles, ...variantFiles];
}

/** Returns `[label, text]` for a rule, in words that a reader who is not a programmer expects. */
function formatRule([field, value]) {
  const label = field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  if (value === null) return [label, 'none'];
  if (typeof value === 'boolean') return [label, value ? 'yes' : 'no'];
  if (typeof value === 'object') return [label, renderLines(Object.values(value))];
  return [label, String(value).replaceAll('_', ' ')];
}

function renderIndexEntry(type, region, files) {
  const ruleRows = Object.entries(RULE_GETTERS[type](region)).map(formatRule);
  const links = files
    .filter((file) => file.type === type)
    .map(({ fileName }) => html`<a href="${region}/${fileName}">${fileName}</a>`);
  const heading = html`<h2>${STATE_NAMES[region]}: ${getDocumentOffer(type, region).title}</h2>`;
  return renderFactTable([['Files', renderLines(links)], ...ruleRows], heading);
}

async function renderReview(regionArguments) {
  if (regionArguments.some((region) => !Object.hasOwn(STATE_NAMES, region))) {
    throw new Error('Usage: npm run render:review -- [STATE_CODE...], such as CO or DC');
  }
  const regions = regionArguments.length > 0 ? regionArguments : Object.keys(STATE_NAMES);
  const currentDate = formatCalendarDate(new Date());
  const indexEntries = [];

  const browser = await launchChromium();
  try {
    const page = await openPrintPage(browser);
    for (const region of regions) {
      const files = await renderRegionFiles(page, region, currentDate);
      const regionDirectory = path.join(OUTPUT_DIRECTORY, region);
      await mkdir(regionDirectory, { recursive: true });
      await Promise.all(
        files.map((file) => writeFile(path.join(regionDirectory, file.fileName), file.content)),
      );
      indexEntries.push(DOCUMENT_TYPES.map((type) => renderIndexEntry(type, region, files)));
      console.log(`Wrote ${regionDirectory}`);
    }
  } finally {
    await browser.close();
  }

  const title = 'Templates for attorney review';
  const body = html`<main style="max-width: 50rem; margin: 2rem auto">
    ${renderTitle(title, SELF_HELP_NOTICE)}${indexEntries}
  </main>`;
  const indexPath = path.join(OUTPUT_DIRECTORY, 'index.html');
  await writeFile(indexPath, renderPage(title, body));
  console.log(`Wrote ${indexPath}`);
}

renderReview(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
