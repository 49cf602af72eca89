import { describePerson } from '../../layout/v1/people';
import { formatTitleCase, punctuateItems } from './phrases';

function buildAlternateSection(alternate, office) {
  return (
    alternate && {
      title: 'Alternate',
      text: `If that person dies, does not qualify, declines or stops serving, I nominate
        ${describePerson(alternate)} as ${office}, with the same powers.`,
    }
  );
}

export function buildGuardianArticle({ guardians, ageOfMajority, terms }) {
  const { guardian } = terms;
  return {
    id: 'guardian',
    title: `${formatTitleCase(guardian)} for My Children`,
    sections: [
      {
        title: 'Nomination',
        text: `If a child of mine, including a later-born child, is under ${ageOfMajority} and has no
          living parent who is able and legally entitled to care for the child, I nominate and
          appoint ${describePerson(guardians[0])} as ${guardian} of the child’s person and, by
          whatever title the law uses, of any of the child’s estate that no custodian holds.`,
      },
      buildAlternateSection(guardians[1], guardian),
      {
        title: 'Bond',
        text: `To the extent that the law allows, no ${guardian} or custodian whom I nominate need
          give bond or other security.`,
      },
    ],
  };
}

function buildPowersSection({ terms }) {
  return {
    title: 'Powers',
    text: `In addition to every power that the law grants, and subject to the ${terms.gifts} in this
      ${terms.will}, my ${terms.executor} may do the following, as a fiduciary and without court
      order:`,
    items: punctuateItems([
      'take possession of, keep, insure, repair and manage the property of my estate',
      `sell, lease, exchange or mortgage any ${terms.realProperty} or ${terms.personalProperty},
        publicly or privately, whether or not a sale is needed to pay debts`,
      'invest prudently, open and close accounts, vote securities and borrow money',
      'continue, sell or wind up any business in which I have an interest',
      'bring, defend, settle or release claims',
      'file tax returns and make tax elections',
      'hire and pay attorneys, accountants, appraisers and other advisers',
      `satisfy a sum or a fractional share in cash or by allocating assets at their value on the
        date of distribution`,
      'act, or choose someone to act, in any other place where I leave property',
      'sign every instrument needed to use these powers',
    ]),
  };
}

function buildDigitalAssetsSection({ terms }) {
  return {
    title: 'Digital Assets',
    text: `My ${terms.executor} may access, manage, copy, transfer and close my devices, online
      accounts and other digital assets, including virtual currency. I consent to the disclosure to
      my ${terms.executor} of those assets and of the content of my electronic communications, under
      the Revised Uniform Fiduciary Access to Digital Assets Act where it is in force, 18 U.S.C.
      § 2702, and any similar law.`,
  };
}

export function buildExecutorArticle(will) {
  const { executors, terms, stateClauses } = will;
  const { executor } = terms;
  const office = stateClauses.executorOffice ?? executor;
  return {
    title: `My ${formatTitleCase(office)}`,
    sections: [
      {
        title: 'Nomination',
        text: `I nominate and appoint ${describePerson(executors[0])} as ${office} of this
          ${terms.will} and of my estate. “My ${executor}” means whoever is serving in that office.`,
      },
      buildAlternateSection(executors[1], office),
      {
        title: 'Bond and Reports',
        text: `I direct that no bond, surety or other security be required of my ${executor} in any
          jurisdiction. To the extent that the law allows, I also excuse my ${executor} from filing
          any inventory, appraisal, return or accounting with a court.`,
      },
      stateClauses.administration ?? {
        title: 'Administration',
        text: 'I ask that my estate be administered with as little court supervision as the law allows.',
      },
      buildPowersSection(will),
      stateClauses.statutoryPowers,
      buildDigitalAssetsSection(will),
      {
        title: 'Compensation',
        text: `My ${executor} is entitled to repayment of reasonable expenses and to the compensation
          that the law allows.`,
      },
    ],
  };
}
