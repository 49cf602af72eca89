import { useSelector } from 'react-redux';

import { selectBeneficiaryIndexes } from '../redux/recordSelectors';
import { Avatar } from './ui';

export function PersonAvatar({ beneficiary, isSmall }) {
  const colorIndex = useSelector((state) => selectBeneficiaryIndexes(state).get(beneficiary.id));
  return <Avatar name={beneficiary.fullName} colorIndex={colorIndex} isSmall={isSmall} />;
}
