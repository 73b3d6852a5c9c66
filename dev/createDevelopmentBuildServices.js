import AsyncStorage from '@react-native-async-storage/async-storage';
import { TurboModuleRegistry } from 'react-native';
import { createPhoneServices } from '../src/services/createPhoneServices.js';
import { getApiUrl } from './apiUrl.js';
import { createFakeBilling } from './fakeBilling.js';
import { createFakeMicrophone } from './fakeMicrophone.js';

/** The phone's real services with fake billing. The controls can also replace the microphone input. */
export async function createDevelopmentBuildServices() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const services = createPhoneServices({ apiUrl: getApiUrl(scriptURL) });

  return {
    ...services,
    billing: createFakeBilling({ keyValueStorage: AsyncStorage, clock: services.clock }),
    microphone: createFakeMicrophone({ deviceMicrophone: services.microphone }),
    hasDevelopmentPanel: true,
  };
}
