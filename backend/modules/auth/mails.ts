/** None of these holds a link: a mail scanner has nothing to open, and a phisher nothing to copy. */
import type { Mail } from '@/backend/core/mail';
import { AUTH } from '@/domain/auth';
import type { Me } from '@/domain/people';
import { formatMoment } from '@/domain/time';

export function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your sign-in code',
    highlight: code,
    paragraphs: [
      'Type this code into Process Server Job:',
      `It works once, for ${AUTH.codeMs / 60_000} minutes. Nobody from your firm will ever ask you for it.`,
      'If you did not ask for a code, you can ignore this e-mail.',
    ],
  };
}

const when = (user: Me, at: string): string => formatMoment(at, user.organization?.timeZone ?? 'UTC');

export function newDeviceMail(user: Me, deviceName: string, at: string): Mail {
  return {
    to: user.email,
    subject: 'A new device signed in to your account',
    paragraphs: [
      `“${deviceName}” signed in to your Process Server Job account on ${when(user, at)}.`,
      'If this was not you, open Settings, then Devices, sign that device out, and tell your dispatcher.',
    ],
  };
}

export function passkeyMail(user: Me, change: 'added' | 'removed', name: string, at: string): Mail {
  return {
    to: user.email,
    subject: `A passkey was ${change}`,
    paragraphs: [
      `The passkey “${name}” for your Process Server Job account was ${change} on ${when(user, at)}.`,
      'If this was not you, open Settings, check Passkeys and Devices, and tell your dispatcher.',
    ],
  };
}
