import Constants from 'expo-constants';

import { registerApp } from '../../App';
import { createPhoneServices } from '../../src/services';
import { createFakeBilling, SANDBOX_PROMPT } from '../fakeBilling';
import { createFakeOAuth, SIGN_IN_PROMPT } from '../fakeOAuth';
import { createPollingPush } from '../fakePush';
import { chooseOutcome } from './chooseOutcome';

const { extra, hostUri } = Constants.expoConfig;
const apiUrl = extra.apiUrl ?? `http://${hostUri.split(':')[0]}:8000`;
const services = createPhoneServices(apiUrl);

registerApp({
  ...services,
  billing: createFakeBilling(services, () => chooseOutcome(SANDBOX_PROMPT)),
  oauth: createFakeOAuth(() => chooseOutcome(SIGN_IN_PROMPT)),
  push: createPollingPush({ ...services, apiUrl }, chooseOutcome),
});
