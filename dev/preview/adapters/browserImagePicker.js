const MAX_SIDE_PIXELS = 1280;

const selectFile = source =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png';
    if (source === 'camera') {
      input.capture = 'user';
    }
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const downscaleImage = async file => {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    bitmap.width * scale,
    bitmap.height * scale,
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
};

export const browserImagePicker = {
  pickPhoto: async source => {
    const file = await selectFile(source);
    if (!file) {
      return null;
    }
    try {
      const blob = await downscaleImage(file);
      return {
        uri: URL.createObjectURL(blob),
        sizeBytes: blob.size,
        formDataPart: blob,
      };
    } catch (cause) {
      const error = new Error(`Cannot decode ${file.name}`, { cause });
      throw Object.assign(error, { code: 'picker_failed' });
    }
  },
};
