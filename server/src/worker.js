import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { run } from 'graphile-worker';
import { createWorkerOptions, parseSchedules } from './jobs.js';

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 2000;
const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT = '1 minute';

/**
 * Records that `poolId` is alive, and unlocks the jobs of every worker pool
 * that is not. graphile-worker itself keeps their locks for 4 hours.
 */
async function sendHeartbeat(database, poolId) {
  await database('worker_heartbeats')
    .insert({ poolId, seenAt: database.fn.now() })
    .onConflict('pool_id')
    .merge();
  await database.raw(
    `WITH expired AS (
       DELETE FROM worker_heartbeats WHERE seen_at < now() - :timeout::interval
     )
     SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - :timeout::interval
       AND locked_by NOT IN (SELECT pool_id FROM worker_heartbeats)`,
    { timeout: HEARTBEAT_TIMEOUT },
  );
}

function startHeartbeats({ database, logger }, poolId, onHeartbeat) {
  return setInterval(
    () =>
      sendHeartbeat(database, poolId).then(onHeartbeat, error =>
        logger.warn({ err: error }, 'Worker heartbeat failed'),
      ),
    HEARTBEAT_INTERVAL_MS,
  );
}

/** Runs one worker pool until `events` emits `interrupt` or the pool loses the database. */
async function runWorkerPool(context, pgPool, events) {
  let heartbeatTimer;
  events.once('pool:create', ({ workerPool }) => {
    heartbeatTimer = startHeartbeats(context, workerPool.id, () =>
      events.emit('heartbeat'),
    );
  });
  const interrupted = new Promise(resolve => {
    events.once('interrupt', resolve);
    // A failed fetch may have locked a job that this pool never received, which
    // only the end of the pool's heartbeats unlocks. graphile-worker also caches
    // the failure of a pool's first fetch. So the pool is replaced once the
    // database responds again.
    events.once('worker:getJob:error', () => events.once('heartbeat', resolve));
  });
  try {
    const runner = await run({
      ...createWorkerOptions(context, pgPool),
      events,
      concurrency: WORKER_CONCURRENCY,
      parsedCronItems: parseSchedules(),
      // Without batching, a failure to record a job's result is an unhandled
      // rejection. With it, the pool stops.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    await Promise.race([interrupted, runner.promise]);
    // runner.stop rejects when the runner has already stopped itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  } finally {
    clearInterval(heartbeatTimer);
  }
}

/** Runs jobs, across database outages, until the returned `stop` is called. */
export function startWorker(context, pgPool) {
  let isStopping = false;
  let events;

  async function runUntilStopped() {
    while (!isStopping) {
      events = new EventEmitter();
      await runWorkerPool(context, pgPool, events).catch(error =>
        context.logger.warn({ err: error }, 'Job worker failed'),
      );
      if (!isStopping) {
        await delay(RESTART_DELAY_MS);
      }
    }
  }

  const stopped = runUntilStopped();
  return {
    stop() {
      isStopping = true;
      events.emit('interrupt');
      return stopped;
    },
  };
}
