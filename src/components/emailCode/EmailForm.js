import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { emailFormSchema } from '../../lib/emailCodeForm';
import { requestEmailCode } from '../../redux/signInThunks';
import { ErrorNotice } from '../ErrorNotice';
import { FormField } from '../FormField';
import { StackHeader } from '../Header';
import { Screen } from '../Screen';
import { ScreenIntro } from '../ScreenIntro';
import { Button, Card, Icon, TextField } from '../ui';

/** A whole screen that asks for an address, mails it a code and calls `onCodeSent(email)`. */
export function EmailForm({ headerTitle, title, message, defaultEmail, onCodeSent }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const [requestError, setRequestError] = useState(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail ?? '' },
  });

  const [sendCode, isSending] = useAsyncAction(() => {
    setRequestError(null);
    return handleSubmit(async ({ email }) => {
      await dispatch(requestEmailCode(email));
      onCodeSent(email);
    })();
  }, setRequestError);

  const footer = (
    <>
      <ErrorNotice error={requestError} />
      <Button
        label={requestError ? t('common:retry') : t('email.send')}
        isLoading={isSending}
        onPress={sendCode}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={headerTitle} />} footer={footer}>
      <ScreenIntro title={title} message={message} />
      <Card>
        <FormField
          control={control}
          name="email"
          component={TextField}
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          leading={<Icon name="mail-outline" color="secondaryText" />}
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={sendCode}
        />
      </Card>
    </Screen>
  );
}
