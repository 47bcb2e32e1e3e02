import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';

/**
 * A Socket.IO server on loopback that holds one conversation, and answers each
 * message as the team with "Echo: <body>". `messages` is the history, newest first.
 *
 * `sendBehavior` is 'echo', 'ignore', 'disconnect' (stores the message, then
 * drops the connection in place of the acknowledgement) or an error code.
 */
export const startEchoServer = async () => {
  const httpServer = createServer();
  const io = new Server(httpServer, { serveClient: false });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const messages = [];

  const storeMessage = fields => {
    const sequence = messages.length + 1;
    messages.unshift({
      id: `message-${sequence}`,
      conversationId: 'conversation-1',
      sequence,
      clientMessageId: null,
      senderRole: 'staff',
      attachmentUrl: null,
      sentAt: new Date().toISOString(),
      readAt: null,
      ...fields,
    });
    return messages[0];
  };

  const emitReply = body => io.emit('message:new', storeMessage({ body }));

  const markRead = (senderRole, sequence = messages.length) => {
    const readAt = new Date().toISOString();
    messages
      .filter(
        message =>
          message.senderRole === senderRole && message.sequence <= sequence,
      )
      .forEach(message => Object.assign(message, { readAt }));
    io.emit('message:read', { senderRole, sequence, readAt });
  };

  const storeUserMessage = ({ body, clientMessageId }) =>
    messages.find(message => message.clientMessageId === clientMessageId) ??
    storeMessage({ body, clientMessageId, senderRole: 'member' });

  const handleSend = (socket, payload, acknowledge) => {
    const { sendBehavior } = echoServer;
    if (sendBehavior === 'echo') {
      acknowledge({ message: storeUserMessage(payload) });
      emitReply(`Echo: ${payload.body}`);
    } else if (sendBehavior === 'disconnect') {
      storeUserMessage(payload);
      echoServer.sendBehavior = 'echo';
      socket.conn.close();
    } else if (sendBehavior !== 'ignore') {
      acknowledge({ error: { code: sendBehavior, message: sendBehavior } });
    }
  };

  io.on('connection', socket => {
    socket.on('message:send', (...event) => handleSend(socket, ...event));
    socket.on('message:read', ({ sequence }) => markRead('staff', sequence));
  });

  const echoServer = {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    messages,
    sendBehavior: 'echo',
    storeMessage,
    emitReply,
    markRead,
    countConnections: () => io.sockets.sockets.size,
    stop: () => io.close(),
  };
  return echoServer;
};
