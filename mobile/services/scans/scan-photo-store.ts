import type { FileStore } from '@/services/file-store';

/** The original keeps its own format, which decoders detect from the content. */
const EXTENSIONS = { cropped: 'jpg', original: 'original' };

export type ScanPhotoVariant = keyof typeof EXTENSIONS;

function parseScanId(fileName: string): string {
  return fileName.replace(/\..*/, '');
}

/** The photo files of unsaved scans, named by scan id. */
export class ScanPhotoStore {
  constructor(
    private readonly fileStore: FileStore,
    private readonly directory: string,
  ) {}

  /** Deletes a source in the cache directory, where each scan would leave several megabytes. */
  async savePhoto(scanId: string, variant: ScanPhotoVariant, sourceUri: string): Promise<void> {
    await this.fileStore.copyFile(sourceUri, this.buildPath(scanId, variant));
    await this.fileStore.deleteCacheFile(sourceUri).catch(() => undefined);
  }

  async resolveUri(scanId: string, variant: ScanPhotoVariant): Promise<string> {
    const uri = await this.fileStore.resolveUri(this.buildPath(scanId, variant));
    if (uri === null) {
      throw new Error(`scan ${scanId} has no ${variant} photo on this device`);
    }
    return uri;
  }

  /** Never rejects: `deletePhotosExcept` removes the file once the scan is gone. */
  async deletePhoto(scanId: string, variant: ScanPhotoVariant): Promise<void> {
    await this.fileStore.deleteFile(this.buildPath(scanId, variant)).catch(() => undefined);
  }

  /** Returns the ids of the scans that have a cropped photo. */
  async listScanIds(): Promise<string[]> {
    const fileNames = await this.fileStore.listFiles(this.directory);
    return fileNames.filter((name) => name.endsWith(`.${EXTENSIONS.cropped}`)).map(parseScanId);
  }

  async deletePhotosExcept(scanIds: string[]): Promise<void> {
    const retainedIds = new Set(scanIds);
    for (const fileName of await this.fileStore.listFiles(this.directory)) {
      if (!retainedIds.has(parseScanId(fileName))) {
        await this.fileStore.deleteFile(`${this.directory}/${fileName}`);
      }
    }
  }

  private buildPath(scanId: string, variant: ScanPhotoVariant): string {
    return `${this.directory}/${scanId}.${EXTENSIONS[variant]}`;
  }
}
