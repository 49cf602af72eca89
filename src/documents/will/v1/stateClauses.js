function buildPowersReference(citation) {
  return {
    title: 'Statutory Powers',
    text: `I grant my executor, and incorporate by reference, all of the fiduciary powers in
      ${citation}, as it reads on the date that I sign this will.`,
  };
}

/**
 * Text that only some states need. `familyProtection`, `administration` and `statutoryPowers` are
 * sections; `spouseRights` and `nonprobateAssets` are sentences; `executorOffice` is a title.
 */
export const STATE_CLAUSES = {
  CA: {
    administration: {
      title: 'Independent Administration',
      text: `My executor may administer my estate with full authority under the Independent
        Administration of Estates Act, California Probate Code § 10400 and following.`,
    },
  },
  FL: {
    familyProtection: {
      title: 'Homestead',
      text: `If I am survived by a spouse or a minor child, and article X, section 4 of the Florida
        Constitution and Florida Statutes § 732.4015 do not allow my homestead to pass as this will
        would otherwise provide, my homestead passes as Florida law directs. Nothing in this will
        directs the sale of my protected homestead or charges it with debts, expenses or cash
        gifts. If this will gives my homestead to my spouse, my spouse takes it outright by outliving
        me for any length of time, despite the 30-day survival condition.`,
    },
  },
  GA: {
    spouseRights: 'Any gift to my spouse is in addition to, and not in lieu of, year’s support.',
    statutoryPowers: buildPowersReference('O.C.G.A. § 53-12-261'),
  },
  IL: {
    administration: {
      title: 'Independent Administration',
      text: `I direct independent administration of my estate under Article XXVIII of the Illinois
        Probate Act of 1975.`,
    },
  },
  IN: {
    administration: {
      title: 'Unsupervised Administration',
      text: `I authorize administration of my estate without court supervision under Indiana Code
        § 29-1-7.5-2.`,
    },
  },
  LA: {
    executorOffice: 'independent executor',
    familyProtection: {
      title: 'Forced Heirs',
      text: `Despite every other term of this testament, I leave to each person who is my forced heir
        at my death the legitime that Louisiana law reserves for that heir, free of any condition
        that the law forbids. Whatever else the heir receives from me counts toward it as far as the
        law allows. Any shortfall is taken first from my residuary estate and then from my other
        legacies in proportion. If any is taken from a legacy to a spouse of mine, I grant that
        spouse a usufruct for life over what is taken. I dispense all of my donations and legacies
        from collation.`,
    },
    administration: {
      title: 'Independent Administration',
      text: `My executor may act as an independent executor, and my succession is to be administered
        independently under Louisiana Code of Civil Procedure article 3396 and following.`,
    },
  },
  MO: {
    administration: {
      title: 'Independent Administration',
      text: `I authorize my personal representative to administer my estate independently, without
        court order or supervision, under Missouri Revised Statutes § 473.780.`,
    },
  },
  TN: { statutoryPowers: buildPowersReference('Tennessee Code § 35-50-110') },
  TX: {
    executorOffice: 'independent executor',
    administration: {
      title: 'Independent Administration',
      text: `Under Texas Estates Code § 401.001, I direct that no action be had in the probate court
        in relation to the settlement of my estate other than the probating and recording of this
        will and the return of any required inventory, appraisement and list of claims, or an
        affidavit in lieu of them.`,
    },
  },
  VA: { statutoryPowers: buildPowersReference('Virginia Code § 64.2-105') },
  WA: {
    administration: {
      title: 'Nonintervention Powers',
      text: `I direct that my personal representative be granted nonintervention powers under chapter
        11.68 of the Revised Code of Washington and settle my estate without court intervention.`,
    },
    nonprobateAssets: `No gift in this will, whether of identified property or of my residuary
      estate, disposes of a nonprobate asset under chapter 11.11 of the Revised Code of Washington.`,
  },
};
