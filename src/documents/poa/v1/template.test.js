import fc from 'fast-check';

import { CURRENT_DATE, renderDocumentText } from '../../../../test/documentText';
import { updatePerson, updateProfile } from '../../../../test/planEdits';
import { buildPoaPlan, OFFICIAL_FORM_REGIONS, renderPoaText } from '../../../../test/poaText';
import { STATE_NAMES } from '../../../constants/regions';
import { getDocumentOffer } from '../../offers';
import { validatePlan } from '../../pipeline';
import { CHOICES_BY_TYPE } from '../choices';

// A value that leaked from JavaScript, or the punctuation left around an empty one.
const DEFECT_PATTERN =
  /undefined|\bnull\b|\bfalse\b(?! swearing)|NaN|\[object|=>| [,.;]|\(\)|:\.|\.\.\s/;

function buildAnswersArbitrary(type) {
  const choiceEntries = Object.entries(CHOICES_BY_TYPE[type]).map(([field, values]) => [
    field,
    /powers$/i.test(field) ? fc.subarray(values) : fc.constantFrom(...values),
  ]);
  return fc.record({
    ...Object.fromEntries(choiceEntries),
    alternateAgentId: fc.constantFrom(null, 'david', 'carmen'),
    effectiveDate: fc.constantFrom(null, '2027-03-01'),
    instructions: fc.constantFrom(null, ' ', 'Call my sister first.'),
  });
}

describe.each(['poa_financial', 'poa_healthcare'])('%s', (type) => {
  it.each(Object.keys(STATE_NAMES))(
    'renders any unblocked answers without a gap in %s',
    (region) => {
      const property = fc.property(buildAnswersArbitrary(type), (answers) => {
        const plan = buildPoaPlan(type, region, answers);
        fc.pre(!validatePlan(type, plan, CURRENT_DATE).some((finding) => finding.isBlocking));

        // Rendering throws on a cross-reference to a section that is not printed.
        expect(Object.values(renderDocumentText(type, plan)).join('\n')).not.toMatch(
          DEFECT_PATTERN,
        );
      });

      fc.assert(property, { numRuns: 5 });
    },
  );

  describe.each(['CO', 'NH'])('in %s', (region) => {
    const renderAllText = (plan) => Object.values(renderDocumentText(type, plan)).join('\n');

    it('prints a name with diacritics and an apostrophe unchanged', () => {
      const plan = updateProfile(buildPoaPlan(type, region), {
        legalName: "Ștefan O'Brien-Nguyễn",
      });

      expect(renderAllText(plan)).toContain("Ștefan O'Brien-Nguyễn");
    });

    it('prints markup in a name as text', () => {
      const plan = updatePerson(buildPoaPlan(type, region), 'david', { fullName: 'A & B <Trust>' });

      expect(renderAllText(plan)).toContain('A & B <Trust> (my spouse)');
    });

    it('prints markup in the instructions as text', () => {
      const plan = buildPoaPlan(type, region, { instructions: '<script>alert(1)</script>' });

      expect(renderAllText(plan)).toContain('<script>alert(1)</script>');
    });
  });

  describe.each(OFFICIAL_FORM_REGIONS[type])('official form guide in %s', (region) => {
    const parts = renderPoaText(type, region);

    it('has no instrument', () => {
      expect(Object.keys(parts)).toEqual(['official_form_guide', 'guide']);
    });

    it('has nothing to sign', () => {
      expect(parts.official_form_guide).not.toContain('Signature of');
    });

    it('names the form, its statute and its address', () => {
      const { title, citation, officialFormUrl } = getDocumentOffer(type, region);

      expect(parts.official_form_guide).toContain(
        `Form\n${title}\nStatute\n${citation}\nOfficial text\n${officialFormUrl}`,
      );
    });

    it('lists both agents', () => {
      expect(parts.official_form_guide).toContain(
        'David Moreno (my spouse)\nSuccessor or alternate\nAna Ruiz (my sibling)',
      );
    });
  });

  it('keeps the released wording of the official form guide', () => {
    expect(renderPoaText(type, 'NH')).toMatchSnapshot();
  });
});
