import type { Config } from './config';
import { AppError } from './errors';
import { escapeHtml } from '@/domain/html';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text. The HTML part is made from it, so nothing in it can become markup. */
  paragraphs: string[];
  /** Shown large after the first paragraph: a sign-in code, say. */
  highlight?: string;
}

export interface Mailer {
  /** Rejects with `mailUnavailable`. */
  send(mail: Mail): Promise<void>;
}

const PRODUCT = 'Process Server Job';
const TIMEOUT_MS = 10_000;

export function mailText({ paragraphs: [first, ...rest], highlight }: Mail): string {
  return [first, highlight, ...rest].filter(Boolean).join('\n\n');
}

function mailHtml({ paragraphs, highlight }: Mail): string {
  const [first, ...rest] = paragraphs.map((text) => `<p style="white-space:pre-line">${escapeHtml(text)}</p>`);
  const large = highlight ? `<p style="font-size:28px;font-weight:700">${escapeHtml(highlight)}</p>` : '';
  return `<div style="font:16px/1.5 system-ui,sans-serif;max-width:480px"><h2>${PRODUCT}</h2>${first}${large}${rest.join('')}</div>`;
}

export async function createMailer(config: Config): Promise<Mailer> {
  if (!config.smtpUrl) {
    return {
      send: async (mail) => console.log(`\nMail to ${mail.to}: ${mail.subject}\n\n${mailText(mail)}\n(end of mail)\n`),
    };
  }
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({
          from: config.mailFrom ?? { name: PRODUCT, address: `no-reply@${new URL(config.publicUrl).hostname}` },
          to: { name: '', address: mail.to },
          subject: mail.subject,
          text: mailText(mail),
          html: mailHtml(mail),
        });
      } catch (cause) {
        throw new AppError('mailUnavailable', undefined, { cause });
      }
    },
  };
}
