import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/**
 * Starts a server (`startTestServer` or `spawnServer`) that sends its mail to a real SMTP server on loopback.
 * `smtp.inbox` holds `{ to, subject, text, html }`, and `smtp.refusing` makes it turn mail away.
 */
export async function withSmtp(start, settings = {}) {
  const smtp = { inbox: [], refusing: false, to: (email) => smtp.inbox.filter(({ to }) => to === email) };
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) => done(smtp.refusing ? new Error('Not now') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text, html }) => {
        for (const { address } of envelope.rcptTo) smtp.inbox.push({ to: address, subject, text, html });
        done();
      }, done);
    },
  });
  // A server that is killed leaves its connections half open.
  listener.on('error', () => {});
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const { port } = listener.server.address() as { port: number };
  const server = await start({ ...settings, SMTP_URL: `smtp://127.0.0.1:${port}` });
  const { stop } = server;
  return Object.assign(server, {
    smtp,
    async codeFor(email, request) {
      const from = smtp.inbox.length;
      await request();
      for (const deadline = Date.now() + 20_000; Date.now() < deadline;) {
        const mails = smtp.inbox.slice(from).filter(({ to }) => to === email.trim().toLowerCase());
        const code = mails.map(({ text }) => /^\d{6}$/m.exec(text)?.[0]).findLast(Boolean);
        if (code) return code;
        await new Promise((resolve) => setTimeout(resolve, 10));
      }
      throw new Error(`No code reached ${email}.`);
    },
    async stop() {
      await stop();
      await new Promise<void>((resolve) => listener.close(resolve));
    },
  });
}
