import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { BackHeader, SectionHeader, TitleHeader } from '@/components/ui/headers';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { PRIVACY_URL, TERMS_URL } from '@/constants/config';
import { sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useAccount, useUpdateAccount } from '@/contexts/session-context';
import { useOpenLink } from '@/hooks/use-open-link';
import { getErrorMessage } from '@/services/api/error-messages';

const LEGAL_DOCUMENTS = [
  { title: 'Privacy Policy', icon: 'lock-closed-outline', url: PRIVACY_URL },
  { title: 'Terms of Use', icon: 'document-text-outline', url: TERMS_URL },
] as const;

export function PrivacyScreen(): ReactElement {
  const { has_ai_consent: hasConsent, ai_provider_name: providerName } = useAccount();
  const updateAccount = useUpdateAccount();
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const consentChange = useMutation({
    mutationFn: () => updateAccount({ has_ai_consent: !hasConsent }),
  });

  return (
    <Screen header={<BackHeader />}>
      <TitleHeader title="Privacy and AI" />
      <Card style={styles.card}>
        <SectionHeader
          title="Use of AI"
          trailing={
            <Badge
              label={hasConsent ? 'Allowed' : 'Not allowed'}
              tone={hasConsent ? 'success' : 'warning'}
            />
          }
        />
        <Text color="textSecondary">
          With your permission, Perfora sends the photos you identify, your chat messages and the
          details of a stamp you ask about to <Text variant="bodyStrong">{providerName}</Text>. Your
          email address is never sent.
        </Text>
        <Text color="textSecondary">
          Without it, identifying and chat are paused. Your collection and its values work as
          before.
        </Text>
        {!isOnline && <OfflineBanner message="Changing this needs a connection" />}
        {isOnline && consentChange.error && (
          <Banner tone="error" message={getErrorMessage(consentChange.error)} />
        )}
        <Button
          label={hasConsent ? 'Withdraw permission' : 'Allow AI'}
          variant={hasConsent ? 'secondary' : 'primary'}
          disabled={!isOnline}
          isLoading={consentChange.isPending}
          onPress={() => consentChange.mutate()}
        />
      </Card>
      <ListGroup title="Legal">
        {LEGAL_DOCUMENTS.map(({ url, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            accessibilityRole="link"
            trailing={<Icon name="open-outline" size={sizes.iconSmall} color="textSecondary" />}
            onPress={() => openLink(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});
