const AGENT_NOTE = 'An executor who lives in another state will have to appoint a local agent.';
const MARRIAGE_NOTE = 'Marrying later can revoke this will, in whole or in part.';
const MARRIAGE_AND_CHILD_NOTE =
  'Marrying later and then having or adopting a child can revoke this will.';

/** What the signing guide adds under "Afterwards": rules whose facts the plan does not hold. */
export const STATE_NOTES = {
  AR: [AGENT_NOTE],
  CA: [
    'A gift to your caregiver, or to someone who helped write this will, can be presumed invalid unless they are family. See an attorney if you made one.',
  ],
  DC: [AGENT_NOTE],
  FL: [
    'A personal representative or guardian who lives outside Florida must be a close relative, and no one with a felony conviction can serve.',
  ],
  GA: [MARRIAGE_NOTE],
  IA: ['An executor who lives outside Iowa may need an Iowa resident to serve with them.'],
  IL: ['An executor who lives outside Illinois may have to post a bond.'],
  IN: [
    'A personal representative who lives outside Indiana needs a bond and a local agent or co-representative.',
  ],
  KS: [
    MARRIAGE_AND_CHILD_NOTE,
    AGENT_NOTE,
    'A gift to someone who prepared this will for you, or to their family, can be invalid.',
  ],
  KY: ['An executor who lives outside Kentucky must be your relative, or married to one.'],
  LA: [AGENT_NOTE],
  MD: [MARRIAGE_AND_CHILD_NOTE],
  NY: [
    'An executor who is neither a US citizen nor a New York resident generally cannot serve alone.',
  ],
  OH: [
    'An executor who lives outside Ohio must be your relative, or live in a state that lets Ohio residents serve.',
  ],
  OK: [
    'If a court has appointed a guardian or conservator for you, this will is valid only if you sign it before a district judge.',
  ],
  OR: [MARRIAGE_NOTE],
  RI: [MARRIAGE_NOTE],
  VA: ['An executor who lives outside Virginia may have to post a bond with surety.'],
  WY: [
    'Your personal representative must be a US citizen and resident, and needs a local agent if they live outside Wyoming.',
  ],
};
