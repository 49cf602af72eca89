import Constants from 'expo-constants';

import { registerApp } from '../../App';
import { createPhoneServices } from '../../src/services';

const { extra, hostUri } = Constants.expoConfig;
const apiUrl = extra.apiUrl ?? `http://${hostUri.split(':')[0]}:8000`;

registerApp({
  ...createPhoneServices(apiUrl),
});
