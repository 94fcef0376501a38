// Turns a picked file into a JPEG in memory. The files are deleted at once, so a draft never has an
// image on disk.

import { MAX_IMAGE_BYTES } from '@fiveline/client/crypto/messages/messageCipher.js';
import { logError } from '@fiveline/client/logError.js';
import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { MAX_IMAGE_EDGE_PX } from '@fiveline/contract/limits.js';

import { getImageUri } from './getImageUri';

const JPEG_QUALITIES = [0.8, 0.5];

/** @typedef {{ bytes: Uint8Array, uri: string, width: number, height: number }} DraftImage */

export function createImagePicker({ images, sodium }) {
  async function encodeJpeg(fileUri, quality) {
    try {
      return await images.encodeJpeg(fileUri, { maxEdge: MAX_IMAGE_EDGE_PX, quality });
    } catch (error) {
      throw new FivelineError(ERROR_CODES.imageUnreadable, 'fileUri is not a readable image', {
        cause: error,
      });
    }
  }

  async function compressImage(fileUri) {
    for (const quality of JPEG_QUALITIES) {
      const jpeg = await encodeJpeg(fileUri, quality);
      if (jpeg.bytes.length <= MAX_IMAGE_BYTES) return jpeg;
    }
    throw new FivelineError(ERROR_CODES.imageTooLarge, `The JPEG exceeds ${MAX_IMAGE_BYTES} bytes`);
  }

  /** Never rejects: the next pick and the next launch try again. */
  async function deleteTemporaryImages() {
    try {
      await images.deleteTemporaryFiles();
    } catch (error) {
      logError('deleteTemporaryImages', error);
    }
  }

  return {
    deleteTemporaryImages,

    /**
     * @param {'library' | 'camera'} source
     * @returns {Promise<DraftImage | null>} `null` if the user cancels.
     * @throws {FivelineError} `image-unreadable` or `image-too-large`.
     */
    async pickImage(source) {
      try {
        const file = await images.pickImage(source);
        if (!file) return null;
        const jpeg = await compressImage(file.uri);
        return { ...jpeg, uri: getImageUri(sodium, jpeg.bytes) };
      } finally {
        await deleteTemporaryImages();
      }
    },
  };
}
