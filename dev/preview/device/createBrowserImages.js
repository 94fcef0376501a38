/** Resolves the file that the user chooses, or `null`. */
function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    document.body.append(input);
    input.click();
  });
}

/** Like the phone's picker, it reports zero for a file whose dimensions it cannot read. */
async function readDimensions(file) {
  const [{ value: bitmap }] = await Promise.allSettled([createImageBitmap(file)]);
  return { width: bitmap?.width ?? 0, height: bitmap?.height ?? 0 };
}

/**
 * The image picker and manipulator, on a file input and a canvas. `temporaryFiles` records the name
 * of each file that a phone would leave in its cache.
 *
 * @returns {import('@fiveline/app/src/services/adapters').Images}
 */
export function createBrowserImages(temporaryFiles, permissions) {
  const blobByUri = new Map();

  function writeTemporaryFile(blob) {
    const uri = `file:///cache/${crypto.randomUUID()}`;
    blobByUri.set(uri, blob);
    temporaryFiles.set(uri, blob.type);
    return uri;
  }

  return {
    async pickImage(source) {
      if (source === 'camera' && (await permissions.getStatus('camera')) !== 'granted') {
        throw new Error('The camera permission is not granted.');
      }
      const file = await chooseFile();
      if (!file) return null;
      return {
        uri: writeTemporaryFile(file),
        fileSize: file.size,
        ...(await readDimensions(file)),
      };
    },

    async encodeJpeg(uri, { maxEdge, quality }) {
      const bitmap = await createImageBitmap(blobByUri.get(uri));
      const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      writeTemporaryFile(jpeg);
      return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
    },

    async deleteTemporaryFiles() {
      blobByUri.clear();
      temporaryFiles.clear();
    },
  };
}
