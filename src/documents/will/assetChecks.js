import { isAllocationComplete } from '../../lib/allocations';
import { checkPersonReferences, checkPrintedText } from '../shared/checks';
import { createFinding } from '../shared/findings';
import { indexNamesakes } from '../shared/namesakes';
import { formatShortNames } from '../shared/people';
import { formatAssignedPercent, formatUnassignedPercent } from '../shared/shares';
import { getHomesteadRestriction, listAssets, listBeneficiaryIds, listBequests } from './gifts';

function checkBequest(context, asset) {
  const fix = { assetId: asset.id };
  const findings = [
    ...checkPersonReferences(context, listBeneficiaryIds(asset.allocations), fix),
    ...checkPrintedText(`${asset.name}; ${asset.institution ?? ''}`, fix),
  ];
  if (isAllocationComplete(asset.allocations)) return findings;

  const params = {
    asset: asset.name,
    total: formatAssignedPercent(asset.allocations),
    remainder: formatUnassignedPercent(asset.allocations),
  };
  return [...findings, createFinding('allocation_incomplete', { fix, params })];
}

function checkAsset(context, asset, isSelected) {
  const { plan, peopleById, currentDate } = context;
  const assignees = listBeneficiaryIds(asset.allocations).map((id) => peopleById.get(id));
  const isAssigned = assignees.length > 0;
  const params = { asset: asset.name, names: formatShortNames(assignees) };
  const fix = { assetId: asset.id };

  if (asset.transferMethod !== 'will') {
    const lacksNames = asset.transferMethod === 'beneficiary_designation' && !isAssigned;
    const variant = lacksNames ? 'unassigned' : asset.transferMethod;
    return [createFinding('asset_outside_will', { fix, params, variant })];
  }
  if (!isSelected && !isAssigned) return [];

  const restriction = getHomesteadRestriction(asset, plan, currentDate);
  if (restriction) {
    return [createFinding('florida_homestead', { fix, params, variant: restriction })];
  }
  if (isSelected) return checkBequest(context, asset);
  return [createFinding('asset_not_in_will', { fix: { stepId: 'gifts' }, params })];
}

function summarizeAllocations({ allocations }) {
  return allocations
    .map((share) => `${share.beneficiaryId} ${Number(share.percent)}`)
    .sort()
    .join();
}

/** Checks that no two bequests with the same printed description have different shares. */
function checkBequestNames(context) {
  const bequests = listBequests(context);
  const listNamesakes = indexNamesakes(bequests, ({ type, name, institution }) =>
    [type, name, institution].join('|'),
  );
  const bequest = bequests.find((candidate) => {
    const [namesake] = listNamesakes(candidate);
    return namesake && summarizeAllocations(namesake) !== summarizeAllocations(candidate);
  });
  if (!bequest) return [];
  const params = { asset: bequest.name };
  return [
    createFinding('name_ambiguous', { variant: 'asset', params, fix: { assetId: bequest.id } }),
  ];
}

export function checkAssets(context) {
  const selectedIds = new Set(context.answers.bequestAssetIds);
  return [
    ...checkBequestNames(context),
    ...listAssets(context).flatMap((asset) =>
      checkAsset(context, asset, selectedIds.has(asset.id)),
    ),
  ];
}
