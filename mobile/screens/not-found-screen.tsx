import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { useSession } from '@/contexts/session-context';
import { useGoBack } from '@/hooks/use-go-back';

export function NotFoundScreen(): ReactElement {
  const { session } = useSession();
  const goBack = useGoBack();

  return (
    <Screen>
      <StateView
        icon="help"
        title="Address unknown"
        message="The link may be incomplete or out of date."
        action={{
          label: 'Back to Perfora',
          onPress: session ? goBack : () => router.dismissTo('/welcome'),
        }}
      />
    </Screen>
  );
}
