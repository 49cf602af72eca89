import STATE_RULES from './stateRules.json';

const COMMON_LAW_TERMS = {
  will: 'will',
  guardian: 'guardian',
  gift: 'gift',
  gifts: 'gifts',
  specificGifts: 'specific gifts',
  beneficiary: 'beneficiary',
  beneficiaries: 'beneficiaries',
  perStirpes: 'per stirpes',
  realProperty: 'real property',
  personalProperty: 'personal property',
  communityProperty: 'community property',
  separateProperty: 'separate property',
  disclaims: 'disclaims',
};

const STATE_TERMS = {
  LA: {
    will: 'testament',
    guardian: 'tutor',
    gift: 'legacy',
    gifts: 'legacies',
    specificGifts: 'particular legacies',
    beneficiary: 'legatee',
    beneficiaries: 'legatees',
    perStirpes: 'by roots',
    realProperty: 'immovable property',
    personalProperty: 'movable property',
    disclaims: 'renounces',
  },
  WI: { communityProperty: 'marital property', separateProperty: 'individual property' },
};

/** Returns the lowercase legal terms of `region`, among them `executor` and `guardian`. */
export function getWillTerms(region) {
  const executor = STATE_RULES[region]?.executorTitle ?? 'executor';
  return { ...COMMON_LAW_TERMS, executor, ...STATE_TERMS[region] };
}
