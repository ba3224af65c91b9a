import type { PlanOffer } from '@/services/billing';

export const PLAN_OFFERS: PlanOffer[] = [
  { plan: 'weekly', price: '2.99', currency: 'USD', trialDays: 0 },
  { plan: 'monthly', price: '5.99', currency: 'USD', trialDays: 0 },
  { plan: 'annual', price: '29.99', currency: 'USD', trialDays: 0 },
];

/** An in-memory `FileStore`. `files` maps each path to its source URI, its URL or its text. */
export function createFakeFileStore() {
  const files = new Map<string, string>();
  const listPaths = (directory) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  return {
    files,
    copyFile: jest.fn(async (sourceUri, path) => void files.set(path, sourceUri)),
    downloadFile: jest.fn(async (url, path) => void files.set(path, url)),
    writeText: jest.fn(async (path, text) => void files.set(path, text)),
    resolveUri: jest.fn(async (path) => (files.has(path) ? `file:///documents/${path}` : null)),
    listFiles: jest.fn(async (directory) =>
      listPaths(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    ),
    deleteFile: jest.fn(async (path) => void files.delete(path)),
    deleteCacheFile: jest.fn(async () => {}),
    deleteDirectory: jest.fn(async (directory) =>
      listPaths(directory).forEach((path) => files.delete(path)),
    ),
  };
}

function createFakeSecureStore() {
  const values = new Map<string, string>();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void values.delete(key)),
  };
}

/** In-memory `Services` whose functions are Jest mocks. */
export function createFakeServices() {
  return {
    apiUrl: 'https://api.perfora.test',
    billing: {
      getPlans: jest.fn(async () => PLAN_OFFERS),
      purchase: jest.fn(async (plan) => ({ status: 'active', receipt: `receipt-${plan}` })),
      restore: jest.fn(async () => null),
      getStatus: jest.fn(async () => null),
    },
    secureStore: createFakeSecureStore(),
    fileStore: createFakeFileStore(),
    sharing: { shareFile: jest.fn(async () => {}) },
    system: { openSettings: jest.fn(async () => {}), setColorScheme: jest.fn() },
    createFilePart: jest.fn(async (uri) => new Blob([uri], { type: 'image/jpeg' })),
  };
}
