import type { CameraView } from 'expo-camera';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';

import { useScanQueueActions } from '@/contexts/scan-queue-context';
import { useToast } from '@/contexts/toast-context';
import { useIdentifyScans } from '@/hooks/use-identify-scans';
import { createGuideCrop } from '@/lib/crop';
import { pickPhotos } from '@/services/photo-picker';
import { describePhotoError } from '@/services/scans/scan-messages';

interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

export interface PhotoInput {
  capturePhoto: (camera: CameraView, guideRatio: number) => Promise<void>;
  /** One photo opens for review; several are identified as a batch in Recent. */
  importPhotos: () => Promise<void>;
  activeSource: 'camera' | 'library' | null;
  importProgress: ImportProgress | null;
}

const SOURCE_ERROR_MESSAGES = {
  camera: 'The camera couldn’t take the photo. Try again.',
  library: 'Those photos couldn’t be opened. Try again.',
};

/** Adds photos from the camera or the photo library to the scan queue. */
export function usePhotoInput(): PhotoInput {
  const router = useRouter();
  const showToast = useToast();
  const identifyScans = useIdentifyScans();
  const { addPhoto, reviewPhoto, setReviewedScan } = useScanQueueActions();
  const [activeSource, setActiveSource] = useState<PhotoInput['activeSource']>(null);
  const [importProgress, setImportProgress] = useState<ImportProgress | null>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isBusyRef = useRef(false);

  async function runSourceTask(
    source: 'camera' | 'library',
    task: () => Promise<void>,
  ): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setActiveSource(source);
    await task().catch(() => showToast(SOURCE_ERROR_MESSAGES[source], { tone: 'error' }));
    isBusyRef.current = false;
    setActiveSource(null);
    setImportProgress(null);
  }

  async function addPhotos(uris: string[]): Promise<string[]> {
    const scanIds: string[] = [];
    const errors: unknown[] = [];
    for (const [index, uri] of uris.entries()) {
      setImportProgress({ completedCount: index, totalCount: uris.length });
      try {
        scanIds.push(await addPhoto(uri));
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      const summary = uris.length > 1 ? `Skipped ${errors.length} of ${uris.length} photos. ` : '';
      showToast(summary + describePhotoError(errors[0]), { tone: 'error' });
    }
    return scanIds;
  }

  return {
    activeSource,
    importProgress,
    capturePhoto: (camera, guideRatio) =>
      runSourceTask('camera', async () => {
        void impactAsync(ImpactFeedbackStyle.Medium);
        const { uri } = await camera.takePictureAsync();
        await reviewPhoto(uri, (size) => createGuideCrop(size, guideRatio)).catch((error) =>
          showToast(describePhotoError(error), { tone: 'error' }),
        );
      }),
    importPhotos: () =>
      runSourceTask('library', async () => {
        const uris = await pickPhotos();
        const scanIds = await addPhotos(uris);
        if (uris.length === 1) {
          setReviewedScan(scanIds[0] ?? null);
        } else if (scanIds.length > 0) {
          router.navigate('/recent');
          // Recent lists the newest scan first, so this identifies from the top down.
          identifyScans(scanIds.reverse());
        }
      }),
  };
}
