import { createSelector } from '@reduxjs/toolkit';

import { calculateDistribution } from '../documents';
import { indexById } from '../lib/collections';
import { buildDistributionCharts } from '../lib/distributionChart';
import { selectCurrentDate } from './deviceSlice';
import {
  selectAssets,
  selectBeneficiariesById,
  selectBeneficiaryIndexes,
  selectPlan,
} from './recordSelectors';

export const selectAssetsById = createSelector([selectAssets], indexById);

/**
 * Returns calculateDistribution's result if the beneficiary `predeceasedId`, when given, dies
 * first. Each recipient gains its `person` and `colorIndex`, and the result gains its `charts`.
 * Recipients are in the charts' order, the largest share first.
 */
export const selectDistribution = createSelector(
  [
    selectPlan,
    selectCurrentDate,
    selectBeneficiariesById,
    selectBeneficiaryIndexes,
    (state, predeceasedId) => predeceasedId,
  ],
  (plan, currentDate, beneficiariesById, colorIndexes, predeceasedId) => {
    const distribution = calculateDistribution(
      plan,
      currentDate,
      predeceasedId ? [predeceasedId] : [],
    );
    const recipients = distribution.recipients.map((recipient) => ({
      ...recipient,
      person: beneficiariesById.get(recipient.personId),
      colorIndex: colorIndexes.get(recipient.personId),
    }));
    const charts = buildDistributionCharts({ totals: distribution.totals, recipients });
    const chartedRecipients = charts.flatMap(({ segments }) =>
      segments.map(({ recipient }) => recipient),
    );
    return {
      ...distribution,
      recipients: [...new Set([...chartedRecipients, ...recipients])],
      charts,
    };
  },
);
