import { DiskFullError, UnreadableImageError } from '@domain/errors/errors';
import { PHOTO_MAX_DIMENSION } from '@domain/photos/photo';
import { encodeImage, ImageManipulator, liveObjects } from '@test/expo-mocks/image-manipulator';

import { createExpoImageConverter } from '../expo-image-converter';
import { fillImageBackground } from '../image-background';

jest.mock('expo', () => ({
  requireNativeModule: () => jest.requireActual('@test/expo-mocks/image-manipulator').imageBackgroundModule,
}));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/expo-mocks/image-manipulator'));

const { convertToJpeg } = createExpoImageConverter(fillImageBackground);

it('saves a JPEG of quality 0.8 within 2048 pixels', async () => {
  expect(await convertToJpeg('red.png', PHOTO_MAX_DIMENSION)).toEqual({ uri: 'red.jpg', width: 2048, height: 1536 });

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('red.png', { maxWidth: 2048, maxHeight: 2048 });
  expect(encodeImage).toHaveBeenCalledWith('red', { format: 'jpeg', compress: 0.8 });
});

it('saves transparent pixels as white', async () => {
  expect(await convertToJpeg('transparent.png', PHOTO_MAX_DIMENSION)).toMatchObject({ uri: 'white.jpg' });
});

it('releases every context and image', async () => {
  await convertToJpeg('transparent.png', PHOTO_MAX_DIMENSION);

  expect(liveObjects.size).toBe(0);
});

it('rejects an undecodable image without leaking the context', async () => {
  await expect(convertToJpeg('soup.txt', PHOTO_MAX_DIMENSION)).rejects.toThrow(UnreadableImageError);

  expect(liveObjects.size).toBe(0);
});

it('rejects on a full disk without leaking an image', async () => {
  encodeImage.mockRejectedValueOnce(new Error('open failed: ENOSPC'));

  await expect(convertToJpeg('red.png', PHOTO_MAX_DIMENSION)).rejects.toThrow(DiskFullError);

  expect(liveObjects.size).toBe(0);
});
