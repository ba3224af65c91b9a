import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
  useRoute,
} from 'expo-router/react-navigation';

/** Keyed by route name. */
const SCREEN_NAMES: Record<string, string | undefined> = {
  scan: 'Scan',
  collection: 'Collection',
  chat: 'Chat',
  settings: 'Settings',
  recent: 'Recent',
  history: 'History',
  'result/[scanId]': 'Result',
  'stamps/[itemId]/index': 'Stamp',
  'threads/[threadId]': 'Chat',
  'threads/new': 'Chat',
};

/** The display name of the screen below this one in the stack. */
export function usePreviousScreenName(): string | undefined {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    return (
      previousRoute &&
      SCREEN_NAMES[getFocusedRouteNameFromRoute(previousRoute) ?? previousRoute.name]
    );
  });
}
