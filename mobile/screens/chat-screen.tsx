import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChatIntroduction } from '@/components/chat/chat-introduction';
import { ChatOfflineBanner } from '@/components/chat/chat-offline-banner';
import { StarterQuestions } from '@/components/chat/starter-questions';
import { ThreadRow, ThreadRowSkeleton } from '@/components/chat/thread-row';
import { Button } from '@/components/ui/button';
import { TitleHeader } from '@/components/ui/headers';
import { RequestErrorView } from '@/components/ui/request-error-view';
import { Screen } from '@/components/ui/screen';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { GENERAL_QUESTIONS } from '@/constants/starter-questions';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useChatThreads } from '@/hooks/use-chat-threads';

export function ChatScreen(): ReactElement {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { data: threads, error, refetch } = useChatThreads();

  const header = (
    <View style={styles.header}>
      <TitleHeader title="Chat" />
      {!isOnline && <ChatOfflineBanner />}
      {threads?.length === 0 && <ChatIntroduction />}
      <Button
        label="Ask a question"
        icon="create-outline"
        disabled={!isOnline}
        onPress={() => router.navigate('/threads/new')}
      />
      {threads?.length !== 0 && (
        <Text variant="overline" accessibilityRole="header" style={styles.section}>
          Your conversations
        </Text>
      )}
    </View>
  );

  function renderPlaceholder(): ReactElement | null {
    if (threads) return null;
    if (!isOnline)
      return <Text color="textSecondary">They will load when you’re back online.</Text>;
    return error ? (
      <RequestErrorView
        isCompact
        title="Couldn’t load your chats"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <SkeletonGroup label="Loading your conversations" style={styles.skeletons}>
        <ThreadRowSkeleton />
        <ThreadRowSkeleton />
      </SkeletonGroup>
    );
  }

  return (
    <Screen isScrollable={false} hasGutter={false} hasTabBar>
      <FlatList
        data={threads}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          <StarterQuestions
            questions={GENERAL_QUESTIONS}
            onSelect={({ id }) =>
              router.navigate({ pathname: '/threads/new', params: { questionId: id } })
            }
          />
        }
        ListFooterComponentStyle={styles.section}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  header: { gap: spacing.sm },
  section: { marginTop: spacing.sm },
  skeletons: { gap: spacing.xs },
});
