import { TextInput } from 'react-native';

import { browserFileStore } from '@/dev/browser-file-store';
import { SECURE_STORE_PREFIX } from '@/dev/storage-keys';
import type { PlatformServices } from '@/services/device-services';

async function saveAsDownload(path: string): Promise<void> {
  const uri = await browserFileStore.resolveUri(path);
  if (uri === null) {
    throw new Error(`no file to share at path ${path}`);
  }
  const link = document.createElement('a');
  link.href = uri;
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

/** Stand-ins for the native modules that a browser lacks. */
export const browserServices: PlatformServices = {
  secureStore: {
    getItemAsync: async (key) => localStorage.getItem(SECURE_STORE_PREFIX + key),
    setItemAsync: async (key, value) => localStorage.setItem(SECURE_STORE_PREFIX + key, value),
    deleteItemAsync: async (key) => localStorage.removeItem(SECURE_STORE_PREFIX + key),
  },
  fileStore: browserFileStore,
  sharing: { shareFile: saveAsDownload },
  system: {
    openSettings: async () => alert("Change this site's permissions in the browser's address bar."),
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme =
        colorScheme === 'unspecified' ? 'light dark' : colorScheme;
    },
  },
  createFilePart: async (uri) => (await fetch(uri)).blob(),
};

export function installBrowserPolyfills(): void {
  // BottomSheetTextInput calls this function, which react-native-web has under its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  // expo-camera mirrors the preview of a webcam that reports no direction, which reverses lettering.
  const { getSettings } = MediaStreamTrack.prototype;
  MediaStreamTrack.prototype.getSettings = function () {
    return { facingMode: 'environment', ...getSettings.call(this) };
  };

  // A multiline input grows with its text on a phone; a textarea has two rows by default.
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule('textarea { field-sizing: content }');
  // A covered screen keeps its layout on a phone. The browser's stack sets `display: none`, so
  // FlashList would measure every row as 0 high, render thousands of them and lose its offset.
  styleSheet.insertRule(`[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    &, * { visibility: hidden !important }
  }`);
  document.adoptedStyleSheets.push(styleSheet);
}
