import { imageManipulatorModule, imagePickerModule } from './test/expoModules';

import { Directory, File, Paths } from 'expo-file-system';

import { images } from './images';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const PICKED_URI = 'file:///cache/ImagePicker/photo.heic';
const JPEG_OPTIONS = { maxEdge: 1_600, quality: 0.8 };

function writeCacheFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'image.jpg');
  file.create({ intermediates: true, overwrite: true });
  file.write(JPEG_BYTES);
  return file;
}

/** @returns {object[]} The native objects, which grow by one image on each render. */
function mockDecodedImage(decodedSize) {
  let size = decodedSize;
  const nativeObjects = [];
  const context = {
    release: jest.fn(),
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    async renderAsync() {
      if (size === null) throw new Error('Loading bitmap failed');
      const { width, height } = size;
      const saveAsync = jest.fn(async () => ({
        uri: writeCacheFile('ImageManipulator').uri,
        width,
        height,
      }));
      nativeObjects.push({ width, height, saveAsync, release: jest.fn() });
      return nativeObjects.at(-1);
    },
  };
  nativeObjects.push(context);
  imageManipulatorModule.manipulate.mockReturnValue(context);
  return nativeObjects;
}

describe('pickImage', () => {
  test.each([
    ['library', 'launchImageLibraryAsync'],
    ['camera', 'launchCameraAsync'],
  ])('returns a still image from the %s, without its file name', async (source, methodName) => {
    const image = { uri: PICKED_URI, width: 4_032, height: 3_024, fileSize: 2_000_000 };
    const assets = [{ ...image, type: 'image', fileName: 'IMG_0001.HEIC', exif: null }];
    imagePickerModule[methodName].mockResolvedValue({ canceled: false, assets });

    expect(await images.pickImage(source)).toEqual(image);
    expect(imagePickerModule[methodName]).toHaveBeenLastCalledWith({ mediaTypes: ['images'] });
  });

  test('returns null when the user cancels', async () => {
    imagePickerModule.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await images.pickImage('library')).toBeNull();
  });
});

describe('encodeJpeg', () => {
  test.each([
    [4_032, 3_024, 1_600, 1_200],
    [3_024, 4_032, 1_200, 1_600],
    [640, 480, 640, 480],
    [20_000, 2, 1_600, 1],
  ])('turns %i x %i into %i x %i', async (width, height, expectedWidth, expectedHeight) => {
    mockDecodedImage({ width, height });

    const jpeg = await images.encodeJpeg(PICKED_URI, JPEG_OPTIONS);

    expect(jpeg).toEqual({ bytes: JPEG_BYTES, width: expectedWidth, height: expectedHeight });
  });

  test('saves a JPEG at the given quality', async () => {
    const nativeObjects = mockDecodedImage({ width: 640, height: 480 });

    await images.encodeJpeg(PICKED_URI, JPEG_OPTIONS);

    expect(nativeObjects.at(-1).saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('releases the decoded pixels', async () => {
    const nativeObjects = mockDecodedImage({ width: 640, height: 480 });

    await images.encodeJpeg(PICKED_URI, JPEG_OPTIONS);

    expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });

  test('rejects a file that is not an image', async () => {
    mockDecodedImage(null);

    await expect(images.encodeJpeg(PICKED_URI, JPEG_OPTIONS)).rejects.toThrow('bitmap failed');
  });
});

describe('deleteTemporaryFiles', () => {
  test('deletes the files of the picker and the manipulator, and no others', async () => {
    const files = ['ImagePicker', 'ImageManipulator', 'Fonts'].map(writeCacheFile);

    await images.deleteTemporaryFiles();

    expect(files.map((file) => file.exists)).toEqual([false, false, true]);
  });

  test('succeeds when there is nothing to delete', async () => {
    await images.deleteTemporaryFiles();

    await images.deleteTemporaryFiles();

    expect(new Directory(Paths.cache, 'ImagePicker').exists).toBe(false);
  });
});
