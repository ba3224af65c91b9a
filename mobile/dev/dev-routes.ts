import type { RequireContext } from 'expo-router';

import { appRoutes } from '@/root';

const extraRoutes: RequireContext = require.context('./routes');

function loadRoute(key: string): unknown {
  return extraRoutes.keys().includes(key) ? extraRoutes(key) : appRoutes(key);
}

/** The app's routes and those in `dev/routes`, which replace a route with the same path. */
export const devRoutes = Object.assign(loadRoute, {
  keys: () => [...new Set([...appRoutes.keys(), ...extraRoutes.keys()])],
}) as RequireContext;
