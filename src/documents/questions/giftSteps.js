import { z } from 'zod';

import { formatPercent } from '../../lib/allocations';
import { optionalAmountSchema } from '../../lib/fieldSchemas';
import { memoizeByReference } from '../../lib/memoize';
import { formatAmountInput } from '../../lib/money';
import { isMinor, sortByRelationship } from '../shared/people';
import {
  canBequeathAsset,
  getPetCare,
  getRecipientIds,
  listAssets,
  listCashGifts,
  listChildrenWithoutGift,
} from '../will/gifts';
import { filterLivingRows } from './context';
import { createChecklistField } from './fields';
import { createPersonField } from './personFields';

/** Formats `shares` as "David 50%, Mia 25%", without the people who were deleted. */
export function formatShares({ namesById }, shares) {
  return shares
    .filter((share) => namesById.has(share.beneficiaryId))
    .map(
      ({ beneficiaryId, percent }) =>
        `${namesById.get(beneficiaryId)}\u00a0${formatPercent(percent)}`,
    )
    .join(', ');
}

function getAvailability(asset, { plan, currentDate }) {
  if (asset.transferMethod !== 'will') return 'outside_will';
  if (!canBequeathAsset(asset, plan, currentDate)) return 'homestead';
  return asset.allocations.length > 0 ? 'available' : 'unassigned';
}

/** Returns an option for every asset. Only one whose `availability` is available can be chosen. */
export const listAssetOptions = memoizeByReference((context) =>
  listAssets(context).map((asset) => {
    const availability = getAvailability(asset, context);
    return {
      value: asset.id,
      asset,
      availability,
      textKey: `willQuestions:gifts.asset.${availability}`,
      params: { shares: formatShares(context, asset.allocations) },
    };
  }),
);

function listBequestOptions(context) {
  return listAssetOptions(context).filter((option) => option.availability === 'available');
}

const cashGiftsSchema = z.array(
  z.object({
    beneficiaryId: z.string(),
    amount: optionalAmountSchema.pipe(z.custom((amount) => Number(amount) > 0, 'amountRequired')),
  }),
);

export const giftsStep = {
  id: 'gifts',
  textKey: 'willQuestions:gifts',
  fields: [
    createChecklistField({
      kind: 'bequests',
      name: 'bequestAssetIds',
      listOptions: listBequestOptions,
      getValue: (context) =>
        context.answers.bequestAssetIds ?? listBequestOptions(context).map(({ value }) => value),
    }),
    {
      kind: 'cashGifts',
      name: 'cashGifts',
      getValue: ({ answers }) =>
        listCashGifts(answers).map((gift) => ({ ...gift, amount: formatAmountInput(gift.amount) })),
      filterValue: filterLivingRows,
      getSchema: () => cashGiftsSchema,
    },
  ],
};

function listOmittedChildren({ plan, currentDate }) {
  return listChildrenWithoutGift(plan, currentDate);
}

function listExclusionOptions(context) {
  const excludedPeople = (context.answers.excludedBeneficiaryIds ?? []).flatMap(
    (id) => context.peopleById.get(id) ?? [],
  );
  const people = new Set([...listOmittedChildren(context), ...excludedPeople]);
  return [...people].map((person) => ({ value: person.id, person }));
}

export const omissionsStep = {
  id: 'omissions',
  textKey: 'willQuestions:omissions',
  isFollowUp: true,
  isApplicable: (context) => listExclusionOptions(context).length > 0,
  listSubjects: (context) => listExclusionOptions(context).map((option) => option.person),
  relatedStepId: 'residue',
  fields: [
    createChecklistField({
      name: 'excludedBeneficiaryIds',
      listOptions: listExclusionOptions,
      getSchema(context) {
        const recipientIds = getRecipientIds(context);
        const children = listOmittedChildren(context);
        return z
          .array(z.string())
          .refine((ids) => !ids.some((id) => recipientIds.has(id)), 'excludedPersonInherits')
          .refine((ids) => children.every(({ id }) => ids.includes(id)), 'omissionUnconfirmed');
      },
    }),
  ],
};

export const petsStep = {
  id: 'pets',
  textKey: 'willQuestions:pets',
  isFollowUp: true,
  isAsked: () => false,
  fields: [
    createPersonField({
      name: 'caretakerId',
      isOptional: true,
      listOptions: ({ plan, currentDate }) =>
        sortByRelationship(plan.beneficiaries)
          .filter((person) => !person.isDeceased && !isMinor(person, plan, currentDate))
          .map((person) => ({ value: person.id, person })),
      getStoredId: ({ answers }) => getPetCare(answers)?.caretakerId ?? null,
    }),
    {
      kind: 'amount',
      name: 'amount',
      isVisible: (values) => Boolean(values.caretakerId),
      getValue({ answers }) {
        const amount = getPetCare(answers)?.amount;
        return amount ? formatAmountInput(amount) : '';
      },
      getSchema: () => optionalAmountSchema,
    },
  ],
  answerNames: ['petCare'],
  buildAnswers: (values) => ({ petCare: values.caretakerId ? values : null }),
};
