import { ImageManipulator } from 'expo-image-manipulator';
import RNFS from 'react-native-fs';

import { imageConverter } from '@/platform/native/imageConverter';

import { resetFileSystemMock } from './nativeTestSupport';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const CONVERSION = { sourcePath: '/cache/source', format: 'jpeg', quality: 0.8, selectWidth: ({ width }) => width / 2 };

beforeEach(() => resetFileSystemMock(RNFS));

function createImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/Image%20output/a.jpg', width, height }));
  return { width, height, saveAsync, release: jest.fn() };
}

function mockPhoto() {
  const original = createImage(4000, 3000);
  const resized = createImage(2000, 1500);
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, original, resized };
}

it('returns the plain path and the size of the output', async () => {
  mockPhoto();

  expect(await imageConverter.convertImage(CONVERSION)).toEqual({
    path: '/cache/Image output/a.jpg',
    width: 2000,
    height: 1500,
  });
});

it('resizes by width alone, to keep the aspect ratio', async () => {
  const { context } = mockPhoto();

  await imageConverter.convertImage(CONVERSION);

  expect(context.resize).toHaveBeenCalledWith({ width: 2000 });
});

it('never enlarges an image', async () => {
  mockPhoto();

  expect(await imageConverter.convertImage({ ...CONVERSION, selectWidth: () => 8000 })).toMatchObject({ width: 4000 });
});

it('saves in the requested format and quality', async () => {
  const { resized } = mockPhoto();

  await imageConverter.convertImage({ ...CONVERSION, format: 'png' });

  expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'png', compress: 0.8 });
});

it('rejects with UnreadableImage when decoding fails', async () => {
  const { context } = mockPhoto();
  context.renderAsync.mockReset().mockRejectedValue(new Error('Could not load the image'));

  await expect(imageConverter.convertImage(CONVERSION)).rejects.toMatchObject({ code: 'UnreadableImage' });
});

it('releases every native object when saving fails', async () => {
  const { context, original, resized } = mockPhoto();
  resized.saveAsync.mockRejectedValue(new Error('Writing image data to the file has failed'));

  await expect(imageConverter.convertImage(CONVERSION)).rejects.toThrow('has failed');

  for (const nativeObject of [context, original, resized]) expect(nativeObject.release).toHaveBeenCalledTimes(1);
});
