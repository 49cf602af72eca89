import { buildAsset, buildBeneficiary, buildPlan } from './builders';

export function buildVerifier(fields) {
  return { name: 'Carmen Diaz', email: 'carmen@example.com', phone: null, ...fields };
}

export function buildMonitorSettings(fields) {
  return {
    enabled: true,
    intervalDays: 30,
    graceDays: 14,
    verifiers: [buildVerifier()],
    ...fields,
  };
}

/** Returns a plan in which Ana would be told about half of the house. */
export function buildNotifiablePlan(fields) {
  return buildPlan({
    beneficiaries: [buildBeneficiary()],
    assets: [buildAsset({}, { ana: '50.00' })],
    ...fields,
  });
}
