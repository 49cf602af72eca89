import { useSelector } from 'react-redux';

import { selectBeneficiaryIndexes } from '../redux/recordSelectors';
import { StackedBar } from './ui';

/** Draws `shares`, `[{beneficiaryId, percent}]`, in each person's color. */
export function ShareBar({ shares }) {
  const colorIndexes = useSelector(selectBeneficiaryIndexes);
  const segments = shares.map(({ beneficiaryId, percent }) => ({
    key: beneficiaryId,
    percent: Number(percent),
    colorIndex: colorIndexes.get(beneficiaryId),
  }));
  return <StackedBar segments={segments} />;
}
