import { SPECIAL_POWERS } from '../../poa/choices';
import { renderInitialedText } from '../../poa/v1/clauses';

/**
 * `summary` and each of `grants` complete the sentence "My agent may …". Each grant has its own
 * initials: Fla. Stat. § 709.2202(1) counts creating and changing a trust as two powers.
 */
export const SPECIAL_POWER_TEXTS = {
  trusts: {
    summary: 'create, amend, revoke or terminate a trust',
    grants: [
      'create an inter vivos (living) trust for my benefit, and transfer my property to it',
      'amend, modify, revoke or terminate a trust created by me or for me, but only if its terms expressly allow an agent to do so',
    ],
  },
  gifts: {
    summary: 'make a gift of my property',
    grants: [
      'make gifts of my property, outright or to a trust, custodial account or education account, and consent to split gifts with my spouse. Gifts to one recipient in a calendar year may not exceed the federal gift tax annual exclusion under 26 U.S.C. § 2503(b), or twice that amount if my spouse agrees to split the gift. No gift may put my own support at risk',
    ],
  },
  survivorship: {
    summary: 'create or change rights of survivorship',
    grants: ['create or change rights of survivorship in my accounts and other property'],
  },
  beneficiary_designations: {
    summary: 'create or change a beneficiary designation',
    grants: [
      'create or change a beneficiary designation on an insurance policy, annuity, retirement plan, or payable-on-death or transfer-on-death account',
    ],
  },
  delegation: {
    summary: 'delegate authority to another person',
    grants: [
      'delegate authority granted by this document to a person chosen with care, in a signed writing that may be revoked at any time',
    ],
  },
  annuity_waiver: {
    summary: 'waive my right to a joint and survivor annuity',
    grants: [
      'waive my right to be a beneficiary of a joint and survivor annuity, including a survivor benefit under a retirement plan',
    ],
  },
  disclaimers: {
    summary: 'disclaim property or a power of appointment',
    grants: ['disclaim or renounce property, including an inheritance, and powers of appointment'],
  },
};

function buildGrantSection({ agentTitle, specialPowers }) {
  return {
    title: 'Special powers granted',
    text: `These powers can reduce my property or change who receives it when I die. I expressly grant each one that I have initialed, and no other.`,
    content: specialPowers
      .flatMap((power) => SPECIAL_POWER_TEXTS[power].grants)
      .map((grant) => renderInitialedText(`My ${agentTitle} may ${grant}.`)),
  };
}

function buildUseSection({ agentTitle }) {
  return {
    title: 'Use of special powers',
    text: `My ${agentTitle} may use a special power only in keeping with my known objectives and estate plan or, if they are unknown, my best interest. My ${agentTitle} may use one in favor of my ${agentTitle}, or of a person whom my ${agentTitle} must support, only if my ${agentTitle} is my spouse, ancestor or descendant, and then only in keeping with my estate plan or my history of giving.`,
  };
}

export function buildSpecialPowersArticle(facts) {
  const { agentTitle, specialPowers } = facts;
  const withheldActs = SPECIAL_POWERS.filter((power) => !specialPowers.includes(power)).map(
    (power) => SPECIAL_POWER_TEXTS[power].summary,
  );
  return {
    id: 'specialPowers',
    title: 'Special Powers',
    sections: [
      ...(specialPowers.length > 0 ? [buildGrantSection(facts), buildUseSection(facts)] : []),
      // Stated expressly, because Tennessee and Virginia imply a power to continue past gifts.
      withheldActs.length > 0 && {
        title: 'Special powers not granted',
        text: `Whatever else this document says, my ${agentTitle} may not do any of the following: ${withheldActs.join('; ')}.`,
      },
    ],
  };
}
