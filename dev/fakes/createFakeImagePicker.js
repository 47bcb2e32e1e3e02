/**
 * `setNextPhoto(blob)` and `setNextError(code)` decide the next pick only.
 * Without either, the user cancels.
 */
export const createFakeImagePicker = () => {
  const requestedSources = [];
  let nextPick = {};

  return {
    requestedSources,
    setNextPhoto: blob => {
      nextPick = { blob };
    },
    setNextError: errorCode => {
      nextPick = { errorCode };
    },
    pickPhoto: async source => {
      const { blob, errorCode } = nextPick;
      nextPick = {};
      requestedSources.push(source);
      if (errorCode) {
        const error = new Error(`pickPhoto(${source}) failed: ${errorCode}`);
        throw Object.assign(error, { code: errorCode });
      }
      if (!blob) {
        return null;
      }
      return {
        uri: `file:///cache/photo-${requestedSources.length}.jpg`,
        sizeBytes: blob.size,
        formDataPart: blob,
      };
    },
  };
};
