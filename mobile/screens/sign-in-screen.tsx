import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeForm } from '@/components/sign-in/code-form';
import { BackHeader, TitleHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { CODE_LENGTH, extractCode, parseLinkEmail } from '@/lib/sign-in-input';
import { NotFoundScreen } from '@/screens/not-found-screen';

/** Code entry. Welcome opens it with `email`; the mailed link adds `code`. */
export function SignInScreen(): ReactElement {
  const params = useLocalSearchParams();
  if (!params.email) {
    return <NotFoundScreen />;
  }
  const email = parseLinkEmail(String(params.email));
  const linkCode = extractCode(String(params.code ?? ''));

  return (
    <Screen header={<BackHeader onBack={() => router.dismissTo('/welcome')} />}>
      <TitleHeader overline="Sign in" title="Check your email" />
      <Text color="textSecondary">
        Open the link we sent to <Text variant="bodyStrong">{email}</Text>, or enter its{' '}
        {CODE_LENGTH}-digit code here.
      </Text>
      {/* The key restarts the form when a link arrives while this screen is open. */}
      <CodeForm key={`${email}:${linkCode}`} email={email} linkCode={linkCode} />
    </Screen>
  );
}
