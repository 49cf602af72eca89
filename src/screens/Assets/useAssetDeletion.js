import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showToast, useDialog } from '../../components/ui';
import { deleteRecord } from '../../redux/recordThunks';

/** Returns `requestDeletion(asset)`, which asks first and resolves to whether it deleted. */
export function useAssetDeletion() {
  const { t } = useTranslation('assets');
  const dispatch = useDispatch();
  const showDialog = useDialog();

  return async function requestDeletion(asset) {
    const isConfirmed = await showDialog({
      icon: 'trash',
      tone: 'danger',
      title: t('records:deleteQuestion', { name: asset.name }),
      message: t('deleteMessage', { count: asset.allocations.length }),
      actions: [{ label: t('common:delete'), variant: 'danger' }],
    });
    if (!isConfirmed) return false;
    await dispatch(deleteRecord('asset', asset.id));
    showToast(t('records:deleted'));
    return true;
  };
}
