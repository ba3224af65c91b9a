import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { useSession } from '@/contexts/session-context';
import { useToast } from '@/contexts/toast-context';
import { createDemoSession } from '@/dev/dev-api';
import { WelcomeScreen } from '@/screens/welcome-screen';
import { getErrorMessage } from '@/services/api/error-messages';

/** Welcome, with a test login in the empty corner beside the artwork. */
export default function DevWelcomeScreen(): ReactElement {
  const { signIn } = useSession();
  const showToast = useToast();
  const insets = useSafeAreaInsets();
  const demoSignIn = useMutation({
    mutationFn: () => createDemoSession().then(signIn),
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });

  return (
    <>
      <WelcomeScreen />
      <Chip
        testID="dev-control"
        label="Demo"
        accessibilityLabel="Demo account"
        icon="flask-outline"
        isLoading={demoSignIn.isPending}
        onPress={() => demoSignIn.mutate()}
        style={{ position: 'absolute', top: Math.max(insets.top, spacing.xs), right: spacing.xs }}
      />
    </>
  );
}
