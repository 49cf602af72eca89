import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';

import { MAX_PDF_COUNT } from '../constants/limits';
import { buildDocumentInput, createDocumentPdf, getTemplateVersion } from '../documents';
import { SaveError } from '../sync/SaveError';
import { checkEntitlementExpiry } from './billingThunks';
import { refreshCurrentDate, selectCurrentDate } from './deviceSlice';
import {
  selectDocument,
  selectDocumentStatus,
  selectGeneratedDocument,
  selectIsDocumentBlocked,
  selectIsDocumentLocked,
} from './documentSelectors';
import { selectPlan } from './recordSelectors';
import { assertRecordSize, saveRecord } from './recordThunks';
import { callApi, requireSyncSession } from './sessionThunks';
import { selectSyncFailure } from './syncSlice';

export const PDF_MIME_TYPE = 'application/pdf';

// The store changes only after storage does, so concurrent updates would read the same record.
const updateMutex = new Mutex();

const omitPosition = ({ currentStepId, ...content }) => content;

/** Merges `getFields(document)` into the latest record of `type`, or into a new draft. */
function updateDocument(type, getFields) {
  return (dispatch, getState) =>
    updateMutex.runExclusive(async () => {
      const storedDocument = selectDocument(getState(), type);
      const document = storedDocument ?? {
        id: type,
        type,
        status: 'draft',
        templateVersion: getTemplateVersion(type),
        answers: {},
      };
      // JSON drops the answers that a step sets to undefined, which would compare as changes.
      const updatedDocument = JSON.parse(JSON.stringify({ ...document, ...getFields(document) }));
      if (isEqual(updatedDocument, storedDocument)) return;
      // Moving through the wizard on a stale device must not replace another device's answers.
      const isLowPriority = isEqual(omitPosition(updatedDocument), omitPosition(document));
      await dispatch(saveRecord('document', updatedDocument, { isLowPriority }));
    });
}

/** Merges `answers` into the saved ones. An omitted `currentStepId` keeps its saved value. */
export function saveAnswers(type, { answers, currentStepId }) {
  return updateDocument(type, (document) => ({
    answers: { ...document.answers, ...answers },
    ...(currentStepId !== undefined && { currentStepId }),
  }));
}

function renderPdf({ type, templateVersion, inputSnapshot }) {
  return async (dispatch, getState, context) => {
    const syncSession = requireSyncSession(context);
    const { printHtml } = context.services.print;
    const bytes = await createDocumentPdf({
      type,
      templateVersion,
      input: inputSnapshot,
      printHtml,
    }).catch((cause) => {
      throw new SaveError('pdf_failed', { cause });
    });
    // A session that ended meanwhile has deleted its files, and this one must not outlive them.
    if (syncSession.isClosed()) throw new SaveError('unauthorized');
    return bytes;
  };
}

/** Makes the PDF and marks the document ready. A document that is already current keeps its PDF. */
export function generateDocument(type) {
  return async (dispatch, getState, { services, syncSession }) => {
    await updateMutex.waitForUnlock();
    dispatch(refreshCurrentDate());
    dispatch(checkEntitlementExpiry());
    const state = getState();
    if (selectIsDocumentLocked(state, type)) throw new SaveError('document_locked');
    if (selectIsDocumentBlocked(state, type)) throw new SaveError('document_blocked');
    if (selectGeneratedDocument(state, type) && selectDocumentStatus(state, type) === 'ready') {
      return;
    }
    if (syncSession.countPdfs() >= MAX_PDF_COUNT) throw new SaveError('file_limit_reached');

    const version = {
      type,
      status: 'ready',
      templateVersion: getTemplateVersion(type),
      inputSnapshot: buildDocumentInput(type, selectPlan(state), selectCurrentDate(state)),
      generatedAt: new Date(services.clock.getTime()).toISOString(),
      pdfFileKey: services.createId(),
    };
    assertRecordSize({ ...selectDocument(state, type), ...version });
    const bytes = await dispatch(renderPdf(version));
    await syncSession.savePdf(version.pdfFileKey, bytes);
    await dispatch(updateDocument(type, () => version));
  };
}

/** Resolves to `{uri, bytes}` of a PDF of `version` that is neither kept nor uploaded. */
export function renderTemporaryPdf(version) {
  return async (dispatch, getState, { services }) => {
    const bytes = await dispatch(renderPdf(version));
    const fileName = `${services.createId()}.pdf`;
    const uri = await services.files.writeTemporaryFile({
      fileName,
      mimeType: PDF_MIME_TYPE,
      bytes,
    });
    return { uri, bytes };
  };
}

/**
 * Resolves to `{uri, bytes, fileKey?}` for `version`, `{type, templateVersion, inputSnapshot,
 * pdfFileKey}`: from this device, else from the server, else rendered again. Pagination differs
 * between platforms, so a PDF that is rendered again has no `fileKey` and replaces nothing.
 */
export function loadDocumentPdf(version) {
  return async (dispatch, getState, { syncSession }) => {
    const fileKey = version.pdfFileKey;
    const canDownload = selectSyncFailure(getState()) !== 'offline';
    const loadStoredPdf = callApi(() => syncSession.loadPdf(fileKey, { canDownload }));
    const pdf = await dispatch(loadStoredPdf).catch((error) => {
      if (error.isSessionEnded) throw error;
      return null;
    });
    return pdf ? { ...pdf, fileKey } : dispatch(renderTemporaryPdf(version));
  };
}

/** Makes `loadDocumentPdf` skip a PDF that the viewer cannot read, even if its deletion fails. */
export function discardCorruptPdf(fileKey) {
  return (dispatch, getState, { syncSession }) =>
    Promise.allSettled([syncSession.discardCorruptPdf(fileKey)]);
}

/** Records that `version` was signed. No later edit of the document changes this record. */
export function saveSignedCopy(version, { id, signedOn, originalLocation }) {
  const { type, templateVersion, inputSnapshot, pdfFileKey } = version;
  return saveRecord('signed_copy', {
    id,
    documentType: type,
    signedOn,
    originalLocation,
    templateVersion,
    inputSnapshot,
    pdfFileKey,
  });
}
