import { isAllocationComplete } from '../../lib/allocations';
import { formatHundredths, parseHundredths } from '../../lib/hundredths';
import { createContext } from '../shared/context';
import { compareText } from '../shared/people';
import { canBequeathAsset, listAssets } from './gifts';
import { RESIDUE, resolveAssetShares, resolveCashGifts, resolveResidueShares } from './succession';

const CASH_CURRENCY = 'USD';

function sumWeights(shares) {
  return shares.reduce((total, share) => total + share.weight, 0);
}

/** Splits the integer `total` by weight. Rounding the running sum keeps the parts' sum exact. */
function apportionTotal(total, shares) {
  const totalWeight = sumWeights(shares);
  let cumulativeWeight = 0;
  let assignedTotal = 0;
  return shares.map(({ weight }) => {
    cumulativeWeight += weight;
    const part = Math.round(total * (cumulativeWeight / totalWeight)) - assignedTotal;
    assignedTotal += part;
    return part;
  });
}

/** Sums `items` (`[{currency, value}]`) per currency. Null values and zero sums are omitted. */
function sumByCurrency(items) {
  const centsByCurrency = new Map();
  for (const { currency, value } of items.filter((item) => Number(item.value) > 0)) {
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + parseHundredths(value));
  }
  return [...centsByCurrency]
    .map(([currency, cents]) => ({ currency, value: formatHundredths(cents) }))
    .sort((first, second) => compareText(first.currency, second.currency));
}

function apportionDecimal(decimal, shares) {
  return apportionTotal(parseHundredths(decimal), shares).map(formatHundredths);
}

function divideAsset(asset, shares) {
  const percents = apportionDecimal('100', shares);
  const values = asset.estValue ? apportionDecimal(asset.estValue, shares) : [];
  return shares.map(({ taker, isOutsideWill = false }, index) => ({
    taker,
    item: {
      assetId: asset.id,
      percent: percents[index],
      currency: asset.currency,
      value: values[index] ?? null,
      isOutsideWill,
    },
  }));
}

/** Pays `gifts` from the dollars in `residueValues`, reducing them in proportion if short. */
function payCashGifts(gifts, residueValues) {
  const dollars = residueValues.find(({ currency }) => currency === CASH_CURRENCY);
  const availableCents = parseHundredths(dollars?.value ?? '0');
  const paidCents = Math.min(availableCents, sumWeights(gifts));
  const values = apportionTotal(paidCents, gifts).map(formatHundredths);
  return {
    payments: gifts.map(({ taker, weight, isForPetCare }, index) => ({
      taker,
      item: {
        amount: formatHundredths(weight),
        currency: CASH_CURRENCY,
        value: values[index],
        isForPetCare,
      },
    })),
    shortfall: formatHundredths(sumWeights(gifts) - paidCents),
    remainingValues: sumByCurrency([
      ...residueValues.filter((total) => total !== dollars),
      { currency: CASH_CURRENCY, value: formatHundredths(availableCents - paidCents) },
    ]),
  };
}

function divideResidue(residueValues, shares) {
  const percents = apportionDecimal('100', shares);
  const divisions = residueValues.map(({ currency, value }) => ({
    currency,
    parts: apportionDecimal(value, shares),
  }));
  return shares.map(({ taker }, index) => ({
    taker,
    item: {
      percent: percents[index],
      values: divisions.map(({ currency, parts }) => ({ currency, value: parts[index] })),
    },
  }));
}

function groupByTaker({ residueParts, assetParts, cashPayments }) {
  const recipientsByKey = new Map();
  const getRecipient = ({ kind, personId }) => {
    const key = personId ? `${kind}:${personId}` : kind;
    if (!recipientsByKey.has(key)) {
      recipientsByKey.set(key, {
        key,
        kind,
        personId,
        assetShares: [],
        cashGifts: [],
        residue: null,
      });
    }
    return recipientsByKey.get(key);
  };
  for (const { taker, item } of residueParts) getRecipient(taker).residue = item;
  for (const { taker, item } of assetParts) getRecipient(taker).assetShares.push(item);
  for (const { taker, item } of cashPayments) getRecipient(taker).cashGifts.push(item);

  return [...recipientsByKey.values()].map((recipient) => {
    const { assetShares, cashGifts, residue } = recipient;
    return {
      ...recipient,
      totals: sumByCurrency([...assetShares, ...cashGifts, ...(residue?.values ?? [])]),
    };
  });
}

function createScenarioContext(plan, currentDate, predeceasedIds) {
  const beneficiaries = plan.beneficiaries.map((person) =>
    predeceasedIds.includes(person.id) ? { ...person, isDeceased: true } : person,
  );
  return createContext('will', { ...plan, beneficiaries }, currentDate);
}

/**
 * Returns who gets what if the people in `predeceasedIds` die before the planner:
 * `{hasWill, recipients, residueAssetShares, cashShortfall, totals}`. See docs/documents.md.
 *
 * Until the will has a complete residue, every allocation counts as the gift that it is meant to
 * become, and the rest goes to the heirs at law.
 */
export function calculateDistribution(plan, currentDate, predeceasedIds = []) {
  const context = createScenarioContext(plan, currentDate, predeceasedIds);
  const hasWill = isAllocationComplete(context.answers.residuaryShares ?? []);
  const selectedIds = new Set(context.answers.bequestAssetIds);
  const residueShares = resolveResidueShares(context, hasWill);

  const allAssetParts = listAssets(context).flatMap((asset) => {
    // The text is fixed at signing, so `plan`, not the scenario, decides what it gives.
    const isBequest =
      (!hasWill || selectedIds.has(asset.id)) && canBequeathAsset(asset, plan, currentDate);
    return divideAsset(asset, resolveAssetShares(context, asset, { isBequest, residueShares }));
  });
  const residueAssetShares = allAssetParts
    .filter(({ taker }) => taker === RESIDUE)
    .map(({ item }) => item);
  const cash = payCashGifts(resolveCashGifts(context), sumByCurrency(residueAssetShares));

  return {
    hasWill,
    recipients: groupByTaker({
      residueParts: divideResidue(cash.remainingValues, residueShares),
      assetParts: allAssetParts.filter(({ taker }) => taker !== RESIDUE),
      cashPayments: cash.payments,
    }),
    residueAssetShares,
    cashShortfall: cash.shortfall,
    totals: sumByCurrency(allAssetParts.map(({ item }) => item)),
  };
}
