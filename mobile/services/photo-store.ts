import type { ImageSize } from '@/services/api/generated';
import type { FileStore } from '@/services/file-store';
import { RetryTimer } from '@/services/retry-timer';

const MAX_CONCURRENT_DOWNLOADS = 3;

interface Photo {
  imageKey: string;
  size: ImageSize;
}

interface PhotoStoreOptions {
  fileStore: FileStore;
  /** A `FileStore` directory that holds nothing else. */
  directory: string;
  apiUrl: string;
  token: string;
}

interface PhotoSubscription {
  photo: Photo;
  listener: () => void;
}

function buildFileName({ imageKey, size }: Photo): string {
  return `${imageKey}-${size}.jpg`;
}

/**
 * Keeps the collection's photos on the device. Downloads the photos on screen first, then all
 * thumbnails, then all full photos.
 */
export class PhotoStore {
  private storedFileNames = new Set<string>();
  private readonly downloadingFileNames = new Set<string>();
  private readonly urisByFileName = new Map<string, string>();
  private readonly subscriptions = new Set<PhotoSubscription>();
  private readonly retryTimer = new RetryTimer();
  private visibleQueue: Photo[] = [];
  private backgroundQueue: Photo[] = [];
  /** Null until the collection is known; no file is deleted before then. */
  private imageKeys: string[] | null = null;
  private controller = new AbortController();
  private isRunning = false;

  constructor(private readonly options: PhotoStoreOptions) {}

  async start(): Promise<void> {
    const { fileStore, directory } = this.options;
    this.controller = new AbortController();
    this.storedFileNames = new Set(await fileStore.listFiles(directory));
    this.isRunning = !this.controller.signal.aborted;
    this.reconcileFiles();
  }

  stop(): void {
    this.isRunning = false;
    this.controller.abort();
    this.retryTimer.reset();
  }

  /** Downloads both sizes of each of `imageKeys`, and deletes other photos that are not on screen. */
  setImageKeys(imageKeys: string[]): void {
    // Every edit and refresh passes the same keys, and reconciling thousands delays the next frame.
    const isUnchanged =
      this.imageKeys?.length === imageKeys.length &&
      this.imageKeys.every((imageKey, index) => imageKey === imageKeys[index]);
    if (!isUnchanged) {
      this.imageKeys = imageKeys;
      this.reconcileFiles();
    }
  }

  /** Returns null until a subscription to `photo` has been notified. */
  getUri(photo: Photo): string | null {
    return this.urisByFileName.get(buildFileName(photo)) ?? null;
  }

  /** Marks `photo` as on screen until the returned function is called. */
  subscribe(photo: Photo, listener: () => void): () => void {
    const subscription = { photo, listener };
    this.subscriptions.add(subscription);
    if (this.getUri(photo) === null) {
      void this.resolveUri(buildFileName(photo));
      this.visibleQueue = this.listVisiblePhotos();
      this.resumeDownloads();
    }
    return () => this.subscriptions.delete(subscription);
  }

  resumeDownloads(): void {
    while (this.isRunning && this.downloadingFileNames.size < MAX_CONCURRENT_DOWNLOADS) {
      const photo = this.visibleQueue.shift() ?? this.backgroundQueue.shift();
      if (!photo) {
        return;
      }
      if (this.needsDownload(photo)) {
        void this.downloadPhoto(photo);
      }
    }
  }

  private listVisiblePhotos(): Photo[] {
    return [...this.subscriptions].map(({ photo }) => photo);
  }

  private reconcileFiles(): void {
    if (!this.isRunning) {
      return;
    }
    const imageKeys = this.imageKeys ?? [];
    const photos = [
      ...this.listVisiblePhotos(),
      ...imageKeys.map((imageKey): Photo => ({ imageKey, size: 'thumbnail' })),
      ...imageKeys.map((imageKey): Photo => ({ imageKey, size: 'full' })),
    ];
    if (this.imageKeys !== null) {
      this.deleteFilesExcept(new Set(photos.map(buildFileName)));
    }
    this.backgroundQueue = photos.filter((photo) => this.needsDownload(photo));
    this.resumeDownloads();
  }

  private deleteFilesExcept(retainedFileNames: Set<string>): void {
    const fileNames = [...this.storedFileNames].filter((name) => !retainedFileNames.has(name));
    for (const fileName of fileNames) {
      this.storedFileNames.delete(fileName);
      this.urisByFileName.delete(fileName);
      // After a failure, the next start lists the file again and repeats the deletion.
      this.options.fileStore.deleteFile(this.buildPath(fileName)).catch(() => undefined);
    }
  }

  private needsDownload(photo: Photo): boolean {
    const fileName = buildFileName(photo);
    return !this.storedFileNames.has(fileName) && !this.downloadingFileNames.has(fileName);
  }

  private async downloadPhoto(photo: Photo): Promise<void> {
    const { fileStore, apiUrl, token } = this.options;
    const { signal } = this.controller;
    const fileName = buildFileName(photo);
    const url = `${apiUrl}/images/${photo.imageKey}?size=${photo.size}`;
    this.downloadingFileNames.add(fileName);
    try {
      await fileStore.downloadFile(url, this.buildPath(fileName), { token, signal });
    } catch {
      this.scheduleRetry(photo);
      return;
    } finally {
      this.downloadingFileNames.delete(fileName);
    }
    this.storedFileNames.add(fileName);
    this.retryTimer.reset();
    this.resumeDownloads();
    await this.resolveUri(fileName);
  }

  /** Requeues `photo` last, so that a photo that always fails cannot block the others. */
  private scheduleRetry(photo: Photo): void {
    if (this.isRunning) {
      this.backgroundQueue.push(photo);
      this.retryTimer.schedule(() => this.resumeDownloads());
    }
  }

  private async resolveUri(fileName: string): Promise<void> {
    const subscriptions = [...this.subscriptions].filter(
      ({ photo }) => buildFileName(photo) === fileName,
    );
    if (subscriptions.length === 0) {
      return;
    }
    const uri = await this.options.fileStore.resolveUri(this.buildPath(fileName));
    if (uri !== null) {
      this.urisByFileName.set(fileName, uri);
      subscriptions.forEach(({ listener }) => listener());
    }
  }

  private buildPath(fileName: string): string {
    return `${this.options.directory}/${fileName}`;
  }
}
