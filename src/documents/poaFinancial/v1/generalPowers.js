import { FINANCIAL_POWERS } from '../../poa/choices';

/** Each `acts` completes the sentence "My agent may …". */
export const GENERAL_POWER_TEXTS = {
  real_property: {
    title: 'Real property',
    acts: 'buy, sell, convey, exchange, lease, partition, mortgage and otherwise encumber real property and any interest in it, including my home; manage, insure, repair and improve it; collect rent and remove tenants; pay or contest taxes and assessments; and sign, acknowledge and deliver deeds, notes, mortgages, deeds of trust, easements, releases and closing papers',
  },
  personal_property: {
    title: 'Tangible personal property',
    acts: 'buy, sell, exchange, lease, pledge, insure, repair, move and store my vehicles, boats, furniture and other belongings, and sign titles, registrations and bills of sale',
  },
  securities: {
    title: 'Stocks and bonds',
    acts: 'buy, sell, exchange and pledge stocks, bonds, mutual funds, government obligations and other securities; open, manage and close brokerage accounts; sign stock powers; receive dividends, interest and proceeds; and vote in person or by proxy',
  },
  commodities: {
    title: 'Commodities and options',
    acts: 'buy, sell, settle and exercise commodity futures contracts and put and call options that trade on a regulated exchange, and open, manage and close accounts for them',
  },
  banking: {
    title: 'Banks and other financial institutions',
    acts: 'open, use and close accounts in my name at any bank, credit union or other financial institution; deposit, withdraw and transfer money by any method; draw, endorse and negotiate checks, promissory notes and other instruments; receive statements; use, pay and cancel my debit and credit cards; borrow money for my benefit and give security for it; and rent, enter, empty and surrender a safe deposit box',
  },
  business: {
    title: 'Operation of a business',
    acts: 'operate, finance, reorganize, sell or wind up any business in which I have an interest; exercise my rights as an owner, partner, member or shareholder, subject to its governing documents; make and end its contracts; and hire, pay and dismiss its employees and advisers',
  },
  insurance: {
    title: 'Insurance and annuities',
    acts: 'buy, continue, change, borrow against, surrender or cancel insurance policies and annuities; pay premiums; choose how benefits are paid to me; and make, settle and collect claims',
  },
  estates_trusts: {
    title: 'Estates, trusts and other beneficial interests',
    acts: 'claim, accept, receive and give receipts for anything due to me from an estate, trust, escrow or other fund; demand and approve accountings; take part in any proceeding about the fund or its fiduciary; and transfer my property to the trustee of a revocable trust that I created',
  },
  litigation: {
    title: 'Claims and litigation',
    acts: 'bring, defend, appeal, mediate, arbitrate, compromise and settle claims by or against me; hire attorneys; accept service of process; acknowledge debts; pay or collect judgments and settlements; and act for me in bankruptcy or insolvency proceedings',
  },
  family_maintenance: {
    title: 'Personal and family maintenance',
    acts: 'spend what is needed to maintain the customary standard of living of me, my spouse, my children and anyone else whom I must support or have customarily supported, including housing, food, transportation, education, insurance and health care; and act as my personal representative under HIPAA in matters of payment for my health care',
  },
  government_benefits: {
    title: 'Government benefits',
    acts: 'apply for, maintain, receive and appeal decisions about Social Security, Medicare, Medicaid, veterans’, military, civil service and other public benefits, and apply to be appointed my representative payee or fiduciary',
  },
  retirement_plans: {
    title: 'Retirement plans',
    acts: 'open, contribute to and direct the investments of any individual retirement account, pension, deferred compensation or other retirement plan of mine; choose the form and timing of payments; take loans and withdrawals, including required minimum distributions; and make rollovers and transfers that keep the same beneficiaries',
  },
  taxes: {
    title: 'Taxes',
    acts: 'prepare, sign and file my federal, state, local and foreign income, gift, payroll, property and other tax returns for any past or future year; pay taxes, claim refunds and make elections; receive confidential tax information; contest and settle assessments; and sign Internal Revenue Service Form 2848 or any other authorization that a taxing authority requires',
  },
  digital_assets: {
    title: 'Digital assets',
    acts: 'access, manage, copy, transfer and close my devices, online accounts, files, domain names, virtual currency and other digital assets, and obtain or reset their passwords and keys. I expressly grant authority over the content of electronic communications sent or received by me. This is my lawful consent to disclosure under 18 U.S.C. § 2702 and under any state law on fiduciary access to digital assets',
  },
};

// Banks and title insurers look for these statutory references and limits.
const STATE_ADDITIONS = {
  FL: {
    real_property:
      'This includes authority to convey or mortgage my homestead, but if I am married, only with the joinder of my spouse or my spouse’s guardian.',
    securities:
      'My agent has authority to conduct investment transactions as provided in section 709.2208(2), Florida Statutes.',
    banking:
      'My agent has authority to conduct banking transactions as provided in section 709.2208(1), Florida Statutes.',
  },
  KS: {
    real_property:
      'While I am married, a sale or mortgage of my homestead is subject to the consent requirements of K.S.A. 58-654(f).',
  },
  LA: {
    real_property:
      'This is express authority to acquire, alienate, encumber and lease immovable property.',
    personal_property:
      'This is express authority to acquire, alienate, encumber and lease movable property.',
    banking: 'This is express authority to contract a loan.',
    estates_trusts: 'This is express authority to accept a succession.',
  },
  NJ: {
    banking:
      'My attorney in fact has authority to conduct banking transactions as set forth in section 2 of P.L.1991, c.95 (C.46:2B-11).',
  },
};

export function listWithheldPowers({ powers }) {
  return FINANCIAL_POWERS.filter((power) => !powers.includes(power));
}

function buildPowerSection({ region, agentTitle }, power) {
  const { title, acts } = GENERAL_POWER_TEXTS[power];
  const sentences = [`My ${agentTitle} may ${acts}.`, STATE_ADDITIONS[region]?.[power]];
  return { title, text: sentences.filter(Boolean).join(' ') };
}

export function buildGeneralPowersArticle(facts) {
  const { agentTitle, powers } = facts;
  const withheldSubjects = listWithheldPowers(facts).map((power) =>
    GENERAL_POWER_TEXTS[power].title.toLowerCase(),
  );
  return {
    title: 'General Powers',
    sections: [
      {
        title: 'Grant',
        text: (getReference) =>
          `I grant my ${agentTitle} each power stated in this Article. The powers apply to all property that I now own or later acquire, wherever it is, including my interest in joint, marital or community property. They are subject to the limits in ${getReference('specialPowers')} and ${getReference('duties')}.`,
      },
      ...powers.map((power) => buildPowerSection(facts, power)),
      {
        title: 'Incidental powers',
        text: `To carry out a power that I have granted, my ${agentTitle} may sign, acknowledge, deliver and record documents; make and enforce contracts; demand and receive money and information; pay my debts and expenses; receive and redirect my mail; and hire and pay attorneys, accountants and other advisers.`,
      },
      withheldSubjects.length > 0 && {
        title: 'Subjects not granted',
        text: `I grant no general authority over these subjects: ${withheldSubjects.join('; ')}.`,
      },
    ],
  };
}
