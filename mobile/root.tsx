import { ExpoRoot, type RequireContext } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/contexts/services-context';
import type { Services } from '@/services/services';

export const appRoutes: RequireContext = require.context('./app');

interface RootProps {
  services: Services;
  routes?: RequireContext;
}

/** The composition root: the whole app, given its dependencies. */
export function Root({ services, routes = appRoutes }: RootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
