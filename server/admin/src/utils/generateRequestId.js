// crypto.randomUUID exists only on HTTPS pages.
export const generateRequestId = () =>
  crypto.getRandomValues(new Uint32Array(4)).join('-');

/** A create form's `defaultValues`: one id for the life of the form, so that a retry creates nothing twice. */
export const buildRequestDefaults = () => ({
  clientRequestId: generateRequestId(),
});
