import { Logger } from 'graphile-worker';

// graphile-worker runs lower values first, and the default is 0.
export const URGENT_JOB_PRIORITY = -10;
export const BULK_JOB_PRIORITY = 10;

const PINO_LEVEL_BY_WORKER_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
};

/**
 * Enqueues a job that runs only if `transaction` commits. `payload` holds ids,
 * never personal data. A failed job is retried with exponential backoff.
 * A waiting job with the same `jobKey` is replaced.
 */
export async function enqueueJob(
  transaction,
  taskName,
  payload,
  { runAt = null, jobKey = null, priority = 0 } = {},
) {
  await transaction.raw(
    'SELECT graphile_worker.add_job(?, ?::json, run_at => ?, job_key => ?, priority => ?)',
    [taskName, JSON.stringify(payload), runAt, jobKey, priority],
  );
}

export function createWorkerLogger(logger) {
  return new Logger(
    () => (level, message) =>
      logger[PINO_LEVEL_BY_WORKER_LEVEL[level]](message),
  );
}
