export {
  buildDocumentInput,
  buildSigningGuide,
  createDocumentPdf,
  getDocumentStatus,
  getTemplateVersion,
  isDocumentAvailable,
  listDocumentChanges,
  renderDocumentHtml,
  validatePlan,
} from './pipeline';
export {
  canServeAsFiduciary,
  getAgeOfMajority,
  getSpouse,
  isMarried,
  listLivingChildren,
  listMinorChildren,
} from './shared/people';
