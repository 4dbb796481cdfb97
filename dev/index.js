// First, because uuid and bcryptjs need crypto.getRandomValues.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createFakeDriveAuth, createFakeDriveClient } from './fakes/drive';
import { createScenarioServices } from './scenarios';

async function createAppProps() {
  const environment =
    Platform.OS === 'web'
      ? await import('./browser/environment')
      : await import('./phoneEnvironment');
  const { scenario, nativeViews } = environment;
  const services = {
    ...(await environment.createServices()),
    driveAuth: createFakeDriveAuth(),
    driveClient: createFakeDriveClient({ delayMs: 300 }),
  };
  const appServices = scenario.name ? await createScenarioServices(scenario, services) : services;
  // Lets the debugger console and the screenshot script control the fakes.
  globalThis.devServices = appServices;
  return { services: appServices, nativeViews };
}

const appPropsPromise = createAppProps();

function DevApp() {
  return <App {...use(appPropsPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
