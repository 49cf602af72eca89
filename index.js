import Constants from 'expo-constants';

import { registerApp } from './App';
import { createPhoneServices } from './src/services';

registerApp(createPhoneServices(Constants.expoConfig.extra.apiUrl));
