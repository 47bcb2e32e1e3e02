import { getSessionRoom } from '../accounts/sessions.js';

/**
 * @typedef {object} PushSender
 * @property {(recipients: { pushToken: string, sessionId: string }[], push: object) => Promise<void>} send
 *   Sends one `{ id, kind, title, body, data }` to many phones. A rejection
 *   makes the job retry.
 */

/**
 * Reaches only the phones on which the app is running.
 * @returns {PushSender}
 */
export function createSocketPushSender(io) {
  return {
    async send(recipients, push) {
      // Socket.IO treats an empty list of rooms as every socket.
      if (recipients.length > 0) {
        const rooms = recipients.map(({ sessionId }) =>
          getSessionRoom(sessionId),
        );
        io.to(rooms).emit('notification:new', push);
      }
    },
  };
}
