import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/ui/text-button';
import { PRIVACY_URL, TERMS_URL } from '@/constants/config';
import { spacing } from '@/constants/theme';
import { useOpenLink } from '@/hooks/use-open-link';

/** Links to the terms and the privacy policy. `children` precede them in the same row. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactElement {
  const openLink = useOpenLink();
  return (
    <View style={styles.row}>
      {children}
      <TextLink label="Terms of Use" onPress={() => openLink(TERMS_URL)} />
      <TextLink label="Privacy Policy" onPress={() => openLink(PRIVACY_URL)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
