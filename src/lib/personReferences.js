// Finds and removes the answers of a document that refer to one person.

const WILL_GIFT_FIELDS = ['cashGifts', 'residuaryShares', 'contingentShares'];

// A will omits these roles once every child is an adult, although their answers remain.
const GUARDIAN_ROLES = ['guardian', 'alternateGuardian'];

const ROLES_BY_DOCUMENT_TYPE = {
  will: ['executor', 'alternateExecutor', ...GUARDIAN_ROLES],
  poa_financial: ['agent', 'alternateAgent'],
  poa_healthcare: ['agent', 'alternateAgent'],
};

/** Returns `[{field, amount?, percent?}]`, where `field` is the answer that holds the gift. */
export function listWillGifts(willAnswers, beneficiaryId) {
  const gifts = WILL_GIFT_FIELDS.flatMap((field) =>
    (willAnswers[field] ?? [])
      .filter((gift) => gift.beneficiaryId === beneficiaryId)
      .map(({ amount, percent }) => ({ field, amount, percent })),
  );
  const { petCare } = willAnswers;
  if (petCare?.caretakerId !== beneficiaryId) return gifts;
  return [...gifts, { field: 'petCare', amount: petCare.amount }];
}

/** Returns the answers that change when the person's gifts, a pet included, are removed. */
export function removeWillGifts(willAnswers, beneficiaryId) {
  const changedEntries = listWillGifts(willAnswers, beneficiaryId).map(({ field }) => [
    field,
    field === 'petCare'
      ? null
      : willAnswers[field].filter((gift) => gift.beneficiaryId !== beneficiaryId),
  ]);
  return Object.fromEntries(changedEntries);
}

/** Returns `[{documentType, role}]` for each role to which `documents` appoint the person. */
export function listRoles(documents, beneficiaryId, hasMinorChildren) {
  return Object.entries(ROLES_BY_DOCUMENT_TYPE).flatMap(([documentType, roles]) => {
    const answers = documents.find((document) => document.type === documentType)?.answers;
    return roles
      .filter((role) => hasMinorChildren || !GUARDIAN_ROLES.includes(role))
      .filter((role) => answers?.[`${role}Id`] === beneficiaryId)
      .map((role) => ({ documentType, role }));
  });
}
