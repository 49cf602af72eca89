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
export { calculateDistribution } from './will/distribution';
export {
  canBequeathAsset,
  DEFAULT_LAPSE_RULE,
  getHomesteadRestriction,
  listChildrenWithoutGift,
  listUnaddressedChildren,
} from './will/gifts';
export { getWillTerms } from './will/v1/terms';
