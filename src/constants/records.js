/** Record types in replay order: a type refers only to the types before it. */
export const RECORD_TYPES = ['profile', 'beneficiary', 'asset', 'document', 'signed_copy'];

export const PROFILE_ID = 'profile';

export const MARITAL_STATUSES = [
  'single',
  'married',
  'partnered',
  'separated',
  'divorced',
  'widowed',
];

export const RELATIONSHIPS = [
  'spouse',
  'partner',
  'child',
  'stepchild',
  'grandchild',
  'parent',
  'sibling',
  'friend',
  'charity',
  'other',
];

export const ASSET_TYPES = [
  'real_estate',
  'bank_account',
  'investment',
  'retirement_account',
  'life_insurance',
  'vehicle',
  'personal_item',
  'digital',
  'other',
];

export const TRANSFER_METHODS = ['will', 'beneficiary_designation', 'joint_ownership', 'trust'];

export const DOCUMENT_TYPES = ['will', 'poa_financial', 'poa_healthcare', 'estate_plan'];

export const PAID_DOCUMENT_TYPES = ['poa_financial', 'poa_healthcare', 'estate_plan'];
