import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfidenceBadge } from '@/components/result/confidence-badge';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/headers';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { describeDifferences } from '@/lib/candidates';
import { buildDefaultTitle } from '@/lib/stamp-text';
import type { Candidate } from '@/services/api/generated';

interface AlternativeListProps {
  candidates: Candidate[];
  /** An element of `candidates`. */
  selectedCandidate: Candidate;
  disabled: boolean;
  onSelect: (index: number) => void;
}

export function AlternativeList({
  candidates,
  selectedCandidate,
  disabled,
  onSelect,
}: AlternativeListProps): ReactElement | null {
  const alternatives = candidates.filter((candidate) => candidate !== selectedCandidate);
  if (alternatives.length === 0) return null;

  return (
    <View style={styles.list}>
      <SectionHeader
        title="Other matches"
        trailing={<Text variant="caption">{alternatives.length} more</Text>}
      />
      {alternatives.map((alternative) => {
        const index = candidates.indexOf(alternative);
        return (
          <Card key={index} disabled={disabled} onPress={() => onSelect(index)}>
            <Text variant="rowTitle">{buildDefaultTitle(alternative)}</Text>
            {describeDifferences(alternative, selectedCandidate).map((difference) => (
              <Text key={difference} variant="caption">
                {difference}
              </Text>
            ))}
            <View style={styles.footer}>
              <ConfidenceBadge candidate={alternative} />
              <Text variant="captionStrong" color="accent">
                Use this match
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginTop: -spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
