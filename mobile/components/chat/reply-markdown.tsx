import { memo, type ReactElement } from 'react';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { fonts, radii, sizes, spacing, typography } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useOpenLink } from '@/hooks/use-open-link';

// Loading an image would send a request to an address that the model chose.
const markdownParser = MarkdownIt().disable('image');

export const ReplyMarkdown = memo(function ReplyMarkdown({
  markdown,
}: {
  markdown: string;
}): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink();

  function handleLinkPress(url: string): boolean {
    openLink(url);
    // True would make the library open the URL too, whatever its scheme.
    return false;
  }

  return (
    <Markdown markdownit={markdownParser} onLinkPress={handleLinkPress} style={styles}>
      {markdown}
    </Markdown>
  );
});

// The keys are the library's node types.
const useStyles = createThemedStyles(({ colors }) => {
  const block = { marginTop: 0, marginBottom: spacing.sm };
  const heading = { ...typography.bodyStrong, marginBottom: spacing.xxs };
  const code = { backgroundColor: colors.accentTint, borderWidth: 0 };
  const codeBlock = { ...block, ...code, borderRadius: radii.small };
  const listMarker = { marginLeft: spacing.xxs, marginRight: spacing.xs, color: colors.accent };
  return {
    body: { ...typography.body, color: colors.text },
    paragraph: { ...block, marginBottom: spacing.xs },
    textgroup: { flexShrink: 1 },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    strong: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    link: { color: colors.accent },
    bullet_list: { ...block, gap: spacing.xxs },
    ordered_list: { ...block, gap: spacing.xxs },
    bullet_list_icon: { ...listMarker, fontFamily: fonts.bold },
    ordered_list_icon: listMarker,
    blockquote: {
      ...block,
      marginLeft: 0,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderColor: colors.borderStrong,
      backgroundColor: colors.accentTint,
    },
    code_inline: { ...code, padding: 0 },
    code_block: codeBlock,
    fence: codeBlock,
    table: { ...block, borderWidth: 0 },
    th: { fontFamily: fonts.semibold },
    tr: { borderColor: colors.border },
    hr: { ...block, height: sizes.border, backgroundColor: colors.borderSubtle },
  };
});
