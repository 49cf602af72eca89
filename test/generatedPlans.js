import { buildDocumentInput, getTemplateVersion } from '../src/documents';
import { updateDocument } from './planEdits';

export const ACTIVE_ENTITLEMENT = { productId: 'complete_plan', active: true, expiresAt: null };

/** Returns `plan` with its draft of `type` generated on 2027-01-06. No device holds the PDF. */
export function markGenerated(plan, type) {
  return updateDocument(plan, type, {
    status: 'ready',
    templateVersion: getTemplateVersion(type),
    inputSnapshot: buildDocumentInput(type, plan, '2027-01-06'),
    generatedAt: '2027-01-06T12:00:00.000Z',
    pdfFileKey: `${type}-pdf-${plan.signedCopies.length}`,
  });
}

/** Returns `plan` with a signed copy of its generated document `type`. */
export function markSigned(plan, type, fields) {
  const document = plan.documents.find(({ id }) => id === type);
  const signedCopy = {
    id: `copy-${plan.signedCopies.length}`,
    documentType: type,
    signedOn: '2027-01-07',
    originalLocation: 'The fire safe in the study',
    templateVersion: document.templateVersion,
    inputSnapshot: document.inputSnapshot,
    pdfFileKey: document.pdfFileKey,
    ...fields,
  };
  return { ...plan, signedCopies: [...plan.signedCopies, signedCopy] };
}
