import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import { PAID_DOCUMENT_TYPES } from '../constants/records';
import { getDocumentStatus, isDocumentAvailable, listDocumentChanges } from '../documents';
import { createWizardContext, getWizardProgress, listFindings } from '../documents/questions';
import { selectEntitlementStatus } from './billingSlice';
import { selectCurrentDate } from './deviceSlice';
import { selectPlan, selectProfile, selectRecord, selectSignedCopies } from './recordSelectors';

// Every selector takes `(state, type)`, and createSelector caches a result for each type.

const NO_CHANGES = [];

const selectType = (state, type) => type;
const PIPELINE_INPUTS = [selectType, selectPlan, selectCurrentDate];

export const selectDocument = (state, type) => selectRecord(state, 'document', type);

/** Returns the document if it has a PDF to show, whether current or outdated. */
export function selectGeneratedDocument(state, type) {
  const document = selectDocument(state, type);
  const isGenerated = document?.status === 'ready' && document.pdfFileKey && document.inputSnapshot;
  return isGenerated ? document : undefined;
}

/** Returns not_started, draft, ready or outdated, whether or not the type is locked. */
export const selectDocumentStatus = createSelector(PIPELINE_INPUTS, getDocumentStatus);

export const selectFindings = createSelector(PIPELINE_INPUTS, (type, plan, currentDate) =>
  listFindings(createWizardContext(type, plan, currentDate)),
);

export const selectWizardProgress = createSelector(PIPELINE_INPUTS, getWizardProgress);

export function selectIsDocumentBlocked(state, type) {
  return selectFindings(state, type).some((finding) => finding.isBlocking);
}

export function selectIsDocumentAvailable(state, type) {
  return isDocumentAvailable(type, selectProfile(state).region);
}

export function selectIsDocumentLocked(state, type) {
  return PAID_DOCUMENT_TYPES.includes(type) && selectEntitlementStatus(state) !== 'active';
}

/** Returns the signed copies of `type`, the most recently signed first. */
export const selectSignedCopiesOfType = createSelector(
  [selectSignedCopies, selectType],
  (signedCopies, type) =>
    signedCopies
      .filter((signedCopy) => signedCopy.documentType === type)
      .sort((first, second) => (first.signedOn + first.id < second.signedOn + second.id ? 1 : -1)),
);

export const selectLatestSignedCopy = (state, type) => selectSignedCopiesOfType(state, type)[0];

/** Whether the generated version has the same text as the latest signed copy. */
export const selectIsDocumentSigned = createSelector(
  [selectDocument, selectLatestSignedCopy],
  (document, signedCopy) =>
    Boolean(document && signedCopy) &&
    document.templateVersion === signedCopy.templateVersion &&
    isEqual(document.inputSnapshot, signedCopy.inputSnapshot),
);

/** Returns what changed since the document was generated, as `[{textKey, params}]`. */
export const selectDocumentChanges = createSelector(
  [...PIPELINE_INPUTS, selectDocument, selectDocumentStatus],
  (type, plan, currentDate, document, status) =>
    status === 'outdated' ? listDocumentChanges(type, plan, currentDate, document) : NO_CHANGES,
);

export const selectChangesSinceSigning = createSelector(
  [...PIPELINE_INPUTS, selectLatestSignedCopy],
  (type, plan, currentDate, signedCopy) =>
    signedCopy ? listDocumentChanges(type, plan, currentDate, signedCopy) : NO_CHANGES,
);
