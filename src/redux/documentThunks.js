import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';

import { ApiError } from '../api/ApiError';
import { MAX_PDF_BYTES } from '../constants/limits';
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
import { callApi } from './sessionThunks';
import { selectSyncFailure } from './syncSlice';

export const PDF_MIME_TYPE = 'application/pdf';

// The store changes only after storage does, so concurrent updates would read the same record.
const updateMutex = new Mutex();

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
      const updatedDocument = { ...document, ...getFields(document) };
      if (isEqual(updatedDocument, storedDocument)) return;
      await dispatch(saveRecord('document', updatedDocument));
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
    const { services, syncSession } = context;
    const { printHtml } = services.print;
    const bytes = await createDocumentPdf({
      type,
      templateVersion,
      input: inputSnapshot,
      printHtml,
    }).catch((cause) => {
      throw new SaveError('pdf_failed', { cause });
    });
    // A session that ended meanwhile has deleted its files, and this one must not outlive them.
    if (context.syncSession !== syncSession) throw new SaveError('unauthorized');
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
    if (bytes.length > MAX_PDF_BYTES) throw new SaveError('payload_too_large');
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
 * Resolves to `{uri, bytes}` for `version`, `{type, templateVersion, inputSnapshot, pdfFileKey}`:
 * from this device, else from the server, else rendered again. Pagination differs between
 * platforms, so a PDF that is rendered again never replaces the original.
 */
export function loadDocumentPdf(version) {
  return async (dispatch, getState, { syncSession }) => {
    const key = version.pdfFileKey;
    if (selectSyncFailure(getState()) === 'offline' && !(await syncSession.hasPdf(key))) {
      return dispatch(renderTemporaryPdf(version));
    }
    try {
      const uri = await dispatch(callApi(() => syncSession.loadPdfUri(key)));
      return { uri, bytes: await syncSession.readPdf(key) };
    } catch (error) {
      if (!(error instanceof ApiError) || error.isSessionEnded) throw error;
      return dispatch(renderTemporaryPdf(version));
    }
  };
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
