// crypto.randomUUID exists only on HTTPS pages.
export const generateRequestId = () =>
  crypto.getRandomValues(new Uint32Array(4)).join('-');
