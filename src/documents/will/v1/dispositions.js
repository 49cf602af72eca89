import {
  formatPercent,
  FULL_SHARE,
  isAllocationComplete,
  sumShares,
} from '../../../lib/allocations';
import { formatHundredths } from '../../../lib/hundredths';
import { formatMoney } from '../../../lib/money';
import { formatStateName } from '../../layout/v1/jurisdictions';
import {
  describePerson,
  describeShare,
  describeWholeGift,
  endSentence,
  formatTitleCase,
  punctuateItems,
} from './phrases';

// will/distribution.js computes what these articles state. Change the two together.

function describeAsset({ name, type, institution }, terms) {
  const nounsByType = {
    real_estate: terms.realProperty,
    bank_account: 'bank account',
    investment: 'investment',
    retirement_account: 'retirement account',
    life_insurance: 'life insurance',
    vehicle: 'vehicle',
    personal_item: terms.personalProperty,
    digital: 'digital asset',
    other: 'property',
  };
  const description = `the ${nounsByType[type]} that I identify as “${name}”`;
  return institution ? `${description} (with ${institution})` : description;
}

function buildBequestSection(bequest, terms) {
  const { name: title, shares } = bequest;
  const asset = describeAsset(bequest, terms);
  if (isAllocationComplete(shares)) {
    return { title, ...describeWholeGift(`I give all of my interest in ${asset}`, shares) };
  }
  const remainder = formatPercent(formatHundredths(FULL_SHARE - sumShares(shares)));
  return {
    title,
    text: `I give my interest in ${asset} as follows:`,
    items: punctuateItems([
      ...shares.map(describeShare),
      `the remaining ${remainder} as part of my residuary estate`,
    ]),
    isUnbreakable: true,
  };
}

function buildCashSection({ cashGifts, terms }) {
  const title = `Cash ${formatTitleCase(terms.gifts)}`;
  const phrases = cashGifts.map(
    ({ person, amount }) => `${formatMoney(amount)} to ${describePerson(person)}`,
  );
  if (phrases.length === 1) return { title, text: endSentence(`I give ${phrases[0]}`) };
  return { title, text: 'I give these sums:', items: punctuateItems(phrases), isUnbreakable: true };
}

function buildPetSection({ petCare: { person, amount }, terms }) {
  const moneyTerms =
    amount &&
    `If ${person.fullName} accepts the animals, I also give ${person.fullName}
      ${formatMoney(amount)}, which I ask, but do not require, to be used for their care. Otherwise,
      or if I then own no animal, that sum remains in my residuary estate.`;
  return {
    id: 'pets',
    title: 'Pets',
    text: `${endSentence(`I give the pets that I own at my death to ${describePerson(person)}`)}
      ${moneyTerms ?? ''} If ${person.fullName} does not survive me or does not accept the animals,
      my ${terms.executor} may place them in a suitable home at the expense of my estate.`,
  };
}

function buildBequestTermsSections({ terms }) {
  return [
    {
      title: 'Property I No Longer Own',
      text: `A ${terms.gift} of identified property covers only the interest that I own at my death.
        To the extent that I have sold or otherwise parted with the property, the ${terms.gift}
        fails, and nothing is given in its place unless the law requires it.`,
    },
    {
      title: 'Mortgages and Liens',
      text: `Property passes subject to any mortgage, lien or other security interest on it. The
        ${terms.beneficiary} has no right to have that debt paid from the rest of my estate.`,
    },
  ];
}

export function buildGiftsArticle(will) {
  const { bequests, terms } = will;
  const sections = [
    ...bequests.map((bequest) => buildBequestSection(bequest, terms)),
    will.cashGifts.length > 0 && buildCashSection(will),
    will.petCare && buildPetSection(will),
    ...(bequests.length > 0 ? buildBequestTermsSections(will) : []),
  ];
  return sections.some(Boolean) && { title: formatTitleCase(terms.specificGifts), sections };
}

