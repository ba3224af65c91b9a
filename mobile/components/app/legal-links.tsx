import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/ui/text-button';
import { PRIVACY_URL, TERMS_URL } from '@/constants/config';
import { spacing } from '@/constants/theme';
import { openHttpsUrl } from '@/services/external-links';

/** Links to the terms and the privacy policy. `children` precede them in the same row. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {children}
      <TextLink label="Terms of Use" onPress={() => void openHttpsUrl(TERMS_URL)} />
      <TextLink label="Privacy Policy" onPress={() => void openHttpsUrl(PRIVACY_URL)} />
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
