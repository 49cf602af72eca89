import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { codeFormSchema } from '../../lib/emailCodeForm';
import { ErrorNotice } from '../ErrorNotice';
import { FormField } from '../FormField';
import { StackHeader } from '../Header';
import { Screen } from '../Screen';
import { ScreenIntro } from '../ScreenIntro';
import { Button, Card } from '../ui';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

// After these errors, the same digits can never succeed.
const PERMANENT_ERROR_CODES = ['code_invalid', 'code_expired', 'email_taken'];

/** A whole screen that takes the code mailed to `email` and awaits `onSubmit(code)`. */
export function CodeForm({ headerTitle, email, onSubmit }) {
  const { t } = useTranslation('auth');
  const { haptics } = useServices();
  const [submitError, setSubmitError] = useState(null);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  function handleError(error) {
    haptics.playError();
    if (PERMANENT_ERROR_CODES.includes(error.code)) {
      reset();
      setError('code', { message: `errors:${error.code}` }, { shouldFocus: true });
    } else {
      setSubmitError(error);
    }
  }

  function handleCodeSent() {
    setSubmitError(null);
    reset();
  }

  const [submitCode, isSubmitting] = useAsyncAction(() => {
    setSubmitError(null);
    return handleSubmit(({ code }) => onSubmit(code))();
  }, handleError);

  const footer = (
    <>
      <ErrorNotice error={submitError} />
      <Button
        label={submitError ? t('common:retry') : t('common:continue')}
        isLoading={isSubmitting}
        onPress={submitCode}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={headerTitle} />} footer={footer}>
      <ScreenIntro title={t('code.title')} message={t('code.message', { email })} />
      <Card>
        <FormField
          control={control}
          name="code"
          component={CodeField}
          label={t('code.label')}
          hint={t('code.hint')}
          onComplete={submitCode}
        />
      </Card>
      <ResendButton email={email} onCodeSent={handleCodeSent} />
    </Screen>
  );
}
