import { isDocumentAvailable } from './pipeline';
import { getFinancialRules } from './poaFinancial/v1/rules';
import { getHealthcareRules } from './poaHealthcare/v1/rules';
import WILL_RULES from './will/v1/stateRules.json';

const GENERIC_TITLES = {
  will: 'Last Will and Testament',
  poa_financial: 'Financial Power of Attorney',
  poa_healthcare: 'Health Care Power of Attorney',
  estate_plan: 'Estate Plan',
};

const POA_RULE_GETTERS = { poa_financial: getFinancialRules, poa_healthcare: getHealthcareRules };

/**
 * Returns what a planner in `region` gets for document `type`. `kind` is document,
 * official_form_guide or unavailable. A field that does not apply is null.
 */
export function getDocumentOffer(type, region) {
  const offer = {
    kind: 'document',
    title: GENERIC_TITLES[type],
    agentTitle: null,
    citation: null,
    officialFormUrl: null,
  };
  if (!isDocumentAvailable(type, region)) return { ...offer, kind: 'unavailable' };
  if (type === 'estate_plan') return offer;
  if (type === 'will') return { ...offer, citation: WILL_RULES[region].executionCitation };

  const { title, agentTitle, citation, officialText } = POA_RULE_GETTERS[type](region);
  if (!officialText) return { ...offer, title, agentTitle, citation };
  return {
    kind: 'official_form_guide',
    title,
    agentTitle,
    citation: officialText.citation,
    officialFormUrl: officialText.url,
  };
}
