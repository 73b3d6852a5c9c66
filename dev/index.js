import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../App.js';
import { DevelopmentPanel } from './controls/DevelopmentPanel.js';

// Each module imports packages that throw on the other platform, so only one is evaluated.
const servicesPromise =
  Platform.OS === 'web'
    ? require('./createPreviewServices.js').createPreviewServices()
    : require('./createDevelopmentBuildServices.js').createDevelopmentBuildServices();

function DevelopmentApp() {
  const services = use(servicesPromise);
  return (
    <>
      <App services={services} />
      {services.hasDevelopmentPanel && <DevelopmentPanel services={services} />}
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
