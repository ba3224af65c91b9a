import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandOverline } from '@/components/app/brand-overline';
import { LegalLinks } from '@/components/app/legal-links';
import { AppleSignInButton } from '@/components/sign-in/apple-sign-in-button';
import { EmailForm } from '@/components/sign-in/email-form';
import { WelcomeArtwork } from '@/components/sign-in/welcome-artwork';
import { Banner } from '@/components/ui/banner';
import { TitleHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/contexts/session-context';

export function WelcomeScreen(): ReactElement {
  const { status } = useSession();
  const insets = useSafeAreaInsets();

  return (
    <Screen contentStyle={{ paddingBottom: insets.bottom }}>
      <WelcomeArtwork />
      <BrandOverline label="Perfora" />
      <TitleHeader
        title="Know what your stamps are worth."
        subtitle="Photograph a stamp to identify it and see today’s asking prices. Subscription required."
      />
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
