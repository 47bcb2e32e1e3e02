import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';

const STALL_TIMEOUT_MS = 15000;
const PROGRESS_INTERVAL_MS = 200;

/** Writes the response body to `filePath` and resolves with the library's download result. */
export const runDownloadJob = ({
  url,
  headers,
  filePath,
  onProgress,
  signal,
}) =>
  new Promise((resolve, reject) => {
    const abortError = new Error(`Download of ${url} was aborted`);
    if (signal?.aborted) {
      reject(abortError);
      return;
    }

    const job = downloadFile({
      fromUrl: url,
      toFile: filePath,
      // Without compression, Content-Length is comparable with the bytes written.
      headers: { ...headers, 'Accept-Encoding': 'identity' },
      cacheable: false,
      connectionTimeout: STALL_TIMEOUT_MS,
      readTimeout: STALL_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) {
          onProgress?.(Math.min(1, bytesWritten / contentLength));
        }
      },
      // On iOS, job.promise never settles when an interrupted download could be resumed.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });

    // Android notices stopDownload only at its next read, so the rejection does not wait for it.
    const abortJob = () => {
      stopDownload(job.jobId);
      reject(abortError);
    };
    signal?.addEventListener('abort', abortJob);
    job.promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', abortJob));
  });
