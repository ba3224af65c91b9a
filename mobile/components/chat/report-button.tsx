import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useToast } from '@/contexts/toast-context';
import { useReportMessage } from '@/hooks/use-chat-messages';
import { getErrorMessage } from '@/services/api/error-messages';
import type { ChatMessage, ReportReason } from '@/services/api/generated';

const REASONS: { reason: ReportReason; icon: IconName; title: string }[] = [
  { reason: 'inaccurate', icon: 'close-circle-outline', title: 'It’s wrong or misleading' },
  { reason: 'offensive', icon: 'warning-outline', title: 'It’s offensive or harmful' },
  { reason: 'other', icon: 'ellipsis-horizontal', title: 'Something else' },
];

export function ReportButton({ reply }: { reply: ChatMessage }): ReactElement {
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, reset, variables, isPending, error } = useReportMessage(reply);

  function openSheet(): void {
    reset();
    setIsSheetOpen(true);
  }

  function handleReported(): void {
    setIsSheetOpen(false);
    showToast('Thank you. The reply was reported.', { tone: 'success' });
  }

  return (
    <>
      {reply.is_reported ? (
        <Text variant="caption">Reported</Text>
      ) : (
        <IconButton
          icon="flag-outline"
          iconSize={sizes.iconSmall}
          color="textSecondary"
          label="Report this reply"
          onPress={openSheet}
          style={styles.button}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        overline="Report"
        title="What’s wrong with this reply?"
      >
        <ListGroup footnote="Perfora’s team can read a reply that you report.">
          {REASONS.map(({ reason, ...rowProps }) => (
            <ListRow
              key={reason}
              {...rowProps}
              isLoading={isPending && variables === reason}
              disabled={isPending && variables !== reason}
              onPress={() => mutate(reason, { onSuccess: handleReported })}
            />
          ))}
        </ListGroup>
        {error && <Banner tone="error" message={getErrorMessage(error)} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.sm },
});
