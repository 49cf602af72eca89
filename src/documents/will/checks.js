import { isAllocationComplete } from '../../lib/allocations';
import { checkFiduciaries, checkPersonReferences, checkPrintedText } from '../shared/checks';
import { createFinding } from '../shared/findings';
import { checkIdentities } from '../shared/namesakes';
import { formatAssignedPercent } from '../shared/shares';
import { checkAssets } from './assetChecks';
import { FAMILY_CHECKS } from './familyChecks';
import { getPetCare, listBeneficiaryIds, listCashGifts } from './gifts';
import { listNamedPeople } from './input';

function checkShares(context, shares, stepId) {
  const fix = { stepId };
  const findings = checkPersonReferences(context, listBeneficiaryIds(shares), fix);
  if (isAllocationComplete(shares)) return findings;
  const params = { total: formatAssignedPercent(shares) };
  return [...findings, createFinding('residue_incomplete', { fix, params, variant: stepId })];
}

function checkResidue(context) {
  const { residuaryShares = [], contingentShares = [] } = context.answers;
  const residueFindings =
    residuaryShares.length > 0
      ? checkShares(context, residuaryShares, 'residue')
      : [createFinding('residue_incomplete', { fix: { stepId: 'residue' }, variant: 'empty' })];
  const contingentFindings =
    contingentShares.length > 0
      ? checkShares(context, contingentShares, 'contingent')
      : [createFinding('contingent_missing', { fix: { stepId: 'contingent' } })];
  return [...residueFindings, ...contingentFindings];
}

export function validateWill(context) {
  const { plan, answers } = context;
  const petCare = getPetCare(answers);
  return [
    ...checkResidue(context),
    ...FAMILY_CHECKS.flatMap((check) => check(context)),
    ...checkFiduciaries(context, 'executor'),
    ...checkPersonReferences(context, listBeneficiaryIds(listCashGifts(answers)), {
      stepId: 'gifts',
    }),
    ...checkPersonReferences(context, petCare ? [petCare.caretakerId] : [], { stepId: 'pets' }),
    ...checkIdentities(listNamedPeople(context), plan),
    ...checkPrintedText(answers.funeralWishes, { stepId: 'wishes' }),
    ...checkAssets(context),
  ];
}
