import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChatOfflineBanner } from '@/components/chat/chat-offline-banner';
import { Banner } from '@/components/ui/banner';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { TextInput } from '@/components/ui/text-input';
import { opacities, sizes, spacing, typography } from '@/constants/theme';
import { useIsOnline } from '@/contexts/connectivity-context';
import { createThemedStyles } from '@/contexts/theme-context';
import type { ChatComposer } from '@/hooks/use-chat-composer';
import { questionSchema } from '@/lib/chat';
import { formatDateTimePhrase, getNextUtcMidnight } from '@/lib/dates';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';

const MAX_VISIBLE_LINE_COUNT = 5;
const LINE_HEIGHT = typography.body.lineHeight;

export function Composer({ composer }: { composer: ChatComposer }): ReactElement {
  const { draft, setDraft, pendingQuestion, error, submittedAt, sendQuestion } = composer;
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isEditable = isOnline && !pendingQuestion;
  const { data: question, error: validationError } = questionSchema.safeParse(draft);

  function sendDraft(): void {
    if (question) sendQuestion(question);
  }

  function renderBanner(): ReactElement | null {
    if (!isOnline) return <ChatOfflineBanner />;
    if (!error) return null;
    if (hasErrorCode(error, 'chat_limit_reached')) {
      return (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={getErrorMessage(error)}
          detail={`You can ask again ${formatDateTimePhrase(getNextUtcMidnight(submittedAt))}.`}
        />
      );
    }
    return (
      <Banner
        tone="error"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', disabled: !question, onPress: sendDraft }}
      />
    );
  }

  return (
    <View style={styles.composer}>
      {renderBanner()}
      <Field error={validationError?.issues[0]?.message}>
        <View style={styles.row}>
          <TextInput
            accessibilityLabel="Your question"
            placeholder="Ask about stamps"
            value={pendingQuestion ? '' : draft}
            onChangeText={setDraft}
            editable={isEditable}
            multiline
            style={[styles.input, !isOnline && styles.disabled]}
          />
          <IconButton
            variant="filled"
            icon="arrow-up"
            label="Send"
            size={sizes.input}
            disabled={!isEditable || !question}
            onPress={sendDraft}
          />
        </View>
      </Field>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const verticalPadding = (sizes.input - LINE_HEIGHT) / 2 - sizes.border;
  return {
    composer: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
    input: {
      flex: 1,
      minHeight: sizes.input,
      maxHeight: sizes.input + (MAX_VISIBLE_LINE_COUNT - 1) * LINE_HEIGHT,
      paddingHorizontal: spacing.md,
      paddingTop: verticalPadding,
      paddingBottom: verticalPadding,
      borderWidth: sizes.border,
      borderColor: colors.border,
      borderRadius: sizes.input / 2,
      backgroundColor: colors.surface,
    },
    disabled: { opacity: opacities.disabled },
  };
});
