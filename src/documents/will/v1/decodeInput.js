import { formatHundredths } from '../../../lib/hundredths';

/** Replaces each person index in `input` with the person, and lifts `groups` to the top level. */
export function decodeInput({ groups, ...input }) {
  const { people, petCare } = input;
  const decodeShares = (shares, field = 'percent') =>
    shares.map(([index, hundredths]) => ({
      person: people[index],
      [field]: formatHundredths(hundredths),
    }));
  const groupEntries = Object.entries(groups).map(([name, indexes]) => [
    name,
    indexes.map((index) => people[index]),
  ]);
  return {
    ...input,
    ...Object.fromEntries(groupEntries),
    bequests: input.bequests.map((bequest) => ({
      ...bequest,
      shares: decodeShares(bequest.shares),
    })),
    cashGifts: decodeShares(input.cashGifts, 'amount'),
    petCare: petCare && { person: people[petCare.personIndex], amount: petCare.amount },
    residuaryShares: decodeShares(input.residuaryShares),
    contingentShares: decodeShares(input.contingentShares),
  };
}
