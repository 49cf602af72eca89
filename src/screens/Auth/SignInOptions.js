import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorNotice } from '../../components/ErrorNotice';
import { Button, Notice, Text } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectSessionEndReason } from '../../redux/sessionSlice';
import { signInWithProvider } from '../../redux/signInThunks';
import { layout } from '../../styles/layout';

const PROVIDERS = ['google', 'facebook'];

/** Says why the last session ended, or else what the app offers. */
function WelcomeMessage() {
  const { t } = useTranslation('auth');
  const endReason = useSelector(selectSessionEndReason);
  const title = endReason && t(`sessionEnd.${endReason}.title`);
  useAnnouncement(title);

  if (!endReason) return <Text color="secondaryText">{t('welcome.message')}</Text>;
  return (
    <Notice
      tone="accent"
      icon="information-circle"
      title={title}
      message={t(`sessionEnd.${endReason}.message`)}
    />
  );
}

export function SignInOptions() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [lastProvider, setLastProvider] = useState(null);
  const [signInError, setSignInError] = useState(null);

  const [startSignIn, isSigningIn] = useAsyncAction((provider) => {
    setLastProvider(provider);
    setSignInError(null);
    return dispatch(signInWithProvider(provider));
  }, setSignInError);

  function openEmailSignIn() {
    setSignInError(null);
    navigation.navigate('SignInEmail');
  }

  return (
    <View style={layout.stack}>
      <Text role="heading" variant="headline">
        {t('welcome.title')}
      </Text>
      {signInError ? (
        <ErrorNotice error={signInError} onRetry={() => startSignIn(lastProvider)} />
      ) : (
        <WelcomeMessage />
      )}
      {PROVIDERS.map((provider) => (
        <Button
          key={provider}
          variant="outlined"
          icon={`logo-${provider}`}
          label={t(`welcome.continueWith.${provider}`)}
          isLoading={isSigningIn && provider === lastProvider}
          disabled={isSigningIn}
          onPress={() => startSignIn(provider)}
        />
      ))}
      <Button icon="mail" label={t('welcome.continueWith.email')} onPress={openEmailSignIn} />
    </View>
  );
}
