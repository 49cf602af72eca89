// Ionicons names.

export const ASSET_TYPE_ICONS = {
  real_estate: 'home',
  bank_account: 'card',
  investment: 'trending-up',
  retirement_account: 'sunny',
  life_insurance: 'umbrella',
  vehicle: 'car',
  personal_item: 'diamond',
  digital: 'laptop',
  other: 'cube',
};

export const DOCUMENT_TYPE_ICONS = {
  will: 'document-text',
  poa_financial: 'cash',
  poa_healthcare: 'medkit',
  estate_plan: 'albums',
};
