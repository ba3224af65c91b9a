import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useAccessGate } from '@/contexts/access-gate-context';
import { useAccount, useUpdateAccount } from '@/contexts/session-context';
import { getErrorMessage } from '@/services/api/error-messages';

/** Asks for consent to send photos and questions to the AI provider. The access gate opens it. */
export function ConsentSheet(): ReactElement {
  const { isConsentSheetOpen, closeConsentSheet } = useAccessGate();
  const providerName = useAccount().ai_provider_name;
  const updateAccount = useUpdateAccount();
  const consent = useMutation({
    mutationFn: () => updateAccount({ has_ai_consent: true }),
    onSuccess: closeConsentSheet,
  });

  function declineConsent(): void {
    consent.reset();
    closeConsentSheet();
  }

  return (
    <Sheet
      isOpen={isConsentSheetOpen}
      onClose={declineConsent}
      overline="Your privacy"
      title="Allow AI to help?"
    >
      <Text color="textSecondary">
        To identify stamps and answer questions, Perfora sends the following to its AI provider,{' '}
        <Text variant="bodyStrong">{providerName}</Text>.
      </Text>
      <ListGroup footnote="Your email address is never sent. You can change your mind in Settings.">
        <ListRow
          icon="image-outline"
          title="Stamp photos"
          subtitle="Only those you choose to identify"
        />
        <ListRow
          icon="chatbubble-ellipses-outline"
          title="Chat messages"
          subtitle="With the details of a stamp you ask about"
        />
      </ListGroup>
      {consent.error && <Banner tone="error" message={getErrorMessage(consent.error)} />}
      <Button
        label="Allow and continue"
        isLoading={consent.isPending}
        onPress={() => consent.mutate()}
      />
      <TextButton label="Not now" onPress={declineConsent} />
    </Sheet>
  );
}
