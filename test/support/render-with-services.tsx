import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ServicesContext, type FirebaseClient } from '@/lib/services';

import { createFakeDeviceServices } from '../fakes/fake-device-services';

/** A `wrapper` for `render` or `renderHook`. It has no Firebase, so mock the data module. */
export function createServicesWrapper(services = createFakeDeviceServices()) {
  const allServices = { ...services, firebase: {} as FirebaseClient };
  return function ServicesProvider({ children }: PropsWithChildren) {
    return <ServicesContext value={allServices}>{children}</ServicesContext>;
  };
}

export function renderWithServices(element: ReactElement, services = createFakeDeviceServices()) {
  render(element, { wrapper: createServicesWrapper(services) });
  return services;
}
