import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeForm } from '@/components/sign-in/code-form';
import { BackHeader } from '@/components/ui/headers';
import { Icon } from '@/components/ui/icon';
import { Rosette } from '@/components/ui/rosette';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { extractCode, parseLinkEmail } from '@/lib/sign-in-input';
import { NotFoundScreen } from '@/screens/not-found-screen';

const ROSETTE_SIZE = 96;

/** Code entry. Welcome opens it with `email`; the mailed link adds `code`. */
export function SignInScreen(): ReactElement {
  const isShortScreen = useIsShortScreen();
  const params = useLocalSearchParams();
  if (!params.email) {
    return <NotFoundScreen />;
  }
  const email = parseLinkEmail(String(params.email));
  const linkCode = extractCode(String(params.code ?? ''));

  return (
    <Screen header={<BackHeader onBack={() => router.dismissTo('/welcome')} />}>
      <View style={styles.introduction}>
        {!isShortScreen && (
          <Rosette size={ROSETTE_SIZE}>
            <Icon name="mail-open-outline" size={sizes.iconLarge} />
          </Rosette>
        )}
        <Text variant="stampTitle" align="center" accessibilityRole="header">
          Check your email
        </Text>
        <Text color="textSecondary" align="center">
          Open the link or enter the code sent to{'\n'}
          <Text variant="bodyStrong">{email}</Text>
        </Text>
      </View>
      {/* The key restarts the form when a link arrives while this screen is open. */}
      <CodeForm key={`${email}:${linkCode}`} email={email} linkCode={linkCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingBottom: spacing.xs },
});
