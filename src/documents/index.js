export { formatStateName } from './layout/v1/jurisdictions';
export { getDocumentOffer } from './offers';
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
  EFFECTIVE_CONDITIONS,
  FINANCIAL_POWERS,
  HEALTHCARE_POWERS,
  ORGAN_DONATION_CHOICES,
  SPECIAL_POWERS,
  TREATMENT_CHOICES,
} from './poa/choices';
export { getAllowedChoices } from './poa/restrictions';
export { hasTemplate } from './registry';
export { buildSampleInput } from './sample';
export {
  canServeAsFiduciary,
  getAgeOfMajority,
  getSpouse,
  isMarried,
  listLivingChildren,
  listMinorChildren,
  sortByRelationship,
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
