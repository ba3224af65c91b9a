import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ConsentSheet } from '@/components/app/consent-sheet';
import { QueryProvider } from '@/components/app/query-provider';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { AccessGateProvider } from '@/contexts/access-gate-context';
import { CollectionProvider } from '@/contexts/collection-context';
import { ScanQueueProvider } from '@/contexts/scan-queue-context';
import { useSession } from '@/contexts/session-context';

export default function SignedInLayout(): ReactElement | null {
  const { session } = useSession();
  if (!session) {
    return null;
  }

  // The key discards every in-memory cache when the user changes.
  return (
    <QueryProvider key={session.account.id}>
      <AccessGateProvider>
        <CollectionProvider>
          <ScanQueueProvider>
            <SheetProvider>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Screen name="index" />
                <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
                <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
                {/* The dismiss gesture would compete with dragging the crop. */}
                <Stack.Screen
                  name="crop"
                  options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
                />
                {/* The full-screen back swipe of iOS 26 would compete with scrubbing a chart. */}
                <Stack.Screen name="history" options={{ fullScreenGestureEnabled: false }} />
                <Stack.Screen
                  name="stamps/[itemId]/index"
                  options={{ fullScreenGestureEnabled: false }}
                />
              </Stack>
              <ConsentSheet />
            </SheetProvider>
          </ScanQueueProvider>
        </CollectionProvider>
      </AccessGateProvider>
    </QueryProvider>
  );
}
