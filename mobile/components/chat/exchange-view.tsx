import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { ReplyMarkdown } from '@/components/chat/reply-markdown';
import { ReportButton } from '@/components/chat/report-button';
import { BrandMark } from '@/components/ui/brand-mark';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { FadeIn } from '@/components/ui/fade-in';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { splitDisclaimer, type Exchange } from '@/lib/chat';
import type { ChatMessage } from '@/services/api/generated';

interface ExchangeViewProps extends Pick<ViewProps, 'onLayout'> {
  exchange: Exchange;
}

export function ExchangeView({ exchange, onLayout }: ExchangeViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.exchange}>
      <View style={styles.question}>
        <Text selectable>{exchange.question.text}</Text>
      </View>
      <View style={styles.author}>
        <BrandMark size={sizes.icon} />
        <Text variant="overline">Assistant</Text>
      </View>
      {exchange.reply ? <Reply reply={exchange.reply} /> : <PendingReply />}
    </View>
  );
}

export function ExchangeSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup label="Loading the conversation" style={[styles.exchange, styles.lines]}>
      <Skeleton width="70%" height={sizes.row} radius={radii.card} style={styles.trailing} />
      <Skeleton width="30%" />
      <Skeleton height={4 * sizes.row} radius={radii.card} />
    </SkeletonGroup>
  );
}

function Reply({ reply }: { reply: ChatMessage }): ReactElement {
  const styles = useStyles();
  const { markdown, disclaimer } = splitDisclaimer(reply.text);
  return (
    <FadeIn>
      <Card testID="assistant-reply" style={styles.reply}>
        <ReplyMarkdown markdown={markdown} />
        <Divider />
        <View style={styles.replyFooter}>
          <Text variant="caption" style={styles.disclaimer}>
            {disclaimer}
          </Text>
          <ReportButton reply={reply} />
        </View>
      </Card>
    </FadeIn>
  );
}

function PendingReply(): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <SkeletonGroup label="The assistant is writing" style={styles.lines}>
        <Text variant="caption">Writing an answer…</Text>
        <Skeleton height={spacing.sm} />
        <Skeleton height={spacing.sm} width="85%" />
        <Skeleton height={spacing.sm} width="55%" />
      </SkeletonGroup>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  exchange: { paddingTop: spacing.md },
  question: {
    maxWidth: '84%',
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xxs,
    backgroundColor: colors.accentSecondaryTint,
  },
  author: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  reply: { paddingBottom: 0 },
  replyFooter: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  disclaimer: { flex: 1 },
  lines: { gap: spacing.sm },
  trailing: { alignSelf: 'flex-end' },
}));
