import { renderArticles } from '../../layout/v1/articles';
import { renderTitle } from '../../layout/v1/page';
import { createPoaTemplate } from '../../poa/v1/template';
import { html } from '../../shared/html';
import { renderAcceptance } from './acceptance';
import { buildGeneralProvisionsArticle, buildInstructionsArticle } from './administration';
import { buildAppointmentArticle, buildEffectivenessArticle } from './appointment';
import { buildDonationArticle, buildLifeSupportArticle } from './endOfLife';
import { buildSignatureArticle, renderClosing, renderNotarization } from './execution';
import { buildGuideContent, buildOfficialFormContent } from './guides';
import { buildPowersArticle } from './powers';
import { getHealthcareRules } from './rules';
import { renderStateStatements } from './stateStatements';

const FULL_HIPAA_SCOPE = {
  information:
    'All of my past, present and future medical and billing records and other health information, including information about mental health, substance use, HIV and other communicable diseases, and genetic tests, but not psychotherapy notes.',
  purpose: 'so that the people I have named can follow my care and be ready to act for me',
};

function renderInstrument(facts) {
  const { title, subtitle, legalName } = facts;
  const articles = [
    buildAppointmentArticle(facts),
    buildEffectivenessArticle(facts),
    buildPowersArticle(facts),
    buildLifeSupportArticle(facts),
    buildDonationArticle(facts),
    buildInstructionsArticle(facts),
    buildGeneralProvisionsArticle(facts),
    buildSignatureArticle(facts),
  ];
  return [
    renderTitle(title, subtitle ? `${subtitle} of ${legalName}` : `of ${legalName}`),
    html`<p class="notice">
      <b>Read before signing.</b> This document lets the person you name make health care decisions
      for you, which can include decisions about life support. You keep the right to decide for
      yourself while you are able, and you may revoke it. If anything in it is unclear, ask your
      doctor or an attorney.
    </p>`,
    renderArticles(articles, renderClosing(facts)),
    renderStateStatements(facts),
    renderNotarization(facts),
    renderAcceptance(facts),
  ];
}

export const healthcareTemplateV1 = createPoaTemplate({
  getRules: ({ region }) => getHealthcareRules(region),
  renderInstrument,
  getHipaaScope: ({ powers }) => (powers.includes('medical_records') ? FULL_HIPAA_SCOPE : null),
  buildGuideContent,
  buildOfficialFormContent,
});
