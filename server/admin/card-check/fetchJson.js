// People are queueing, so a slow server counts as no connection.
const REQUEST_TIMEOUT_MS = 4000;

/** Reads JSON from `path`, or posts `body` to it. An HTTP error has a `status`. */
export async function fetchJson(
  path,
  { body, timeoutMs = REQUEST_TIMEOUT_MS } = {},
) {
  // Older Android browsers have no AbortSignal.timeout.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), timeoutMs);
  const response = await fetch(path, {
    signal: controller.signal,
    ...(body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }),
  });
  if (!response.ok) {
    throw Object.assign(new Error(`${path} answered ${response.status}`), {
      status: response.status,
    });
  }
  return response.json();
}
