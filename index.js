import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createPhoneServices } from './src/services/createPhoneServices.js';

const services = createPhoneServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App services={services} />);
