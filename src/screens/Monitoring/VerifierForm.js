import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ErrorNotice } from '../../components/ErrorNotice';
import { EmailField, FullNameField, PhoneField } from '../../components/people/PersonFields';
import { Button, Notice } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { removeVerifier } from '../../redux/monitorThunks';

export function VerifierFields({ control, smsAvailable }) {
  const { t } = useTranslation('monitoring');
  return (
    <>
      <FullNameField control={control} name="name" hint={null} returnKeyType="next" />
      <EmailField control={control} />
      <PhoneField
        control={control}
        hint={smsAvailable ? t('verifiers.smsHint') : t('verifiers.noSmsHint')}
      />
    </>
  );
}

export function RemoveVerifierButton({ verifierId, isRequired, onRemoved }) {
  const { t } = useTranslation('monitoring');
  const dispatch = useDispatch();
  const [error, setError] = useState(null);
  const [submitRemoval, isRemoving] = useAsyncAction(async () => {
    await dispatch(removeVerifier(verifierId));
    onRemoved();
  }, setError);

  if (isRequired) {
    return <Notice tone="neutral" icon="information-circle" message={t('verifiers.required')} />;
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="dangerTinted"
        icon="trash"
        label={t('verifiers.remove')}
        isLoading={isRemoving}
        onPress={submitRemoval}
      />
    </>
  );
}
