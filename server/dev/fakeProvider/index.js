export async function startFakeProvider() {
  return { settings: {}, reset() {}, async stop() {} };
}
