import { isAllocationComplete } from '../../../lib/allocations';
import { formatMoney } from '../../../lib/money';
import { formatStateName } from '../../layout/v1/jurisdictions';
import { describePerson } from '../../layout/v1/people';
import { formatUnassignedPercent } from '../../shared/shares';
import {
  describeShare,
  describeWholeGift,
  endSentence,
  formatTitleCase,
  punctuateItems,
} from './phrases';

// ../succession.js computes what these articles state. Change the two together.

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
  return {
    title,
    text: `I give my interest in ${asset} as follows:`,
    items: punctuateItems([
      ...shares.map(describeShare),
      `the remaining ${formatUnassignedPercent(shares)} as part of my residuary estate`,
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
  return {
    title,
    text: `I give these sums, each as a separate ${terms.gift}:`,
    items: punctuateItems(phrases),
    isUnbreakable: true,
  };
}

function buildPetSection({ petCare: { person, amount }, terms }) {
  const moneyTerms =
    amount &&
    `If the caretaker accepts the animals, I also give the caretaker ${formatMoney(amount)}, and I ask,
      but do not require, that it be used for their care. Otherwise, or if I then own no animal, that
      sum remains in my residuary estate.`;
  return {
    id: 'pets',
    title: 'Pets',
    text: `I give the pets that I own at my death to ${describePerson(person)}, as their caretaker.
      ${moneyTerms ?? ''} If the caretaker does not survive me or does not accept the animals,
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
      ? `If ${describePerson(residuaryShares[0].person)} does not survive me by 30 days, or takes nothing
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
          ${terms.will} and everyone who does not survive me by 30 days had died before me.`,
      },
    ],
  };
}
