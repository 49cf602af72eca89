import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { CodeForm } from '../../components/emailCode';
import { showToast } from '../../components/ui';
import { confirmAccountEmail } from '../../redux/accountThunks';

// AccountEmail and this screen.
const FLOW_SCREEN_COUNT = 2;

export function AccountEmailCodeScreen({ navigation, route }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { email } = route.params;

  async function handleSubmit(code) {
    await dispatch(confirmAccountEmail(email, code));
    showToast(t('email.confirmed'));
    if (navigation.isFocused()) navigation.pop(FLOW_SCREEN_COUNT);
  }

  return <CodeForm headerTitle={t('email.header')} email={email} onSubmit={handleSubmit} />;
}
