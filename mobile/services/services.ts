import type { ColorSchemeName } from 'react-native';

import type { Billing } from '@/services/billing';
import type { FileStore } from '@/services/file-store';

export interface SecureStore {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

interface Sharing {
  /** Opens the share sheet for the file at `path` in the `FileStore`. */
  shareFile(path: string, options: { mimeType: string; UTI: string }): Promise<void>;
}

export interface System {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Sets the appearance of native views, such as the keyboard; `unspecified` follows the system. */
  setColorScheme(colorScheme: ColorSchemeName): void;
}

/** The dependencies that an entry point passes to `Root`. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  secureStore: SecureStore;
  fileStore: FileStore;
  sharing: Sharing;
  system: System;
  /** Returns the multipart form part for the JPEG file at `uri`. */
  createFilePart(uri: string): Promise<Blob>;
}
