import { useTranslation } from 'react-i18next';

import { IconList } from './IconList';

export function ChangeList({ changes }) {
  const { t } = useTranslation();
  const sentences = changes.map(({ textKey, params }) => t(textKey, params));
  return <IconList icon="swap-horizontal" color="warning" items={sentences} />;
}
