import { renderArticles } from '../../layout/v1/articles';
import { renderTitle } from '../../layout/v1/page';
import { createPoaTemplate } from '../../poa/v1/template';
import { html } from '../../shared/html';
import { renderAcceptance } from './acceptance';
import {
  buildDutiesArticle,
  buildGeneralProvisionsArticle,
  buildInstructionsArticle,
  buildRelianceArticle,
  buildTerminationArticle,
} from './administration';
import { buildAppointmentArticle, buildEffectivenessArticle } from './appointment';
import { buildExecution } from './execution';
import { buildGeneralPowersArticle } from './generalPowers';
import { buildGuideContent, buildOfficialFormContent } from './guides';
import { getFinancialRules } from './rules';
import { buildSpecialPowersArticle } from './specialPowers';

const INCAPACITY_HIPAA_SCOPE = {
  information:
    'The records, findings and opinions that bear on whether I can manage my property and business affairs, including those about my mental health, but not psychotherapy notes.',
  purpose: 'to establish whether my power of attorney has taken effect',
};

function getRules({ region, durable }) {
  const rules = getFinancialRules(region);
  return durable || rules.officialText
    ? rules
    : { ...rules, title: 'Nondurable Power of Attorney' };
}

function renderInstrument(facts) {
  const { title, region, legalName } = facts;
  const execution = buildExecution(facts);
  const articles = [
    buildAppointmentArticle(facts),
    buildEffectivenessArticle(facts),
    buildGeneralPowersArticle(facts),
    buildSpecialPowersArticle(facts),
    buildInstructionsArticle(facts),
    buildDutiesArticle(facts),
    buildRelianceArticle(facts),
    buildTerminationArticle(facts),
    buildGeneralProvisionsArticle(facts),
    execution.article,
  ];
  return [
    renderTitle(
      title,
      `${region === 'LA' ? 'Mandate for' : 'For'} the property and finances of ${legalName}`,
    ),
    html`<p class="notice">
      <b>Read before signing.</b> This document lets the person you name manage, spend and sell your
      property without asking you first. You may revoke it while you have capacity. It gives no
      authority over your health care. If anything in it is unclear, ask an attorney.
    </p>`,
    renderArticles(articles, execution.closing),
    execution.attachment,
    renderAcceptance(facts),
  ];
}

export const financialTemplateV1 = createPoaTemplate({
  getRules,
  renderInstrument,
  getHipaaScope: ({ effectiveCondition }) =>
    effectiveCondition === 'on_incapacity' ? INCAPACITY_HIPAA_SCOPE : null,
  buildGuideContent,
  buildOfficialFormContent,
});
