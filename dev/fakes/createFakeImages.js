/**
 * expo-image-picker and expo-image-manipulator. It scales dimensions, and never transforms bytes.
 *
 * @typedef {object} FakeImage
 * @property {number} width
 * @property {number} height
 * @property {number} [fileSize]
 * @property {Uint8Array | ((options: { maxEdge: number, quality: number }) => Uint8Array)} [bytes]
 *   What `encodeJpeg` yields. Without it, the file is not a readable image.
 */
export function createFakeImages(temporaryFiles, getPermission) {
  let nextImage = null;

  function writeTemporaryFile(directoryName, image) {
    const uri = `file:///cache/${directoryName}/${temporaryFiles.size}.jpg`;
    temporaryFiles.set(uri, image);
    return uri;
  }

  const images = {
    async pickImage(source) {
      if (source === 'camera' && getPermission('camera') !== 'granted') {
        throw new Error('The camera permission is not granted.');
      }
      const pendingImage = nextImage;
      nextImage = null;
      const image = await pendingImage;
      if (image === null) return null;
      const { width, height, fileSize } = image;
      return { uri: writeTemporaryFile('ImagePicker', image), width, height, fileSize };
    },
    async encodeJpeg(uri, { maxEdge, quality }) {
      const image = temporaryFiles.get(uri);
      if (!image?.bytes) throw new Error('uri is not a readable image.');
      const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
      const jpeg = {
        bytes: typeof image.bytes === 'function' ? image.bytes({ maxEdge, quality }) : image.bytes,
        width: Math.max(1, Math.round(image.width * scale)),
        height: Math.max(1, Math.round(image.height * scale)),
      };
      writeTemporaryFile('ImageManipulator', jpeg);
      return jpeg;
    },
    async deleteTemporaryFiles() {
      temporaryFiles.clear();
    },
  };

  return {
    adapters: { images },
    controls: {
      /** @param {FakeImage | Promise<FakeImage | null> | null} image `null` cancels the picker. */
      setNextImage(image) {
        nextImage = image;
      },
      getTemporaryFiles: () => [...temporaryFiles.keys()],
    },
  };
}
