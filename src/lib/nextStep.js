const CHECK_IN_STATES = ['checkin_due', 'grace', 'awaiting_confirmation'];

// Health care comes first: it is the power that a family needs soonest in an emergency.
export const POA_TYPES = ['poa_healthcare', 'poa_financial'];

function isCheckInDue(monitor) {
  return CHECK_IN_STATES.includes(monitor?.state);
}

function isUnfinished({ isAvailable, status }) {
  return isAvailable && ['not_started', 'draft'].includes(status);
}

/**
 * Returns the first step that applies, as `{name, documentType?}`. `documents` maps each type to
 * `{type, status, isAvailable, isLocked, isSigned}`.
 */
export function getNextStep({ documents, assetCount, arePurchasesAvailable, monitor }) {
  if (isCheckInDue(monitor)) return { name: 'checkIn' };
  if (isUnfinished(documents.will)) {
    return {
      name: documents.will.status === 'draft' ? 'finishWill' : 'startWill',
      documentType: 'will',
    };
  }

  const outdatedDocument = Object.values(documents).find(
    ({ status, isAvailable, isLocked }) => status === 'outdated' && isAvailable && !isLocked,
  );
  if (outdatedDocument) return { name: 'regenerate', documentType: outdatedDocument.type };

  const poas = POA_TYPES.map((type) => documents[type]);
  const unsignedDocument = [documents.will, ...poas].find(
    ({ status, isSigned }) => status === 'ready' && !isSigned,
  );
  if (unsignedDocument) return { name: 'sign', documentType: unsignedDocument.type };
  if (assetCount === 0) return { name: 'addAssets' };

  const unfinishedPoa = poas.find(
    (poa) => isUnfinished(poa) && (arePurchasesAvailable || !poa.isLocked),
  );
  if (unfinishedPoa) return { name: unfinishedPoa.type, documentType: unfinishedPoa.type };
  return { name: (monitor?.state ?? 'off') === 'off' ? 'monitoring' : 'complete' };
}
