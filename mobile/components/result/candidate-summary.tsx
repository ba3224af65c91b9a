import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfidenceBadge } from '@/components/result/confidence-badge';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { buildDefaultTitle, capitalizeFirstLetter, joinDetails } from '@/lib/stamp-text';
import type { Candidate } from '@/services/api/generated';

interface CandidateSummaryProps {
  candidate: Candidate;
  isBestMatch: boolean;
}

export function CandidateSummary({ candidate, isBestMatch }: CandidateSummaryProps): ReactElement {
  const { country, year, denomination, colour, catalogue_hint, is_corrected } = candidate;

  return (
    <View>
      <View style={styles.overlineRow}>
        <Text variant="overline">{isBestMatch && !is_corrected ? 'Best match' : 'Your match'}</Text>
        <ConfidenceBadge candidate={candidate} />
      </View>
      <Text variant="stampTitle" accessibilityRole="header">
        {buildDefaultTitle(candidate)}
      </Text>
      <Text color="textSecondary">
        {joinDetails([country, year, denomination, colour && capitalizeFirstLetter(colour)])}
      </Text>
      {catalogue_hint ? <Text color="textSecondary">Catalogue hint: {catalogue_hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  overlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
