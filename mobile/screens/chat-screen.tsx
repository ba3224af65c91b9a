import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChatIntroduction } from '@/components/chat/chat-introduction';
import { ChatOfflineBanner } from '@/components/chat/chat-offline-banner';
import { StarterQuestions } from '@/components/chat/starter-questions';
import { ThreadRow, ThreadRowSkeleton } from '@/components/chat/thread-row';
import { Button } from '@/components/ui/button';
import { TitleHeader } from '@/components/ui/headers';
import { ListScreen } from '@/components/ui/list-screen';
import { RequestErrorView } from '@/components/ui/request-error-view';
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

  const listHeader = (
    <View style={styles.header}>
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
      return <Text color="textSecondary">These will load when you’re back online.</Text>;
    return error ? (
      <RequestErrorView
        isCompact
        title="Couldn’t load conversations"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <SkeletonGroup label="Loading your conversations" style={styles.rows}>
        <ThreadRowSkeleton />
        <ThreadRowSkeleton />
      </SkeletonGroup>
    );
  }

  return (
    <ListScreen hasTabBar header={<TitleHeader title="Chat" />}>
      {(listProps) => (
        <FlatList
          {...listProps}
          data={threads}
          renderItem={({ item }) => <ThreadRow thread={item} />}
          ListHeaderComponent={listHeader}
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
          contentContainerStyle={[listProps.contentContainerStyle, styles.rows]}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  section: { marginTop: spacing.sm },
  rows: { gap: spacing.xs },
});
