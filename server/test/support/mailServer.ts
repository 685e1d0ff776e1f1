import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server. Give its `url` as SMTP_URL. Set `refusing` to have it turn mail away. */
export async function startMailServer() {
  const mailbox = { received: [], refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    onRcptTo: (_address, _session, done) => done(mailbox.refusing ? new Error('Mailbox unavailable') : null),
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(await buffer(stream));
      mailbox.received.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
