import { buildDocumentInput, createDocumentPdf, getTemplateVersion } from '../../src/documents';
import { printHtmlToPdf } from './chromium';

/** Resolves to the bytes of the PDF of document `type`, printed by `browser`. */
export function printDocument(browser, type, plan, currentDate) {
  return createDocumentPdf({
    type,
    templateVersion: getTemplateVersion(type),
    input: buildDocumentInput(type, plan, currentDate),
    printHtml: (html) => printHtmlToPdf(browser, html),
  });
}
