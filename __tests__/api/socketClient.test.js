import { REQUEST_TIMEOUT_MS } from '../../src/api/apiClient';
import { createSocket, emitRequest } from '../../src/api/socketClient';

test('an event without an acknowledgement rejects as unreachable, and is not sent later', async () => {
  jest.useFakeTimers();
  const unconnectedSocket = createSocket({
    url: 'http://127.0.0.1',
    token: 'token',
  });

  const request = emitRequest(unconnectedSocket, 'message:send', {
    body: 'Hello',
  });
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
  expect(unconnectedSocket.sendBuffer).toEqual([]);
});
