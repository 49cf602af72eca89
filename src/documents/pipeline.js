import isEqual from 'fast-deep-equal';

import { STATE_NAMES } from '../constants/regions';
import { memoizeByReference } from '../lib/memoize';
import { mergePdfParts } from './pdf';
import { getDefinition, getTemplate } from './registry';
import { createChange } from './shared/changes';
import { createContext, findDocument } from './shared/context';
import { createFinding } from './shared/findings';

// A definition that reports on other documents gets `getStatus` here; importing this module
// from a definition would be a require cycle.
function createPipelineContext(type, plan, currentDate) {
  const getStatus = (otherType) => getDocumentStatus(otherType, plan, currentDate);
  return { ...createContext(type, plan, currentDate), getStatus };
}

export function isDocumentAvailable(type, region) {
  return region in STATE_NAMES || !getDefinition(type).requiresState;
}

/** Returns `[{code, isBlocking, textKey, params, fix}]`, blocking findings first. */
export function validatePlan(type, plan, currentDate) {
  if (!isDocumentAvailable(type, plan.profile.region)) {
    return [createFinding('region_unsupported', { fix: { profile: true } })];
  }
  const findings = getDefinition(type).validate(createPipelineContext(type, plan, currentDate));
  return [
    ...findings.filter((finding) => finding.isBlocking),
    ...findings.filter((finding) => !finding.isBlocking),
  ];
}

// A will's status, its change lists and the estate plan all need the same input after each save.
const getInputCache = memoizeByReference(() => ({}));

/**
 * Returns the JSON-safe facts that the current template prints. Accepts a blocked plan. The result
 * is cached for each `plan` object, so neither may be mutated.
 */
export function buildDocumentInput(type, plan, currentDate) {
  const inputs = getInputCache(plan);
  const key = `${type}:${currentDate}`;
  inputs[key] ??= getDefinition(type).buildInput(createPipelineContext(type, plan, currentDate));
  return inputs[key];
}

export function getTemplateVersion(type) {
  return getDefinition(type).templateVersion;
}

/** Returns `[{name, html, footer}]` in page order. `input` must come from an unblocked plan. */
export function renderDocumentHtml(type, templateVersion, input) {
  return getTemplate(type, templateVersion).renderParts(input);
}

/**
 * Returns `{title, summary, attendees, witnessRule, excludedWitnessNames, steps, afterwards,
 * citation}`. Each value is a string or a list of strings; `witnessRule` and `citation` may be null.
 */
export function buildSigningGuide(type, templateVersion, input) {
  return getTemplate(type, templateVersion).buildSigningGuide(input);
}

/** Resolves to the bytes of the finished PDF. `printHtml(html)` resolves to one part's bytes. */
export async function createDocumentPdf({ type, templateVersion, input, printHtml }) {
  const printedParts = [];
  // Sequential, because each print job holds a native web view.
  for (const { html, footer } of renderDocumentHtml(type, templateVersion, input)) {
    printedParts.push({ bytes: await printHtml(html), footer });
  }
  return mergePdfParts(printedParts);
}

/** Returns `[{textKey, params}]`, which is empty only when the generated document is current. */
export function listDocumentChanges(type, plan, currentDate, { templateVersion, inputSnapshot }) {
  // The snapshot of another template version may have another shape, so it is not compared.
  if (templateVersion !== getTemplateVersion(type)) return [createChange('template')];

  const input = buildDocumentInput(type, plan, currentDate);
  if (isEqual(input, inputSnapshot)) return [];
  const changes = inputSnapshot ? getDefinition(type).listChanges(inputSnapshot, input) : [];
  return changes.length > 0 ? changes : [createChange('other')];
}

/** Returns not_started, draft, ready or outdated. */
export function getDocumentStatus(type, plan, currentDate) {
  const document = findDocument(type, plan);
  if (!document) return 'not_started';
  if (document.status !== 'ready') return 'draft';
  const isCurrent =
    document.templateVersion === getTemplateVersion(type) &&
    isEqual(document.inputSnapshot, buildDocumentInput(type, plan, currentDate));
  return isCurrent ? 'ready' : 'outdated';
}