function buildContingentSection({ residuaryShares, contingentShares }) {
  const describeCondition = (getReference) =>
    residuaryShares.length === 1
      ? `If ${residuaryShares[0].person.fullName} does not survive me by 30 days, or takes nothing
        under ${getReference('residue')} for any other reason,`
      : `If no one takes under ${getReference('residue')} after ${getReference('lapse')} is applied,`;
  const gift = describeWholeGift('I instead give my entire residuary estate', contingentShares);
  return {
    ...gift,
    id: 'contingent',
    title: 'Contingent Residue',
    text: (getReference) => `${describeCondition(getReference)} ${gift.text}`,
  };
}

export function buildResidueArticle(will) {
  const { terms } = will;
  return {
    title: 'The Rest of My Estate',
    sections: [
      {
        title: 'Residuary Estate',
        text: `My “residuary estate” is all property of every kind that I can dispose of by
          ${terms.will}, wherever located and whenever acquired, that remains after debts, expenses,
          taxes and any other ${terms.gifts} in this ${terms.will}. It includes every ${terms.gift}
          that fails and every share of an asset that I have not assigned.`,
      },
      {
        id: 'residue',
        title: `${formatTitleCase(terms.gift)} of the Residue`,
        ...describeWholeGift('I give my entire residuary estate', will.residuaryShares),
      },
      will.contingentShares.length > 0 && buildContingentSection(will),
      {
        title: 'Heirs at Law',
        text: (getReference) => `If, after ${getReference('lapse')} is applied, no one takes my
          residuary estate under the preceding sections, I give it to my heirs at law, in the shares
          that they would take under the law of ${formatStateName(will.region)} if I had no
          ${terms.will}.`,
      },
    ],
  };
}

function buildLapseSection({ lapseRule, residuaryShares, contingentShares, petCare, terms }) {
  const { gift, beneficiary, beneficiaries } = terms;
  const substitutions =
    lapseRule === 'descendants'
      ? [
          `The share goes to that ${beneficiary}’s descendants who survive me, ${terms.perStirpes}.`,
          `If there are none, or the ${beneficiary} is an organization, it is added to the other
            shares of the same ${gift} that take effect, in proportion to those shares.`,
        ]
      : [
          `The share goes to the other ${beneficiaries} of the same ${gift} who survive me, in
            proportion to their shares, and not to that ${beneficiary}’s descendants as such.`,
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

export function buildSurvivalArticle(will) {
  const { terms } = will;
  return {
    title: `Survival and Young ${formatTitleCase(terms.beneficiaries)}`,
    sections: [
      {
        title: 'Survival by 30 Days',
        text: `Every ${terms.gift} is on the condition that its ${terms.beneficiary} survive me. A
          person survives me only by outliving me by at least 30 days, and an organization only if
          it or its legal successor then exists. A ${terms.beneficiary} who ${terms.disclaims} a
          ${terms.gift}, or whom the law bars from taking it, is treated as to that ${terms.gift} as
          not surviving me.`,
      },
      buildLapseSection(will),
      {
        title: 'Custodian for a Minor’s Share',
        text: `Property that passes to a person under 21 goes to a custodian for that person under
          the Uniform Transfers to Minors Act, or the similar law, of ${formatStateName(will.region)}
          or of the state where the person lives. The custodianship continues until age 21 or, if
          that law does not allow that age, until the age that it sets; a person already past that
          age takes outright. I nominate as custodian the first of these who is able and willing:`,
        items: [
          will.isMarried && 'for a child of my spouse, my spouse;',
          will.guardians.length > 0 &&
            ((getReference) => `for a child of mine, each person named in
              ${getReference('guardian')}, in the order named;`),
          `my ${terms.executor}; or`,
          `an adult or a trust company that my ${terms.executor} selects.`,
        ],
      },
      {
        title: 'Incapacitated Adults',
        text: `Property that passes to an adult who cannot manage it may be delivered to that
          person’s court-appointed representative or authorized agent.`,
      },
    ],
  };
}
