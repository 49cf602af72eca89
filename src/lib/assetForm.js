import { z } from 'zod';

import { DEFAULT_CURRENCY } from '../constants/currencies';
import { ASSET_TYPES, TRANSFER_METHODS } from '../constants/records';
import {
  nameSchema,
  optionalAmountSchema,
  optionalNameSchema,
  optionalTextSchema,
} from './fieldSchemas';
import { formatAmountInput } from './money';
import { partialSharesSchema } from './shareForm';

const DESIGNATED_ASSET_TYPES = ['retirement_account', 'life_insurance'];

export function getDefaultTransferMethod(assetType) {
  return DESIGNATED_ASSET_TYPES.includes(assetType) ? 'beneficiary_designation' : 'will';
}

export function canBePrimaryHome(assetType) {
  return assetType === 'real_estate';
}

export const assetSchema = z
  .object({
    name: nameSchema,
    type: z.enum(ASSET_TYPES, 'choiceRequired'),
    isPrimaryHome: z.boolean(),
    estValue: optionalAmountSchema,
    currency: z.string(),
    allocations: partialSharesSchema,
    transferMethod: z.enum(TRANSFER_METHODS),
    institution: optionalNameSchema,
    notes: optionalTextSchema,
  })
  .transform((asset) => ({
    ...asset,
    isPrimaryHome: asset.isPrimaryHome && canBePrimaryHome(asset.type),
  }));

export function getAssetFormValues(asset = {}) {
  return {
    name: asset.name ?? '',
    // No type is preselected, because the type decides whether the will can give the asset.
    type: asset.type ?? null,
    isPrimaryHome: Boolean(asset.isPrimaryHome),
    estValue: formatAmountInput(asset.estValue ?? ''),
    currency: asset.currency ?? DEFAULT_CURRENCY,
    allocations: asset.allocations ?? [],
    transferMethod: asset.transferMethod ?? getDefaultTransferMethod(asset.type),
    institution: asset.institution ?? '',
    notes: asset.notes ?? '',
  };
}
