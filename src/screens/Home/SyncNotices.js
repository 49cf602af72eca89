import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../components/ui';
import { selectRecord } from '../../redux/recordSelectors';
import {
  selectRejections,
  selectWasStorageRepaired,
  syncStatusChanged,
} from '../../redux/syncSlice';
import { NoticeList } from './NoticeList';

function getEditRoute({ type, id }) {
  if (type === 'asset') return ['AssetEdit', { assetId: id }];
  if (type === 'beneficiary') return ['BeneficiaryEdit', { beneficiaryId: id }];
  return [type === 'profile' ? 'ProfileEdit' : 'Documents'];
}

function RejectionNotice({ rejection }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { type, id, code, fieldErrors } = rejection;
  const record = useSelector((state) => selectRecord(state, type, id));
  // A field path is dotted, as in "data.allocations.0.percent".
  const fieldName = Object.keys(fieldErrors)[0]?.split('.')[1];
  const reason = t([
    `rejection.field.${fieldName}`,
    `rejection.code.${code}`,
    'rejection.code.unknown',
  ]);
  // A failed send is retried automatically, and no edit would help it.
  const fixProps = code !== 'send_failed' && {
    actionLabel: t('common:fix'),
    onPress: () => navigation.navigate(...getEditRoute(rejection)),
  };

  return (
    <Notice
      tone="danger"
      icon="cloud-offline"
      title={t(`rejection.title.${type}`, { name: record?.name ?? record?.fullName })}
      message={t('rejection.message', { reason })}
      {...fixProps}
    />
  );
}

export function SyncNotices() {
  const { t } = useTranslation('home');
  const dispatch = useDispatch();
  const rejections = useSelector(selectRejections);
  const wasStorageRepaired = useSelector(selectWasStorageRepaired);

  return (
    <NoticeList>
      {wasStorageRepaired && (
        <Notice
          icon="construct"
          title={t('repaired.title')}
          message={t('repaired.message')}
          actionLabel={t('repaired.action')}
          onPress={() => dispatch(syncStatusChanged({ wasRepaired: false }))}
        />
      )}
      {rejections.map((rejection) => (
        <RejectionNotice key={`${rejection.type}:${rejection.id}`} rejection={rejection} />
      ))}
    </NoticeList>
  );
}
