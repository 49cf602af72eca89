import { formatStateName } from '../../layout/v1/jurisdictions';
import { formatTitleCase } from './phrases';

// ../succession.js computes what this article states. Change the two together.

function buildLapseSection({ lapseRule, residuaryShares, contingentShares, petCare, terms }) {
  const { gift, beneficiary, beneficiaries } = terms;
  const substitutions =
    lapseRule === 'descendants'
      ? [
          `The share goes to that ${beneficiary}’s descendants who survive me, ${terms.perStirpes}.`,
          `If there are none, or the ${beneficiary} is an organization, it is added to the other
            shares of the same ${gift} that pass to named ${beneficiaries} or their descendants, in
            proportion to those shares.`,
        ]
      : [
          `The share goes to the other named ${beneficiaries} of the same ${gift} who survive me,
            in proportion to their shares, and not to that ${beneficiary}’s descendants as such.`,
        ];
  const hasNamedSubstitute = residuaryShares.length === 1 && contingentShares.length > 0;
  return {
    id: 'lapse',
    title: `If a ${formatTitleCase(beneficiary)} Dies First`,
    text: `If a named ${beneficiary} does not survive me, these rules govern that ${beneficiary}’s
      share of any ${gift}, including my residuary estate, in place of any law on lapsed
      ${terms.gifts}:`,
    items: [
      ...substitutions,
      `A ${gift} that no one takes under these rules fails.`,
      hasNamedSubstitute &&
        ((getReference) => `These rules do not apply to the ${gift} in ${getReference('residue')},
          which passes under ${getReference('contingent')} instead. They do apply to the ${gift} in
          ${getReference('contingent')}.`),
      petCare && ((getReference) => `These rules do not apply to ${getReference('pets')}.`),
    ],
  };
}

function buildCustodianSection({ region, spouses: [spouse], residuaryShares, guardians, terms }) {
  // A spouse who is left out of the residue may be estranged, and is not nominated.
  const nominatesSpouse = residuaryShares.some(({ person }) => person === spouse);
  return {
    title: 'Custodian for a Minor’s Share',
    text: `Property that passes to a person under 21${spouse ? ', other than my spouse,' : ''} goes to
      a custodian for that person under the Uniform Transfers to Minors Act, or the similar law, of
      ${formatStateName(region)} or of the state where the person lives. The custodianship continues
      until age 21 or, if that law does not allow that age, until the age that it sets; a person
      already past that age takes outright. I nominate as custodian the first of these who is able
      and willing:`,
    items: [
      nominatesSpouse && 'my spouse, for a child of my spouse;',
      guardians.length > 0 &&
        ((getReference) => `each person named in ${getReference('guardian')}, in the order named,
          for a child of mine;`),
      `my ${terms.executor}; or`,
      `an adult or a trust company that my ${terms.executor} selects.`,
    ],
  };
}

export function buildSurvivalArticle(will) {
  const { terms } = will;
  return {
    title: `Survival and Young ${formatTitleCase(terms.beneficiaries)}`,
    sections: [
      {
        title: 'Survival by 30 Days',
        text: `Every ${terms.gift} is on the condition that its ${terms.beneficiary} survive me. A
          person survives me only by outliving me by at least 30 days, and an organization only if
          it then exists or has a legal successor, which takes in its place. A ${terms.beneficiary} who ${terms.disclaims} a
          ${terms.gift}, or whom the law bars from taking it, is treated as to that ${terms.gift} as
          not surviving me.`,
      },
      buildLapseSection(will),
      buildCustodianSection(will),
      {
        title: 'Incapacitated Adults',
        text: `Property that passes to an adult who cannot manage it may be delivered to that
          person’s court-appointed representative or authorized agent.`,
      },
    ],
  };
}
