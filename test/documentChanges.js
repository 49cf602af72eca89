import { listDocumentChanges } from '../src/documents';
import { findDocument } from '../src/documents/shared/context';
import { i18n } from '../src/locales/i18n';
import { CURRENT_DATE } from './documentText';

/** Returns the sentences that say why document `type` is outdated. */
export function describeChanges(type, plan) {
  const changes = listDocumentChanges(type, plan, CURRENT_DATE, findDocument(type, plan));
  return changes.map(({ textKey, params }) => i18n.t(textKey, params));
}
