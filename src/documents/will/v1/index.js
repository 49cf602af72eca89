import { renderArticles } from '../../layout/v1/articles';
import { renderGuidePart } from '../../layout/v1/guide';
import { formatJurisdiction } from '../../layout/v1/jurisdictions';
import { INITIALS_FOOTER, renderPage, renderTitle } from '../../layout/v1/page';
import { html } from '../../shared/html';
import { decodeInput } from './decodeInput';
import { buildGiftsArticle, buildResidueArticle } from './dispositions';
import { renderExecution } from './execution';
import { buildFamilyArticle } from './family';
import { buildExecutorArticle, buildGuardianArticle } from './fiduciaries';
import { buildDebtsArticle, buildFuneralArticle, buildGeneralArticle } from './provisions';
import { renderSelfProof } from './selfProof';
import { buildWillSigningGuide } from './signingGuide';
import { STATE_CLAUSES } from './stateClauses';
import STATE_RULES from './stateRules.json';
import { buildSurvivalArticle } from './survival';
import { getWillTerms } from './terms';

const TITLE = 'Last Will and Testament';
const SIGNATURE_FOOTER = {
  label: 'Signature of Testator ______________________________________________',
  hasPageNumbers: true,
};

/** Returns the argument of every clause builder: the decoded input with its state's law. */
function resolveWill(input) {
  return {
    ...decodeInput(input),
    rules: STATE_RULES[input.region],
    terms: getWillTerms(input.region),
    stateClauses: STATE_CLAUSES[input.region] ?? {},
  };
}

function renderInstrument(will) {
  const declaration = `I, ${will.legalName}, domiciled in the ${formatJurisdiction(will.region)},
    declare that this is my last will and testament. I am at least 18 years old and of sound mind,
    and I act freely. I revoke every earlier ${will.terms.will} and codicil.`;
  const articles = [
    buildFamilyArticle(will),
    buildGiftsArticle(will),
    buildResidueArticle(will),
    buildSurvivalArticle(will),
    will.guardians.length > 0 && buildGuardianArticle(will),
    buildExecutorArticle(will),
    buildDebtsArticle(will),
    will.funeralWishes && buildFuneralArticle(will),
    buildGeneralArticle(will),
  ];
  return renderPage(TITLE, [
    renderTitle(TITLE, `of ${will.legalName}`),
    html`<p>${declaration}</p>`,
    renderArticles(articles, renderExecution(will)),
    renderSelfProof(will),
  ]);
}

function buildSigningGuide(input) {
  return buildWillSigningGuide(resolveWill(input));
}

function renderParts(input) {
  const will = resolveWill(input);
  const footer = will.rules.selfProof === 'notarial_testament' ? SIGNATURE_FOOTER : INITIALS_FOOTER;
  return [
    renderGuidePart(buildWillSigningGuide(will)),
    { name: 'instrument', html: renderInstrument(will), footer },
  ];
}

export const willTemplateV1 = { renderParts, buildSigningGuide };
