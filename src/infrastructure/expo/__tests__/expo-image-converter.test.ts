import { ImageManipulator } from 'expo-image-manipulator';

import { DiskFullError, UnreadableImageError } from '@domain/errors/errors';

import { expoImageConverter } from '../expo-image-converter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/soup.heic';
const SAVED_IMAGE = { uri: 'file:///cache/soup.jpg', width: 2048, height: 1536 };

const image = { saveAsync: jest.fn(), release: jest.fn() };
const context = { renderAsync: jest.fn(), release: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  context.renderAsync.mockResolvedValue(image);
  image.saveAsync.mockResolvedValue(SAVED_IMAGE);
});

it('saves a JPEG of quality 0.8 within 2048 pixels', async () => {
  expect(await expoImageConverter.convertToJpeg(SOURCE_URI)).toEqual(SAVED_IMAGE);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(SOURCE_URI, { maxWidth: 2048, maxHeight: 2048 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('releases the context and the image', async () => {
  await expoImageConverter.convertToJpeg(SOURCE_URI);

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

it('rejects an undecodable image without leaking the context', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(expoImageConverter.convertToJpeg(SOURCE_URI)).rejects.toThrow(UnreadableImageError);

  expect(context.release).toHaveBeenCalled();
});

it('rejects on a full disk without leaking the image', async () => {
  image.saveAsync.mockRejectedValue(new Error('open failed: ENOSPC'));

  await expect(expoImageConverter.convertToJpeg(SOURCE_URI)).rejects.toThrow(DiskFullError);

  expect(image.release).toHaveBeenCalled();
});
