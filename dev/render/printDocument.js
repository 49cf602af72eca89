import { buildDocumentInput, createDocumentPdf, getTemplateVersion } from '../../src/documents';
import { printHtmlInPage } from './chromium';

/** Resolves to the bytes of the PDF of document `type`. Calls on one `page` must not overlap. */
export function printDocument(page, type, plan, currentDate) {
  return createDocumentPdf({
    type,
    templateVersion: getTemplateVersion(type),
    input: buildDocumentInput(type, plan, currentDate),
    printHtml: (html) => printHtmlInPage(page, html),
  });
}
