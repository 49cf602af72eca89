export const FINANCIAL_POWERS = [
  'real_property',
  'personal_property',
  'securities',
  'commodities',
  'banking',
  'business',
  'insurance',
  'estates_trusts',
  'litigation',
  'family_maintenance',
  'government_benefits',
  'retirement_plans',
  'taxes',
  'digital_assets',
];

export const SPECIAL_POWERS = [
  'trusts',
  'gifts',
  'survivorship',
  'beneficiary_designations',
  'delegation',
  'annuity_waiver',
  'disclaimers',
];

export const HEALTHCARE_POWERS = [
  'treatment',
  'providers',
  'admission',
  'pain_relief',
  'medical_records',
];

export const EFFECTIVE_CONDITIONS = ['immediately', 'on_date', 'on_incapacity'];

/** Values of both `lifeSupport` and `artificialNutrition`. */
export const TREATMENT_CHOICES = ['agent_decides', 'provide', 'withhold'];

export const ORGAN_DONATION_CHOICES = ['agent_decides', 'yes', 'no'];

export const CHOICES_BY_TYPE = {
  poa_financial: {
    powers: FINANCIAL_POWERS,
    specialPowers: SPECIAL_POWERS,
    effectiveCondition: EFFECTIVE_CONDITIONS,
    durable: [true, false],
  },
  poa_healthcare: {
    powers: HEALTHCARE_POWERS,
    effectiveCondition: EFFECTIVE_CONDITIONS,
    durable: [true, false],
    lifeSupport: TREATMENT_CHOICES,
    artificialNutrition: TREATMENT_CHOICES,
    organDonation: ORGAN_DONATION_CHOICES,
  },
};
