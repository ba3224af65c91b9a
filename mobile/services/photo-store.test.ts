import { PhotoStore } from '@/services/photo-store';
import { createFakeFileStore } from '@/test/fake-services';

let fileStore;
let photoStore;

beforeEach(() => {
  jest.useFakeTimers();
  fileStore = createFakeFileStore();
  photoStore = new PhotoStore({
    fileStore,
    directory: 'photos',
    apiUrl: 'https://api.perfora.test',
    token: 'session-token',
  });
});

afterEach(() => jest.useRealTimers());

async function startWithImageKeys(imageKeys) {
  photoStore.setImageKeys(imageKeys);
  await photoStore.start();
  await jest.advanceTimersByTimeAsync(0);
}

function getRequestedPaths() {
  return fileStore.downloadFile.mock.calls.map(([, path]) => path);
}

it('downloads all thumbnails before any full photo', async () => {
  await startWithImageKeys(['a', 'b']);

  expect(getRequestedPaths()).toEqual([
    'photos/a-thumbnail.jpg',
    'photos/b-thumbnail.jpg',
    'photos/a-full.jpg',
    'photos/b-full.jpg',
  ]);
});

it('requests a photo by key and size with the session token', async () => {
  await startWithImageKeys(['a']);

  expect(fileStore.downloadFile).toHaveBeenCalledWith(
    'https://api.perfora.test/images/a?size=thumbnail',
    'photos/a-thumbnail.jpg',
    expect.objectContaining({ token: 'session-token' }),
  );
});

it('runs at most three downloads at once', async () => {
  fileStore.downloadFile.mockReturnValue(new Promise(() => {}));

  await startWithImageKeys(['a', 'b', 'c', 'd']);

  expect(fileStore.downloadFile).toHaveBeenCalledTimes(3);
});

it('downloads the photos that come on screen in order, before the queued ones', async () => {
  photoStore.setImageKeys(['a', 'b', 'c', 'd', 'e']);
  fileStore.downloadFile.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 10)),
  );
  await photoStore.start();

  photoStore.subscribe({ imageKey: 'e', size: 'full' }, () => {});
  photoStore.subscribe({ imageKey: 'd', size: 'full' }, () => {});
  await jest.advanceTimersByTimeAsync(10);

  expect(getRequestedPaths().slice(3, 5)).toEqual(['photos/e-full.jpg', 'photos/d-full.jpg']);
});

it('notifies a subscriber when its photo has been downloaded', async () => {
  const listener = jest.fn();
  photoStore.subscribe({ imageKey: 'a', size: 'full' }, listener);

  await startWithImageKeys(['a']);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('resolves a stored photo without a download', async () => {
  const photo = { imageKey: 'a', size: 'full' };
  fileStore.files.set('photos/a-full.jpg', 'stored');
  photoStore.subscribe(photo, () => {});

  await photoStore.start();

  expect(photoStore.getUri(photo)).toBe('file:///documents/photos/a-full.jpg');
  expect(fileStore.downloadFile).not.toHaveBeenCalled();
});

it('retries failed downloads after a delay', async () => {
  const error = new Error('network unreachable');
  fileStore.downloadFile.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await startWithImageKeys(['a']);
  expect(fileStore.files.size).toBe(0);

  await jest.advanceTimersByTimeAsync(2_000);

  expect(fileStore.files.size).toBe(2);
});

it('retries a failed download after all others', async () => {
  fileStore.downloadFile.mockRejectedValueOnce(new Error('status 404'));

  await startWithImageKeys(['a', 'b', 'c']);

  expect(getRequestedPaths().at(-1)).toBe('photos/a-thumbnail.jpg');
});

it('does not rebuild the download queue for unchanged image keys', async () => {
  fileStore.downloadFile.mockRejectedValue(new Error('status 404'));
  await startWithImageKeys(['a']);
  fileStore.downloadFile.mockClear();

  photoStore.setImageKeys(['a']);

  expect(fileStore.downloadFile).not.toHaveBeenCalled();
});

it('downloads the photos of an item that replaces another', async () => {
  await startWithImageKeys(['a']);

  photoStore.setImageKeys(['b']);

  expect(getRequestedPaths()).toContain('photos/b-thumbnail.jpg');
});

it('deletes the photos of an item that left the collection', async () => {
  await startWithImageKeys(['a', 'b']);

  photoStore.setImageKeys(['b']);

  expect([...fileStore.files.keys()]).toEqual(['photos/b-thumbnail.jpg', 'photos/b-full.jpg']);
});

it('deletes nothing before the collection is known', async () => {
  fileStore.files.set('photos/a-full.jpg', 'stored');

  await photoStore.start();

  expect(fileStore.deleteFile).not.toHaveBeenCalled();
});

it('aborts its downloads and starts no other when stopped', async () => {
  fileStore.downloadFile.mockImplementation(
    (_url, _path, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await startWithImageKeys(['a', 'b']);

  photoStore.stop();
  await jest.runAllTimersAsync();

  const signals = fileStore.downloadFile.mock.calls.map(([, , { signal }]) => signal);
  expect(signals.map((signal) => signal.aborted)).toEqual([true, true, true]);
});
