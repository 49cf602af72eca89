import { useTranslation } from 'react-i18next';

import { EmailForm } from '../../components/emailCode';

export function SignInEmailScreen({ navigation }) {
  const { t } = useTranslation('auth');
  return (
    <EmailForm
      headerTitle={t('header')}
      title={t('email.title')}
      message={t('email.message')}
      onCodeSent={(email) => navigation.navigate('SignInCode', { email })}
    />
  );
}
