import { promisify } from 'node:util';
import cookieParser from 'cookie-parser';
import { findSession, getSessionRoom } from '../accounts/sessions.js';
import { authenticateStaffUser, requireSession } from '../authentication.js';
import { convertToApiError } from '../lib/errorHandler.js';
import { consumeRateLimit } from '../lib/rateLimits.js';
import { registerPushToken } from '../notifications/prefs.js';
import { getUserRoom, STAFF_NAMESPACE } from './events.js';
import { parseHandshake, parseMessage, parseReadReceipt } from './payloads.js';
import { serializeMessageForUser } from './serialization.js';
import { markRepliesRead, sendUserMessage } from './service.js';

const USER_EVENTS = {
  'message:send': {
    rateLimit: { name: 'message_send', points: 30, durationSeconds: 60 },
    async handle(context, userId, payload) {
      const row = await sendUserMessage(context, userId, parseMessage(payload));
      return { message: serializeMessageForUser(context.config, row) };
    },
  },
  'message:read': {
    rateLimit: { name: 'message_read', points: 120, durationSeconds: 60 },
    async handle(context, userId, payload) {
      await markRepliesRead(context, userId, parseReadReceipt(payload));
      return {};
    },
  },
};

const parseCookies = promisify(cookieParser());

function serializeError({ logger }, error) {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) {
    logger.error({ err: error }, 'Socket event failed');
  }
  return apiError.toJSON();
}

async function authenticateUserSocket(context, socket) {
  const { token, pushToken } = parseHandshake(socket.handshake.auth);
  const { sessionId, user } = requireSession(
    token && (await findSession(context, token)),
  );
  if (pushToken) {
    await registerPushToken(context.database, sessionId, pushToken);
  }
  socket.data = { sessionId, userId: user.id };
}

async function authenticateStaffSocket(context, { request }) {
  await parseCookies(request, null);
  await authenticateStaffUser(context, request);
}

/** The client reads a refusal from its `connect_error`, as `error.data`. */
function createHandshakeMiddleware(context, authenticate) {
  return (socket, next) =>
    authenticate(context, socket).then(next, error => {
      const data = serializeError(context, error);
      next(Object.assign(new Error(data.code), { data }));
    });
}

/** Covers a session that ended during the handshake, or on an unreachable instance. */
async function disconnectIfSessionEnded(context, socket) {
  const session = await findSession(context, socket.handshake.auth.token);
  if (!session) {
    socket.disconnect(true);
  }
  requireSession(session);
}

async function handleEvent(context, socket, { rateLimit, handle }, payload) {
  const { userId } = socket.data;
  try {
    await disconnectIfSessionEnded(context, socket);
    await consumeRateLimit(context.database, rateLimit, userId);
    return await handle(context, userId, payload);
  } catch (error) {
    return { error: serializeError(context, error) };
  }
}

function handleUserConnection(context, socket) {
  const { sessionId, userId } = socket.data;
  socket.join([getSessionRoom(sessionId), getUserRoom(userId)]);
  // Events run one at a time, so that messages are stored in the order sent.
  let queueTail = disconnectIfSessionEnded(context, socket).catch(error =>
    serializeError(context, error),
  );
  for (const [eventName, event] of Object.entries(USER_EVENTS)) {
    socket.on(eventName, (...eventArguments) => {
      const acknowledge =
        typeof eventArguments.at(-1) === 'function'
          ? eventArguments.pop()
          : null;
      queueTail = queueTail.then(async () => {
        const result = await handleEvent(
          context,
          socket,
          event,
          eventArguments[0],
        );
        acknowledge?.(result);
      });
    });
  }
}

export function registerSocketHandlers(context) {
  const { io } = context;
  io.use(createHandshakeMiddleware(context, authenticateUserSocket));
  io.on('connection', socket => handleUserConnection(context, socket));
  io.of(STAFF_NAMESPACE).use(
    createHandshakeMiddleware(context, authenticateStaffSocket),
  );
}
