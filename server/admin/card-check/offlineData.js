import { fetchJson } from './fetchJson.js';

const STORAGE_KEY = 'cardCheck.offlineData.v1';
const DOWNLOAD_TIMEOUT_MS = 30_000;

/** Returns the stored `{ keys, timeZone }`, or null before the first download. */
export const readOfflineData = () =>
  JSON.parse(localStorage.getItem(STORAGE_KEY));

/** Stores the public keys and the foundation's time zone. A failure keeps the stored copy. */
export async function refreshOfflineData() {
  const [keySet, config] = await Promise.all(
    ['/.well-known/jwks.json', '/config'].map(path =>
      fetchJson(path, { timeoutMs: DOWNLOAD_TIMEOUT_MS }).catch(() => null),
    ),
  );
  if (keySet && config) {
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ keys: keySet.keys, timeZone: config.timeZone }),
    );
  }
}
