import { checkReply } from './replyCheck';
import { freshStores, TEST_SETTINGS } from './stores';
import { readConfig } from '@/backend/core/config';
import { mailText } from '@/backend/core/mail';
import { startServer } from '@/backend/server';

/**
 * The real server in this process, with its `ctx`, a clock that `advance` moves, and `mails` (unless SMTP_URL is given).
 * `settings` are environment variables.
 */
export async function startTestServer(settings: Record<string, string> = {}) {
  const stores = await freshStores();
  const env = { ...TEST_SETTINGS, ...stores.env, ...settings };
  const mails = [];
  let clockOffsetMs = 0;
  const overrides = {
    now: () => new Date(Date.now() + clockOffsetMs),
    mail: env.SMTP_URL ? undefined : { send: async (mail) => void mails.push({ ...mail, text: mailText(mail) }) },
  };
  let running = await startServer(readConfig(env), overrides);
  const { port } = running;

  return {
    url: `http://localhost:${port}`,
    env,
    mails,
    checkReply,
    get ctx() {
      return running.ctx;
    },
    advance: (ms) => void (clockOffsetMs += ms),
    setClock: (moment) => void (clockOffsetMs = new Date(moment).getTime() - Date.now()),
    /** The code that `request` causes to be mailed. */
    async codeFor(email, request) {
      await request();
      return mails
        .findLast(({ to, text }) => to === email.trim().toLowerCase() && /^\d{6}$/m.test(text))
        .text.match(/^\d{6}$/m)[0];
    },
    async restart() {
      await running.stop();
      running = await startServer(readConfig({ ...env, PORT: String(port) }), overrides);
    },
    async stop() {
      await running.stop();
      await stores.remove();
    },
  };
}
