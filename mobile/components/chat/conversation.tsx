import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { AttachedStamp } from '@/components/chat/attached-stamp';
import { ChatIntroduction } from '@/components/chat/chat-introduction';
import { Composer } from '@/components/chat/composer';
import { DeleteThreadButton } from '@/components/chat/delete-thread-button';
import { ExchangeSkeleton } from '@/components/chat/exchange-view';
import { MessageList } from '@/components/chat/message-list';
import { StarterQuestions } from '@/components/chat/starter-questions';
import { DiscardChangesDialog } from '@/components/ui/discard-changes-dialog';
import { BackHeader } from '@/components/ui/headers';
import { ListScreen } from '@/components/ui/list-screen';
import { RequestErrorView } from '@/components/ui/request-error-view';
import { GENERAL_QUESTIONS, STAMP_QUESTIONS } from '@/constants/starter-questions';
import { useCollectionItem } from '@/contexts/collection-context';
import { useChatComposer } from '@/hooks/use-chat-composer';
import { useChatMessages, type ThreadTarget } from '@/hooks/use-chat-messages';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useGoBack } from '@/hooks/use-go-back';
import { groupExchanges } from '@/lib/chat';

interface ConversationProps {
  thread: ThreadTarget;
  /** Sent as soon as the screen opens. */
  initialQuestion?: string;
}

export function Conversation({ thread, initialQuestion }: ConversationProps): ReactElement {
  const goBack = useGoBack();
  const item = useCollectionItem(thread.item_id);
  const { data: messages, error, refetch } = useChatMessages(thread);
  const composer = useChatComposer(thread);
  const exchanges = groupExchanges(messages ?? [], composer.pendingQuestion);
  const isSending = composer.pendingQuestion !== undefined;

  const [isDeleted, setIsDeleted] = useState(false);
  const discardGuard = useDiscardGuard(composer.draft.trim() !== '' && !isSending && !isDeleted);
  // Navigating from an effect lets the discard guard turn off first.
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted, goBack]);

  const sendInitialQuestion = useEffectEvent(composer.sendQuestion);
  useEffect(() => {
    if (initialQuestion) sendInitialQuestion(initialQuestion);
  }, [initialQuestion]);

  const deleteButton = messages?.length ? (
    <DeleteThreadButton
      threadId={thread.id}
      disabled={isSending}
      onDeleted={() => setIsDeleted(true)}
    />
  ) : null;

  function renderPlaceholder(): ReactElement {
    if (messages) {
      return (
        <>
          <ChatIntroduction />
          <StarterQuestions
            questions={item ? STAMP_QUESTIONS : GENERAL_QUESTIONS}
            onSelect={({ text }) => discardGuard.confirmDiscard(() => composer.sendQuestion(text))}
          />
        </>
      );
    }
    return error ? (
      <RequestErrorView title="Couldn’t load this conversation" error={error} onRetry={refetch} />
    ) : (
      <ExchangeSkeleton />
    );
  }

  return (
    <>
      <ListScreen
        header={<BackHeader trailing={deleteButton} />}
        footer={messages && <Composer composer={composer} />}
      >
        {(listProps) => (
          <MessageList {...listProps} exchanges={exchanges}>
            {item && <AttachedStamp item={item} />}
            {exchanges.length === 0 && renderPlaceholder()}
          </MessageList>
        )}
      </ListScreen>
      <DiscardChangesDialog {...discardGuard} />
    </>
  );
}
