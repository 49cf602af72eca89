export function buildProfile(fields) {
  return {
    legalName: 'Elena Moreno',
    dob: '1986-05-17',
    region: 'CO',
    maritalStatus: 'single',
    ...fields,
  };
}

export function buildBeneficiary(fields) {
  return {
    id: 'ana',
    fullName: 'Ana Ruiz',
    relationship: 'sibling',
    email: 'ana@example.com',
    notifiable: true,
    formComplete: true,
    ...fields,
  };
}

/** `percentsByBeneficiaryId`, such as `{ana: '100.00'}`, becomes the asset's allocations. */
export function buildAsset(fields, percentsByBeneficiaryId = {}) {
  const asset = {
    id: 'house',
    name: 'House',
    type: 'real_estate',
    currency: 'USD',
    transferMethod: 'will',
    ...fields,
  };
  const allocations = Object.entries(percentsByBeneficiaryId).map(([beneficiaryId, percent]) => ({
    id: `${asset.id}-${beneficiaryId}`,
    beneficiaryId,
    percent,
  }));
  return { ...asset, allocations };
}

export function buildPlan(fields) {
  return {
    profile: buildProfile(),
    beneficiaries: [],
    assets: [],
    documents: [],
    signedCopies: [],
    ...fields,
  };
}

/** Converts a plan in the export file's shape to `[{type, id, data}]`, in replay order. */
export function convertPlanToRecords(plan) {
  const itemsByType = {
    profile: plan.profile ? [{ ...plan.profile, id: 'profile' }] : [],
    beneficiary: plan.beneficiaries,
    asset: plan.assets,
    document: plan.documents,
    signed_copy: plan.signedCopies,
  };
  return Object.entries(itemsByType).flatMap(([type, items]) =>
    items.map(({ id, ...data }) => ({ type, id, data })),
  );
}
