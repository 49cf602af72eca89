import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { selectProfile } from '../redux/recordSelectors';
import { selectSessionStatus } from '../redux/sessionSlice';
import { selectHasPulled } from '../redux/syncSlice';
import { AssetEditScreen } from '../screens/Assets/AssetEditScreen';
import { FirstSyncScreen } from '../screens/Auth/FirstSyncScreen';
import { SignInCodeScreen } from '../screens/Auth/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/Auth/SignInEmailScreen';
import { WelcomeScreen } from '../screens/Auth/WelcomeScreen';
import { BeneficiaryEditScreen } from '../screens/Beneficiaries/BeneficiaryEditScreen';
import { DistributionScreen } from '../screens/Distribution/DistributionScreen';
import { PreviewScreen } from '../screens/Documents/PreviewScreen';
import { SignedCopyEditScreen } from '../screens/Documents/SignedCopyEditScreen';
import { SigningScreen } from '../screens/Documents/SigningScreen';
import { MonitoringScreen } from '../screens/Monitoring/MonitoringScreen';
import { NoticePreviewsScreen } from '../screens/Monitoring/NoticePreviewsScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { SampleScreen } from '../screens/Paywall/SampleScreen';
import { OnboardingScreen } from '../screens/Profile/OnboardingScreen';
import { ProfileEditScreen } from '../screens/Profile/ProfileEditScreen';
import { AccountEmailCodeScreen } from '../screens/Settings/AccountEmailCodeScreen';
import { AccountEmailScreen } from '../screens/Settings/AccountEmailScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { ExportScreen } from '../screens/Settings/ExportScreen';
import { LegalNoticeScreen } from '../screens/Settings/LegalNoticeScreen';
import { PrivacyScreen } from '../screens/Settings/PrivacyScreen';
import { WizardScreen } from '../screens/Wizard/WizardScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function selectStage(state) {
  if (selectSessionStatus(state) !== 'signedIn') return 'signIn';
  if (!selectHasPulled(state)) return 'firstSync';
  return selectProfile(state) ? 'plan' : 'onboarding';
}

// Only the current stage's screens exist, so a change of stage replaces the whole stack.
const SCREENS_BY_STAGE = {
  signIn: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="LegalNotice" component={LegalNoticeScreen} />
    </>
  ),
  firstSync: <Stack.Screen name="FirstSync" component={FirstSyncScreen} />,
  onboarding: <Stack.Screen name="Onboarding" component={OnboardingScreen} />,
  plan: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AssetEdit" component={AssetEditScreen} />
      <Stack.Screen name="BeneficiaryEdit" component={BeneficiaryEditScreen} />
      <Stack.Screen name="Distribution" component={DistributionScreen} />
      <Stack.Screen name="Wizard" component={WizardScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Signing" component={SigningScreen} />
      <Stack.Screen name="SignedCopyEdit" component={SignedCopyEditScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Sample" component={SampleScreen} />
      <Stack.Screen name="Monitoring" component={MonitoringScreen} />
      <Stack.Screen name="NoticePreviews" component={NoticePreviewsScreen} />
      <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
      <Stack.Screen name="AccountEmail" component={AccountEmailScreen} />
      <Stack.Screen name="AccountEmailCode" component={AccountEmailCodeScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="LegalNotice" component={LegalNoticeScreen} />
    </>
  ),
};

export function RootNavigator() {
  const stage = useSelector(selectStage);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {SCREENS_BY_STAGE[stage]}
    </Stack.Navigator>
  );
}
