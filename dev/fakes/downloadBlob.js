const STALL_TIMEOUT_MS = 15000;

const assertExpectedResponse = (response, contentType) => {
  if (response.status !== 200) {
    throw new Error(`Download status must be 200, received ${response.status}`);
  }
  const receivedType = response.headers.get('Content-Type')?.split(';')[0];
  if (receivedType !== contentType) {
    throw new Error(
      `Download Content-Type must be ${contentType}, received ${receivedType}`,
    );
  }
};

const readChunks = async (response, onChunk) => {
  const reader = response.body.getReader();
  const chunks = [];
  let receivedBytes = 0;
  let result = await reader.read();
  while (!result.done) {
    chunks.push(result.value);
    receivedBytes += result.value.byteLength;
    onChunk(receivedBytes);
    result = await reader.read();
  }
  return chunks;
};

/**
 * Resolves with the complete body of `url`. `fetch` itself rejects a body that
 * is shorter than its Content-Length.
 */
export const downloadBlob = async ({
  url,
  headers,
  contentType,
  onProgress,
  signal,
  stallTimeoutMs = STALL_TIMEOUT_MS,
}) => {
  if (signal?.aborted) {
    throw new Error(`Download of ${url} was aborted`);
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let stallTimer = setTimeout(abortRequest, stallTimeoutMs);
  signal?.addEventListener('abort', abortRequest);

  try {
    const response = await fetch(url, { headers, signal: controller.signal });
    assertExpectedResponse(response, contentType);
    const totalBytes = Number(response.headers.get('Content-Length'));
    const chunks = await readChunks(response, receivedBytes => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, stallTimeoutMs);
      if (totalBytes > 0) {
        onProgress?.(Math.min(1, receivedBytes / totalBytes));
      }
    });
    return new Blob(chunks, { type: contentType });
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortRequest);
    // Releases the connection of a response whose body was not read.
    abortRequest();
  }
};
