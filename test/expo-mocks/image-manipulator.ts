import { Platform } from 'react-native';

// Models expo-image-manipulator and modules/image-background for an image of one colour. A URI names that colour.

type MockImage = ReturnType<typeof createImage>;

export const SaveFormat = { JPEG: 'jpeg' };

/** The contexts and images that have not been released. */
export const liveObjects = new Set<object>();

/** Android's encoder drops the alpha of premultiplied pixels, whereas ImageIO composites them on white. */
export const encodeImage = jest.fn(async (color: string, _options: object) => {
  const backgroundColor = Platform.OS === 'android' ? 'black' : 'white';
  return { uri: `${color === 'transparent' ? backgroundColor : color}.jpg`, width: 2048, height: 1536 };
});

function createSharedObject<Fields extends object>(fields: Fields) {
  const sharedObject = { ...fields, release: (): void => void liveObjects.delete(sharedObject) };
  liveObjects.add(sharedObject);
  return sharedObject;
}

function createImage(color: string) {
  return createSharedObject({ color, saveAsync: (options: object) => encodeImage(color, options) });
}

function readColor(source: string | MockImage): string {
  if (typeof source === 'string' && source.endsWith('.png')) return source.replace('.png', '');
  if (typeof source === 'string') throw new Error(`Could not load the image: ${source}`);
  if (!liveObjects.has(source)) throw new Error('Cannot use shared object that was already released');
  return source.color;
}

export const ImageManipulator = {
  manipulate: jest.fn((source: string | MockImage) =>
    createSharedObject({ renderAsync: async () => createImage(readColor(source)) }),
  ),
};

export const imageBackgroundModule = {
  fillWithWhiteAsync: async (image: MockImage) => createImage(readColor(image).replace('transparent', 'white')),
};
