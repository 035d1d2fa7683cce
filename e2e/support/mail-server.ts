// An SMTP server on this machine that keeps what it is sent.
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** It refuses one mail with each of `refusals`, which are reply codes, and takes the rest. */
export async function startMailServer(refusals = []) {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      const responseCode = refusals.shift();
      if (responseCode) return done(Object.assign(new Error('Refused'), { responseCode }));
      const message = raw.replaceAll('=\r\n', '').replaceAll('=3D', '=');
      inbox.push({
        to: envelope.rcptTo.map(({ address }) => address).join(),
        message,
        link: /http\S+/.exec(message)[0],
      });
      done();
    },
  });
  await new Promise(resolve => smtp.listen(0, '127.0.0.1', resolve));
  return {
    inbox,
    settings: {
      smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
      from: 'Safety <safety@sample.test>',
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
