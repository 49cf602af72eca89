// Each function returns a changed copy of a plan in the export file's shape.

function updateById(items, id, fields) {
  return items.map((item) => (item.id === id ? { ...item, ...fields } : item));
}

export function updateProfile(plan, fields) {
  return { ...plan, profile: { ...plan.profile, ...fields } };
}

export function updatePerson(plan, id, fields) {
  return { ...plan, beneficiaries: updateById(plan.beneficiaries, id, fields) };
}

export function addPerson(plan, person) {
  return { ...plan, beneficiaries: [...plan.beneficiaries, person] };
}

export function deletePerson(plan, id) {
  return { ...plan, beneficiaries: plan.beneficiaries.filter((person) => person.id !== id) };
}

export function updateAsset(plan, id, fields) {
  return { ...plan, assets: updateById(plan.assets, id, fields) };
}

export function updateDocument(plan, type, fields) {
  return { ...plan, documents: updateById(plan.documents, type, fields) };
}

export function updateAnswers(plan, type, fields) {
  const { answers } = plan.documents.find((document) => document.type === type);
  return updateDocument(plan, type, { answers: { ...answers, ...fields } });
}

/** Converts `{ana: '100.00'}` to `[{beneficiaryId: 'ana', percent: '100.00'}]`. */
export function buildShares(percentsByBeneficiaryId) {
  return Object.entries(percentsByBeneficiaryId).map(([beneficiaryId, percent]) => ({
    beneficiaryId,
    percent,
  }));
}
