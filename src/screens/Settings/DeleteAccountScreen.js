import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ErrorNotice } from '../../components/ErrorNotice';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { Button, useDialog } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteAccount } from '../../redux/accountThunks';
import { TopicList } from './TopicList';

const TOPIC_ICONS = { plan: 'trash', monitoring: 'pulse', papers: 'create', purchases: 'card' };

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const [deletionError, setDeletionError] = useState(null);
  const [submitDeletion, isDeleting] = useAsyncAction(
    () => dispatch(deleteAccount()),
    setDeletionError,
  );

  async function requestDeletion() {
    setDeletionError(null);
    const isConfirmed = await showDialog({
      icon: 'trash',
      tone: 'danger',
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage'),
      actions: [{ label: t('common:delete'), variant: 'danger' }],
    });
    if (isConfirmed) await submitDeletion();
  }

  const footer = (
    <>
      <ErrorNotice error={deletionError} />
      <Button
        variant="danger"
        label={t('deleteAccount.submit')}
        isLoading={isDeleting}
        onPress={requestDeletion}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('deleteAccount.action')} />} footer={footer}>
      <ScreenIntro title={t('deleteAccount.title')} message={t('deleteAccount.message')} />
      <TopicList
        textKey="settings:deleteAccount.topics"
        iconsByTopic={TOPIC_ICONS}
        tone="neutral"
      />
      <Button
        variant="outlined"
        icon="download-outline"
        label={t('deleteAccount.exportFirst')}
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
}
