import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export const waitForEvent = (socket, eventName) =>
  new Promise(resolve => socket.once(eventName, resolve));

/** Resolves with a connected socket whose `events` lists `[name, payload]` pairs. */
export function connectSocket(url, options) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  onTestFinished(() => socket.close());
  socket.events = [];
  socket.onAny((...event) => socket.events.push(event));
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export const connectUser = (server, { token }, pushToken) =>
  connectSocket(server.url, { auth: { token, pushToken } });

/** Returns the payloads of `eventName`, after a round trip that follows every earlier event. */
export async function listEvents(socket, eventName) {
  await socket.emitWithAck('message:send', {});
  return socket.events
    .filter(([name]) => name === eventName)
    .map(([, payload]) => payload);
}
