const PATH_SEGMENT_PATTERN = /^[\w-][\w.-]*$/;

/** Throws unless `fileName` is a relative path that stays inside the downloads directory. */
export const validateFileName = fileName => {
  if (
    !fileName.split('/').every(segment => PATH_SEGMENT_PATTERN.test(segment))
  ) {
    throw new Error(
      `fileName must be a relative path of letters, digits, "_", "-" and ".", received "${fileName}"`,
    );
  }
};
