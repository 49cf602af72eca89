import { renderGuidePart } from '../../layout/v1/guide';
import { formatStateName } from '../../layout/v1/jurisdictions';
import { INITIALS_FOOTER, renderPage } from '../../layout/v1/page';
import { renderHipaaPart } from './hipaaAuthorization';
import { renderOfficialFormPart } from './officialFormGuide';
import { buildPoaSigningGuide } from './signingGuide';

/**
 * Returns the template of one power. Every callback but `getRules(input)` receives `facts`: the
 * input, the state's rules and `state`, its name for use in a sentence.
 */
export function createPoaTemplate({
  getRules,
  renderInstrument,
  getHipaaScope,
  buildGuideContent,
  buildOfficialFormContent,
}) {
  function getFacts(input) {
    return { ...input, ...getRules(input), state: formatStateName(input.region) };
  }

  function buildSigningGuide(input) {
    const facts = getFacts(input);
    const hasHipaaPart = getHipaaScope(facts) !== null;
    return buildPoaSigningGuide(facts, { ...buildGuideContent(facts), hasHipaaPart });
  }

  function renderParts(input) {
    const facts = getFacts(input);
    const guidePart = renderGuidePart(buildSigningGuide(input));
    if (facts.officialText) {
      return [renderOfficialFormPart(facts, buildOfficialFormContent(facts)), guidePart];
    }
    const hipaaScope = getHipaaScope(facts);
    const html = renderPage(facts.title, renderInstrument(facts));
    return [
      guidePart,
      { name: 'instrument', html, footer: INITIALS_FOOTER },
      ...(hipaaScope ? [renderHipaaPart(facts, hipaaScope)] : []),
    ];
  }

  return { renderParts, buildSigningGuide };
}
