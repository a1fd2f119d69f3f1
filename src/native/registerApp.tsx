import {type ComponentType, type ReactNode, useEffect, useState} from 'react';
import {AppRegistry, Platform} from 'react-native';

import {handleBackgroundFetch} from '@sotto/lib/notifications/background';
import {hasPushToken} from '@sotto/lib/notifications/registration';
import type {PhoneServices} from '@sotto/lib/services/services';

import {name as appName} from '../../app.json';
import {registerHeadlessFetch} from './notifications/backgroundFetch';

type ServicesFactory = () => Promise<PhoneServices>;

/** A failure is not cached: iOS can prewarm the app while the Keychain is still locked. */
function memoizeServices(createServices: ServicesFactory): ServicesFactory {
  let servicesPromise: Promise<PhoneServices> | null = null;
  return () => {
    servicesPromise ??= createServices().catch(error => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  };
}

/** iOS has no headless task. It launches the app with no screen and waits for the fetch handler. */
async function resumeBackgroundFetch({
  accountStore,
  backgroundFetch,
}: PhoneServices): Promise<void> {
  if (Platform.OS === 'ios' && hasPushToken(accountStore)) {
    await backgroundFetch.start();
  }
}

function reportFatalError(error: unknown): void {
  ErrorUtils.getGlobalHandler()(error, true);
}

/** Registers the screens and the background tasks, which share one set of services. */
export function registerApp(
  App: ComponentType<{services: PhoneServices}>,
  createServices: ServicesFactory,
): void {
  const loadServices = memoizeServices(createServices);

  function Root(): ReactNode {
    const [services, setServices] = useState<PhoneServices | null>(null);
    useEffect(() => {
      loadServices().then(setServices, reportFatalError);
    }, []);
    useEffect(() => {
      // A shared file must outlive the share sheet, so it is deleted at the next launch.
      services?.fileStore
        .deleteFiles()
        .catch(services.crashReporter.recordError);
    }, [services]);
    // The splash screen stays up until App hides it.
    return services && <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  registerHeadlessFetch(() => loadServices().then(handleBackgroundFetch));
  loadServices().then(resumeBackgroundFetch).catch(console.warn);
}
