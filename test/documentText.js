import {
  buildDocumentInput,
  getTemplateVersion,
  renderDocumentHtml,
  validatePlan,
} from '../src/documents';

export const CURRENT_DATE = '2027-01-09';

const CHARACTERS_BY_ENTITY = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

/** Converts a document's HTML to plain text with one line per block. */
export function convertHtmlToText(html) {
  return String(html)
    .replace(/<head>.*<\/head>/s, '')
    .replace(/\s+/g, ' ')
    .replace(/<\/(h\d|p|li|div|blockquote|tr)>|<br \/>/g, '\n')
    .replace(/<[^>]+>/g, '')
    .replace(/&(amp|lt|gt|quot|#39);/g, (_, entity) => CHARACTERS_BY_ENTITY[entity])
    .replace(/\s*\n\s*/g, '\n')
    .trim();
}

/** Returns the plain text of each part of document `type`, keyed by the part's name. */
export function renderDocumentText(type, plan) {
  const input = buildDocumentInput(type, plan, CURRENT_DATE);
  const parts = renderDocumentHtml(type, getTemplateVersion(type), input);
  return Object.fromEntries(parts.map(({ name, html }) => [name, convertHtmlToText(html)]));
}

export function listFindingCodes(type, plan, currentDate = CURRENT_DATE) {
  return validatePlan(type, plan, currentDate).map((finding) => finding.code);
}
