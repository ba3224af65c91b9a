import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfidenceBadge } from '@/components/result/confidence-badge';
import { ScanPhoto } from '@/components/scan/scan-photo';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useScanQueueActions, useScanState } from '@/contexts/scan-queue-context';
import { useIdentifyScans } from '@/hooks/use-identify-scans';
import { formatAge } from '@/lib/dates';
import { buildDefaultTitle, capitalizeFirstLetter, joinDetails } from '@/lib/stamp-text';
import { describeScan } from '@/services/scans/scan-messages';
import { canIdentify, isInProgress, type ScanRecord } from '@/services/scans/scan-record';

function ScanSummary({ scan }: { scan: ScanRecord }): ReactElement {
  const uploadProgress = useScanState((state) => state.uploadProgressById[scan.id] ?? 0);
  const identification = scan.serverScan?.identification;
  const candidate = identification?.candidates[identification.selected_index];
  const age = formatAge(scan.createdAt);

  if (candidate) {
    return (
      <>
        <Text variant="rowTitle" numberOfLines={2}>
          {buildDefaultTitle(candidate)}
        </Text>
        <Text variant="caption">{joinDetails([candidate.country, candidate.year, age])}</Text>
        <View style={styles.badge}>
          <ConfidenceBadge candidate={candidate} />
        </View>
      </>
    );
  }
  return (
    <>
      {scan.status === 'failed' ? (
        <Text variant="captionStrong" color="warning">
          {describeScan(scan).title}
        </Text>
      ) : (
        <Text variant="rowTitle">{describeScan(scan).title}</Text>
      )}
      {scan.status === 'uploading' ? (
        <ProgressBar label="Upload" progress={uploadProgress} style={styles.progress} />
      ) : (
        <Text variant="caption">{capitalizeFirstLetter(age)}</Text>
      )}
    </>
  );
}

interface RecentScanRowProps {
  scan: ScanRecord;
  onDiscardPress: (scanId: string) => void;
}

export const RecentScanRow = memo(function RecentScanRow({
  scan,
  onDiscardPress,
}: RecentScanRowProps): ReactElement {
  const router = useRouter();
  const isOnline = useIsOnline();
  const identifyScans = useIdentifyScans();
  const { setReviewedScan } = useScanQueueActions();
  const hasFailed = scan.status === 'failed';

  function openScan(): void {
    if (scan.status === 'identified') {
      // Otherwise the Scan tab would open the same Result again.
      setReviewedScan(null);
      router.navigate(`/result/${scan.id}`);
    } else {
      setReviewedScan(scan.id);
      router.dismissTo('/scan');
    }
  }

  return (
    <Card variant="row" testID="recent-scan" style={styles.card}>
      <Touchable onPress={openScan} style={styles.content}>
        <ScanPhoto scan={scan} />
        <View style={styles.summary}>
          <ScanSummary scan={scan} />
        </View>
      </Touchable>
      {canIdentify(scan) && (
        <IconButton
          icon={hasFailed ? 'refresh' : 'sparkles-outline'}
          label={hasFailed ? 'Retry' : 'Identify'}
          disabled={!isOnline}
          onPress={() => identifyScans([scan.id])}
        />
      )}
      {isInProgress(scan) ? (
        <View style={styles.spinner}>{scan.status !== 'queued' && <Spinner />}</View>
      ) : (
        <IconButton
          icon="trash-outline"
          label="Discard"
          color="textSecondary"
          iconSize={sizes.icon}
          onPress={() => onDiscardPress(scan.id)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingRight: spacing.xxs, marginBottom: spacing.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  badge: { alignItems: 'flex-start', marginTop: spacing.xxs },
  progress: { marginVertical: spacing.xs },
  spinner: { width: sizes.touchTarget },
});
