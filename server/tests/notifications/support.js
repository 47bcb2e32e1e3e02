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
