import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { CodeForm } from '../../components/emailCode';
import { signInWithCode } from '../../redux/signInThunks';

export function SignInCodeScreen({ route }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const { email } = route.params;
  return (
    <CodeForm
      headerTitle={t('header')}
      email={email}
      onSubmit={(code) => dispatch(signInWithCode(email, code))}
    />
  );
}
