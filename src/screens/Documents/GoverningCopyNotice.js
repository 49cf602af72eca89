import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/ui';
import { formatMediumDate } from '../../lib/dates';
import { selectChangesSinceSigning, selectLatestSignedCopy } from '../../redux/documentSelectors';

/** Says that the signed paper still governs. Renders nothing unless the plan differs from it. */
export function GoverningCopyNotice({ type, ...noticeProps }) {
  const { t } = useTranslation('documents');
  const signedCopy = useSelector((state) => selectLatestSignedCopy(state, type));
  const changes = useSelector((state) => selectChangesSinceSigning(state, type));
  if (changes.length === 0) return null;

  return (
    <Notice
      tone="accent"
      icon="ribbon"
      message={t('governingCopy', { date: formatMediumDate(signedCopy.signedOn) })}
      {...noticeProps}
    />
  );
}
