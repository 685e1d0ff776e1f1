import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * A loopback SMTP server. Give its `url` as SMTP_URL. Set `refusing` to true or a reply code to have it turn mail away.
 * With `tls`, a key and certificate, it offers STARTTLS.
 */
export async function startMailServer({ tls = undefined } = {}) {
  const mailbox = { received: [], refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    ...(tls ?? { disabledCommands: ['STARTTLS'] }),
    disableReverseLookup: true,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    onRcptTo(_address, _session, done) {
      const responseCode = mailbox.refusing === true ? 550 : mailbox.refusing;
      done(responseCode ? Object.assign(new Error('Mailbox unavailable'), { responseCode }) : null);
    },
    async onData(stream, { envelope, secure }, done) {
      const mail = await PostalMime.parse(await buffer(stream));
      mailbox.received.push({ ...mail, secure, recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  // A client that refuses the certificate just hangs up.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
