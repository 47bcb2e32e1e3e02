import { parseCronItems } from 'graphile-worker';
import { accountJobs } from './accounts/jobs.js';
import { erasureJobs } from './erasure/jobs.js';
import { maintenanceJobs } from './maintenance/jobs.js';
import { memberJobs } from './members/jobs.js';
import { notificationJobs } from './notifications/jobs.js';
import { paymentJobs } from './payments/jobs.js';
import { transferJobs } from './transfers/jobs.js';
import { createWorkerLogger } from './lib/jobQueue.js';

// A run that fell due while no instance was up is made up within this period.
const BACKFILL_PERIOD_MS = 25 * 60 * 60 * 1000;

/**
 * Maps each task name to `{ run(context, payload), schedule? }`. `schedule` is
 * a cron expression in UTC, and fires once however many instances run.
 */
export const JOBS = {
  ...accountJobs,
  ...erasureJobs,
  ...maintenanceJobs,
  ...memberJobs,
  ...notificationJobs,
  ...paymentJobs,
  ...transferJobs,
};

export function createWorkerOptions(context, pgPool) {
  const tasks = Object.entries(JOBS).map(([taskName, job]) => [
    taskName,
    payload => job.run(context, payload),
  ]);
  return {
    pgPool,
    taskList: Object.fromEntries(tasks),
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
  };
}

export function parseSchedules() {
  const cronItems = Object.entries(JOBS)
    .filter(([, job]) => job.schedule)
    .map(([task, job]) => ({
      task,
      match: job.schedule,
      // A queue runs one job at a time, so slow runs cannot occupy every worker.
      options: {
        jobKey: task,
        queueName: task,
        backfillPeriod: BACKFILL_PERIOD_MS,
      },
    }));
  return parseCronItems(cronItems);
}
