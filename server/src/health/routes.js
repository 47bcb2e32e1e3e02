export function registerHealthRoutes(router, { database }) {
  router.get('/health/live', (request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/health/ready', async (request, response) => {
    await database.raw('SELECT 1');
    response.json({ status: 'ok' });
  });
}
