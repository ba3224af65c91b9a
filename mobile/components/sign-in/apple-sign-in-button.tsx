import { useMutation, useQuery } from '@tanstack/react-query';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  isAvailableAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { opacities, radii, sizes } from '@/constants/theme';
import { useSession } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import { authenticateWithApple } from '@/services/sign-in';

const BUTTON_STYLES = {
  dark: AppleAuthenticationButtonStyle.WHITE,
  light: AppleAuthenticationButtonStyle.BLACK,
};

/** Apple's own button. Renders nothing on a device without Sign in with Apple. */
export function AppleSignInButton(): ReactElement | null {
  const { signIn } = useSession();
  const { colorScheme } = useTheme();
  const { data: isAvailable } = useQuery({
    queryKey: ['apple-sign-in-availability'],
    queryFn: isAvailableAsync,
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => authenticateWithApple().then(signIn),
  });

  if (!isAvailable) {
    return null;
  }
  return (
    <>
      <View style={isPending && styles.disabled}>
        <AppleAuthenticationButton
          testID="apple-sign-in-button"
          buttonType={AppleAuthenticationButtonType.SIGN_IN}
          buttonStyle={BUTTON_STYLES[colorScheme]}
          cornerRadius={radii.button}
          onPress={() => mutate()}
          style={styles.button}
        />
      </View>
      {error && !hasErrorCode(error, 'cancelled') && (
        <Banner tone="error" message={getErrorMessage(error)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: sizes.button },
  disabled: { opacity: opacities.disabled, pointerEvents: 'none' },
});
