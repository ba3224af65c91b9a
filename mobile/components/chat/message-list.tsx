import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { ExchangeView } from '@/components/chat/exchange-view';
import type { ListProps } from '@/components/ui/list-screen';
import type { Exchange } from '@/lib/chat';

interface MessageListProps extends ListProps {
  exchanges: Exchange[];
  /** Shown above the exchanges. */
  children: ReactNode;
}

export function MessageList({ exchanges, children, ...listProps }: MessageListProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  // Scrolling to the end instead would hide the beginning of a long reply.
  function scrollToExchange({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  return (
    <ScrollView
      {...listProps}
      ref={scrollRef}
      contentContainerStyle={[listProps.contentContainerStyle, styles.content]}
    >
      {children}
      {exchanges.map((exchange, index) => (
        <ExchangeView
          key={exchange.question.id}
          exchange={exchange}
          onLayout={index === exchanges.length - 1 ? scrollToExchange : undefined}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
