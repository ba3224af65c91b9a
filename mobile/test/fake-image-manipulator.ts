const ORIGINAL_SIZE = { width: 3000, height: 4000 };
export const UNREADABLE_URI = 'file:///cache/unreadable.jpg';

export const SaveFormat = { JPEG: 'jpeg' };

/** Called with the source URI, the operations and the options of each saved image. */
export const onImageSaved = jest.fn();
/** The contexts and images whose native memory has not been released. */
export const retainedObjects = new Set<object>();

function createSharedObject(properties) {
  const sharedObject = { ...properties, release: () => retainedObjects.delete(sharedObject) };
  retainedObjects.add(sharedObject);
  return sharedObject;
}

/** Replaces expo-image-manipulator. Every readable photo has `ORIGINAL_SIZE`. */
export const ImageManipulator = {
  manipulate(source) {
    const sourceUri = source.sourceUri ?? source;
    const operations = {};
    const recordOperation = (name) => (options) => {
      operations[name] = options;
      return context;
    };
    const saveAsync = async (options) => {
      onImageSaved({ sourceUri, ...operations, ...options });
      return { uri: 'file:///cache/cropped.jpg' };
    };
    const context = createSharedObject({
      crop: recordOperation('crop'),
      resize: recordOperation('resize'),
      rotate: recordOperation('rotate'),
      async renderAsync() {
        if (sourceUri === UNREADABLE_URI) {
          throw new Error('image could not be decoded');
        }
        return createSharedObject({ ...ORIGINAL_SIZE, sourceUri, saveAsync });
      },
    });
    return context;
  },
};
