import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const SIGN_IN_CODE_PATTERN = /sign-in code is (\d+)/;

/** Starts an SMTP server on a free loopback port. It keeps each message and delivers none. */
export async function startMailSink({ onMessage } = {}) {
  const messages = [];

  async function receiveMessage(stream, session) {
    const source = await readText(stream);
    const message = {
      email: session.envelope.rcptTo[0].address,
      code: source.match(SIGN_IN_CODE_PATTERN)?.[1],
      source,
    };
    messages.push(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => receiveMessage(stream, session).then(callback, callback),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Fennlet <sign-in@fennlet.test>',
    },
    messages,
    getLastCode: (email) => messages.findLast((message) => message.email === email)?.code,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
