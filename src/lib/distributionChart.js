/**
 * Returns one chart per currency of `distribution`, the US dollar first:
 * `[{currency, value, segments: [{recipient, percent}]}]`, with the largest segment first.
 */
export function buildDistributionCharts({ totals, recipients }) {
  const charts = totals.map(({ currency, value }) => {
    const segments = recipients.flatMap((recipient) => {
      const total = recipient.totals.find((candidate) => candidate.currency === currency);
      return total ? { recipient, percent: (Number(total.value) / Number(value)) * 100 } : [];
    });
    return {
      currency,
      value,
      segments: segments.sort((first, second) => second.percent - first.percent),
    };
  });
  return charts.sort((first, second) => (second.currency === 'USD') - (first.currency === 'USD'));
}
