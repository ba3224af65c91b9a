import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Appearance, Linking } from 'react-native';

import { deviceFileStore } from '@/services/file-store';
import type { Services } from '@/services/services';

/** The services that the operating system provides. */
export type PlatformServices = Omit<Services, 'apiUrl' | 'billing'>;

export const deviceServices: PlatformServices = {
  secureStore: SecureStore,
  fileStore: deviceFileStore,
  sharing: {
    shareFile: (path, options) => shareAsync(new File(Paths.document, path).uri, options),
  },
  system: {
    openSettings: () => Linking.openSettings(),
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
  },
  // React Native's FormData takes this descriptor in place of a Blob and reads the file natively.
  createFilePart: async (uri) =>
    ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
