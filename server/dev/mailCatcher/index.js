import { once } from 'node:events';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { compileTemplate } from '../../src/lib/templates.js';

const renderInbox = compileTemplate(new URL('inbox.hbs', import.meta.url));

function createInboxApp(messages) {
  const app = express();
  app.get('/', (request, response) => {
    const rows = messages.map((message, index) => ({
      index,
      to: message.to.text,
      subject: message.subject,
      html: message.html,
      time: message.date.toLocaleTimeString(),
      attachmentNames: message.attachments.map(({ filename }) => filename),
    }));
    response.send(renderInbox({ rows: rows.toReversed() }));
  });
  app.get(
    '/messages/:messageIndex/attachments/:attachmentIndex',
    (request, response) => {
      const { messageIndex, attachmentIndex } = request.params;
      const attachment = messages[messageIndex]?.attachments[attachmentIndex];
      if (!attachment) {
        return response.sendStatus(404);
      }
      response.type(attachment.contentType).send(attachment.content);
    },
  );
  return app;
}

/** Starts a loopback SMTP server that keeps mail in memory and shows it on a web page. */
export async function startMailCatcher({ smtpPort = 0, inboxPort = 0 } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(message => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  const smtpListener = smtpServer.listen(smtpPort, '127.0.0.1');
  const inboxServer = createInboxApp(messages).listen(inboxPort, '127.0.0.1');
  await Promise.all([
    once(smtpListener, 'listening'),
    once(inboxServer, 'listening'),
  ]);

  return {
    messages,
    smtpUrl: `smtp://127.0.0.1:${smtpListener.address().port}`,
    inboxUrl: `http://localhost:${inboxServer.address().port}`,
    async stop() {
      inboxServer.close().closeAllConnections();
      await new Promise(resolve => smtpServer.close(resolve));
    },
  };
}
