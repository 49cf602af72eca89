import { buildDocumentInput, getTemplateVersion, listDocumentChanges } from '../src/documents';
import { findDocument } from '../src/documents/shared/context';
import { i18n } from '../src/locales/i18n';
import { CURRENT_DATE } from './documentText';
import { updateDocument } from './planEdits';

/** Returns `plan` with document `type` ready. The snapshot passes through JSON, as in storage. */
export function markGenerated(plan, type) {
  return updateDocument(plan, type, {
    status: 'ready',
    templateVersion: getTemplateVersion(type),
    generatedAt: `${CURRENT_DATE}T18:00:00.000Z`,
    inputSnapshot: JSON.parse(JSON.stringify(buildDocumentInput(type, plan, CURRENT_DATE))),
  });
}

/** Returns the sentences that say why document `type` is outdated. */
export function describeChanges(type, plan) {
  const changes = listDocumentChanges(type, plan, CURRENT_DATE, findDocument(type, plan));
  return changes.map(({ textKey, params }) => i18n.t(textKey, params));
}
