/** The address of a firm's server, as someone types it into the phone app. */
import * as z from 'zod';
import { requiredLine } from './fields';

const NOT_AN_ADDRESS = 'Enter an address like jobs.yourfirm.com.';

/** Takes a bare host, any page of the web app, or a whole invite link. */
function originIn(typed: string): string | null {
  try {
    const invited = /^processserverjob[\w.]*:.*[?&]server=([^&]+)/i.exec(typed)?.[1];
    const address = invited ? decodeURIComponent(invited) : typed;
    const { protocol, host } = new URL(address.includes('://') ? address : `https://${address}`);
    const origin = `${protocol}//${host}`.toLowerCase();
    // The phones' URL parser leaves other scripts as they are, and those can pass for a familiar name.
    return /^https?:\/\/[a-z0-9.:[\]-]+$/.test(origin) ? origin : null;
  } catch {
    return null;
  }
}

export function serverForm(allowPlainHttp: boolean): z.ZodType<{ address: string }, { address: string }> {
  const address = requiredLine('Server address', 2000)
    .transform(originIn)
    .pipe(z.string(NOT_AN_ADDRESS))
    .refine(
      (origin) => allowPlainHttp || origin.startsWith('https:'),
      'Plain HTTP is not safe. Use the https:// address.',
    );
  return z.object({ address });
}
