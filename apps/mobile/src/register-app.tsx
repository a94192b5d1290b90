import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import { ServicesContext, type Services } from '@/lib/services';

/** Starts the app with an entry point's services. `Wrapper` lets the entry draw around the app. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  const routes = require.context('./app');

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <Wrapper>
          <ExpoRoot context={routes} />
        </Wrapper>
      </ServicesContext>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
