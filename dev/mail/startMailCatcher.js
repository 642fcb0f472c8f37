import { once } from 'node:events';
import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderInbox } from './renderInbox.js';

const HOST = '127.0.0.1';

async function parseMessage(stream, envelope) {
  const { subject, text, date, replyTo, headers } = await simpleParser(stream);
  return {
    recipients: envelope.rcptTo.map(({ address }) => address),
    replyTo: replyTo?.text,
    subject,
    text,
    date,
    headers,
  };
}

/**
 * Starts an SMTP server that keeps every message in `messages`, oldest first, and delivers none.
 * `port` is that of the inbox page.
 */
export async function startMailCatcher({ port = 0 } = {}) {
  const messages = [];
  const inbox = Fastify({ forceCloseConnections: true });
  inbox.get('/', (_request, reply) => reply.type('text/html').send(renderInbox(messages)));
  const inboxUrl = await inbox.listen({ host: HOST, port });

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      parseMessage(stream, envelope).then((message) => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
  await once(smtpServer.listen(0, HOST), 'listening');

  return {
    smtpUrl: `smtp://${HOST}:${smtpServer.server.address().port}`,
    inboxUrl,
    messages,
    async close() {
      await inbox.close();
      await new Promise((resolve) => smtpServer.close(resolve));
    },
  };
}
