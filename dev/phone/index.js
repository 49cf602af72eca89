import Constants from 'expo-constants';

import { registerApp } from '../../App';
import { createPhoneServices } from '../../src/services';
import { createFakeBilling } from '../fakeBilling';
import { choosePurchaseOutcome } from './choosePurchaseOutcome';

const { extra, hostUri } = Constants.expoConfig;
const apiUrl = extra.apiUrl ?? `http://${hostUri.split(':')[0]}:8000`;
const services = createPhoneServices(apiUrl);

registerApp({
  ...services,
  billing: createFakeBilling(services, choosePurchaseOutcome),
});
