export const selectJobs = ({ database }, taskName) =>
  database('graphile_worker.jobs').where({ taskIdentifier: taskName });

/** Makes the jobs that wait for a delay or a retry due now. */
export function rescheduleJobs({ database }) {
  return database.raw(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs',
  );
}

export async function runDelayedJobs(server) {
  await rescheduleJobs(server);
  await server.runJobs();
}
