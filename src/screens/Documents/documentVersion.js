import { buildSigningGuide, getDocumentOffer, hasTemplate } from '../../documents';
import { selectGeneratedDocument } from '../../redux/documentSelectors';
import { selectRecord } from '../../redux/recordSelectors';

/**
 * Returns what identifies one PDF of `type`: the signed copy `signedCopyId`, or else the generated
 * document. Returns undefined when that record does not exist.
 */
export function selectDocumentVersion(state, type, signedCopyId) {
  const signedCopy = signedCopyId && selectRecord(state, 'signed_copy', signedCopyId);
  const record = signedCopyId ? signedCopy : selectGeneratedDocument(state, type);
  if (!record) return undefined;
  const { templateVersion, inputSnapshot, pdfFileKey, generatedAt } = record;
  return { type, templateVersion, inputSnapshot, pdfFileKey, generatedAt, signedCopy };
}

/** Returns null for a version that a newer release generated on another device. */
export function findSigningGuide({ type, templateVersion, inputSnapshot }) {
  if (!hasTemplate(type, templateVersion)) return null;
  return buildSigningGuide(type, templateVersion, inputSnapshot);
}

/** Returns the address of the state's own form if the version is a guide to it, else null. */
export function getOfficialFormUrl({ type, inputSnapshot }) {
  return getDocumentOffer(type, inputSnapshot.region).officialFormUrl;
}
