import { formatStateName } from '../../layout/v1/jurisdictions';

export function buildDebtsArticle({ terms }) {
  return {
    title: 'Debts, Expenses and Taxes',
    sections: [
      {
        title: 'Debts and Expenses',
        text: `My ${terms.executor} shall pay my legally enforceable debts, my funeral expenses and
          the expenses of administration as the law requires. This direction does not revive a
          barred debt, require early payment of a secured debt, or waive any homestead or other
          exemption.`,
      },
      {
        title: 'Taxes',
        text: `Estate and inheritance taxes on property that passes under this ${terms.will} are paid
          as an expense of administration. Those on any other property are borne by the people who
          receive it, as the law provides.`,
      },
      {
        title: 'Order of Payment',
        text: `Debts, expenses and taxes are charged first to my residuary estate, then to any cash
          ${terms.gifts}, and last to any ${terms.gifts} of identified property, in proportion within
          each class. Cash ${terms.gifts} that my estate cannot pay in full without using that
          identified property are reduced in proportion.`,
      },
    ],
  };
}

export function buildFuneralArticle({ funeralWishes, terms }) {
  return {
    title: 'Funeral Wishes',
    sections: [
      {
        title: 'My Wishes',
        text: `I ask my family and my ${terms.executor} to honor the following wishes. They are
          requests, and they do not make, change or revoke any ${terms.gift} or appointment.`,
        quotation: funeralWishes,
      },
    ],
  };
}

export function buildGeneralArticle({ region, terms, stateClauses }) {
  return {
    title: 'General Provisions',
    sections: [
      {
        title: 'Property That Passes Another Way',
        text: `This ${terms.will} does not govern property that passes at my death by beneficiary
          designation, by payable-on-death or transfer-on-death terms, by right of survivorship or
          under a trust, and it changes none of those arrangements. It does govern any such property
          that becomes part of my estate. I do not exercise any power of appointment.
          ${stateClauses.nonprobateAssets ?? ''}`,
      },
      {
        title: 'Definitions',
        text: `A person’s “descendants” are that person’s children, grandchildren and later
          generations, including those legally adopted, and those in gestation at my death who then
          live 30 days after birth. To divide property “${terms.perStirpes}” is to make one equal
          share for each child who survives me and one for each other child who has descendants who
          survive me, and to divide each of the latter shares in the same way. Headings are only for
          convenience, and any blank space at the foot of a page is intentional.`,
      },
      {
        title: 'Governing Law',
        text: `The law of ${formatStateName(region)} governs the meaning and effect of this
          ${terms.will}. Unless I say otherwise, a reference to a statute includes its amendments
          and successors.`,
      },
      {
        title: 'Severability',
        text: `If a court finds any part of this ${terms.will} invalid or unenforceable, I direct
          that every other part be given full effect.`,
      },
    ],
  };
}
