import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** Where the two libraries write, under the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** Both edges are explicit, because Android truncates a derived edge and fails on 0. */
function getBoundedSize({ width, height }, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  const scaleEdge = (edge) => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/** @type {import('../services/adapters').Images} */
export const images = {
  async pickImage(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launchPicker({ mediaTypes: ['images'] });
    if (canceled) return null;
    const [{ uri, width, height, fileSize }] = assets;
    return { uri, width, height, fileSize };
  },

  // Decoding applies the EXIF orientation, and the JPEG is written from the pixels alone.
  async encodeJpeg(uri, { maxEdge, quality }) {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects = [context];
    async function renderImage() {
      const image = await context.renderAsync();
      nativeObjects.push(image);
      return image;
    }

    try {
      context.resize(getBoundedSize(await renderImage(), maxEdge));
      const image = await renderImage();
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return { bytes: await new File(jpeg.uri).bytes(), width: jpeg.width, height: jpeg.height };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },

  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
