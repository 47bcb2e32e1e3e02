// The back office imports these too, and refuses a larger file before sending it.
export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
export const MAX_REPORT_BYTES = 50 * 1024 * 1024;
