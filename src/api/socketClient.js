import { io } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from './apiClient';
import { ApiError } from './ApiError';

const FIRST_RECONNECTION_DELAY_MS = 1_000;
const MAX_RECONNECTION_DELAY_MS = 30_000;
const REFUSAL_RETRY_DELAY_MS = 3_000;

/** Uses WebSocket only, since long polling would need sticky sessions between server instances. */
export const createSocket = ({ url, token }) =>
  io(url, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: FIRST_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });

/** Adds each listener of `{ [eventName]: listener }`, and returns the function that removes them. */
export const subscribeToSocket = (socket, listenersByEventName) => {
  const entries = Object.entries(listenersByEventName);
  entries.forEach(entry => socket.on(...entry));
  return () => entries.forEach(entry => socket.off(...entry));
};

/** Connects `socket` until the returned function is called. */
export const keepSocketConnected = (socket, { onUnauthorized }) => {
  let retryTimer;

  // Socket.IO retries a lost connection itself, but not one that the server closed or refused.
  const retryIfInactive = () => {
    clearTimeout(retryTimer);
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  };
  const unsubscribe = subscribeToSocket(socket, {
    disconnect: retryIfInactive,
    connect_error: error =>
      error.data?.code === 'unauthenticated'
        ? onUnauthorized()
        : retryIfInactive(),
  });
  socket.connect();

  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
    socket.disconnect();
  };
};

/** Skips the remaining backoff delay. */
export const reconnectSocket = socket => {
  if (!socket.connected) {
    socket.disconnect().connect();
  }
};

/** Resolves with the event's acknowledgement, or rejects with an ApiError. */
export const emitRequest = async (socket, eventName, payload) => {
  const response = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(({ message }) => {
      // A connection that drops acknowledgements can look open until its next ping.
      if (socket.connected) {
        socket.disconnect().connect();
      }
      throw new ApiError({ code: 'unreachable', message });
    });
  if (response.error) {
    throw new ApiError(response.error);
  }
  return response;
};
