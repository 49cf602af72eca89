import isEqual from 'fast-deep-equal';

import { findDocument } from '../shared/context';
import { compareText } from '../shared/people';
import { trimText } from '../shared/snapshot';

// The estate plan is not among them: if it reported on itself, generating it would outdate it.
const REPORTED_TYPES = ['will', 'poa_financial', 'poa_healthcare'];

function matchesDocument(signedCopy, plan) {
  const document = findDocument(signedCopy.documentType, plan);
  return (
    signedCopy.templateVersion === document?.templateVersion &&
    isEqual(signedCopy.inputSnapshot, document?.inputSnapshot)
  );
}

/** Of copies signed on the same day, the one that matches the generated document is the latest. */
function findLatestSignedCopy(type, plan) {
  return (plan.signedCopies ?? [])
    .filter((copy) => copy.documentType === type)
    .sort(
      (first, second) =>
        compareText(first.signedOn, second.signedOn) ||
        matchesDocument(first, plan) - matchesDocument(second, plan) ||
        compareText(first.id, second.id),
    )
    .at(-1);
}

/** Returns the signed copies that the estate plan prints. */
export function listLatestSignedCopies(plan) {
  return REPORTED_TYPES.flatMap((type) => findLatestSignedCopy(type, plan) ?? []);
}

export function summarizeDocuments({ plan, getStatus }) {
  return REPORTED_TYPES.map((type) => {
    const status = getStatus(type);
    const copy = findLatestSignedCopy(type, plan);
    if (!copy) return { type, status, signedCopy: null };
    const signedCopy = {
      signedOn: copy.signedOn,
      originalLocation: trimText(copy.originalLocation),
      isCurrent: status === 'ready' && matchesDocument(copy, plan),
    };
    return { type, status, signedCopy };
  });
}
