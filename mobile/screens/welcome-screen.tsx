import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandOverline } from '@/components/app/brand-overline';
import { LegalLinks } from '@/components/app/legal-links';
import { AppleSignInButton } from '@/components/sign-in/apple-sign-in-button';
import { EmailForm } from '@/components/sign-in/email-form';
import { WelcomeArtwork } from '@/components/sign-in/welcome-artwork';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/contexts/session-context';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

export function WelcomeScreen(): ReactElement {
  const { status } = useSession();
  const isNarrowScreen = useIsNarrowScreen();
  const insets = useSafeAreaInsets();

  return (
    <Screen contentStyle={{ paddingBottom: insets.bottom }}>
      <WelcomeArtwork />
      <BrandOverline label="Perfora" />
      <View style={styles.introduction}>
        <Text variant={isNarrowScreen ? 'stampTitle' : 'screenTitle'} accessibilityRole="header">
          Know what your stamps are worth.
        </Text>
        <Text color="textSecondary">
          Photograph a stamp to identify it and see today’s asking prices. Subscription required.
        </Text>
      </View>
      {status === 'expired' && (
        <Banner
          message="You’ve been signed out"
          detail="Sign in again to pick up where you left off."
        />
      )}
      <EmailForm />
      <AppleSignInButton />
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingBottom: spacing.xxs },
});
