export const patchPrefs = (server, user, changes) =>
  server.api
    .patch('/me/notification-prefs')
    .set(user.headers)
    .send(changes)
    .expect(200);

export async function getInbox(server, user, language = 'en') {
  const response = await server.api
    .get('/me/notifications')
    .set({ ...user.headers, 'Accept-Language': language })
    .expect(200);
  return response.body.items;
}

/** Runs every job, including those that wait for a delay or a retry. */
export async function runDelayedJobs(server) {
  const jobIds = await server.database('graphile_worker.jobs').pluck('id');
  await server.database.raw(
    'SELECT graphile_worker.reschedule_jobs(?::bigint[], run_at => now())',
    [jobIds],
  );
  await server.runJobs();
}
