import type { FileStore } from '@/services/file-store';

const CACHE_NAME = 'perfora-files';

// One object URL per file, so that resolving a path twice gives the same URI, as on a phone.
const objectUrls = new Map<string, string>();

async function writeFile(path: string, response: Response): Promise<void> {
  if (!response.ok) {
    throw new Error(`GET ${response.url} failed with status ${response.status}`);
  }
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${path}`, new Response(await response.blob()));
  objectUrls.delete(path);
}

async function listPaths(directory: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  const requests = await cache.keys();
  return requests
    .map((request) => decodeURI(new URL(request.url).pathname).slice(1))
    .filter((path) => path.startsWith(`${directory}/`));
}

async function deleteFile(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(`/${path}`);
  objectUrls.delete(path);
}

/** A `FileStore` on the browser's Cache API, which persists across reloads. */
export const browserFileStore: FileStore = {
  async copyFile(sourceUri, path) {
    await writeFile(path, await fetch(sourceUri));
  },

  async downloadFile(url, path, { token, signal }) {
    const headers = { Authorization: `Bearer ${token}` };
    await writeFile(path, await fetch(url, { headers, signal }));
  },

  async writeText(path, text) {
    await writeFile(path, new Response(text));
  },

  async resolveUri(path) {
    const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
    const blob = await response?.blob();
    if (blob && !objectUrls.has(path)) {
      objectUrls.set(path, URL.createObjectURL(blob));
    }
    return objectUrls.get(path) ?? null;
  },

  async listFiles(directory) {
    const paths = await listPaths(directory);
    return paths
      .map((path) => path.slice(directory.length + 1))
      .filter((name) => !name.includes('/'));
  },

  deleteFile,

  async deleteDirectory(directory) {
    await Promise.all((await listPaths(directory)).map(deleteFile));
  },

  // A browser keeps the camera's and the picker's output in memory.
  async deleteCacheFile() {},
};
