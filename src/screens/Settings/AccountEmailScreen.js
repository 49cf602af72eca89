import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmailForm } from '../../components/emailCode';
import { selectUser } from '../../redux/accountSlice';

export function AccountEmailScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const user = useSelector(selectUser);
  const mode = user?.email ? 'change' : 'add';

  return (
    <EmailForm
      headerTitle={t('email.header')}
      title={t(`email.${mode}.title`)}
      message={t(`email.${mode}.message`, { email: user?.email })}
      defaultEmail={user?.suggestedEmail}
      onCodeSent={(email) => navigation.navigate('AccountEmailCode', { email })}
    />
  );
}
