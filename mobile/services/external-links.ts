import { openBrowserAsync } from 'expo-web-browser';

function isHttpsUrl(url: string): boolean {
  return /^https:\/\/[^\s/]/i.test(url);
}

/**
 * Opens `url` in the in-app browser and resolves to whether it opened. URLs come from sellers and
 * from model output, so every scheme other than HTTPS is refused.
 */
export async function openHttpsUrl(url: string): Promise<boolean> {
  if (!isHttpsUrl(url)) return false;
  try {
    await openBrowserAsync(url);
    return true;
  } catch {
    // Android rejects when no browser is installed.
    return false;
  }
}
