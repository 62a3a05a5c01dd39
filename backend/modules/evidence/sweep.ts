/** Clears what abandoned uploads and killed servers leave behind. */
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { ABANDONED_MS, removeLoose } from './store';
import { dropUpload } from './uploads';
import type { Context } from '@/backend/core/context';

/** Counted from an upload's last piece. */
export const UPLOAD_LIFE_MS = 24 * 3_600_000;

/** SQLite means one instance, so nothing from before its start is still in use. With several, only age can tell. */
function abandonedBefore({ config, now }: Context): number {
  return Math.max(now().getTime() - ABANDONED_MS, config.databaseUrl ? 0 : performance.timeOrigin);
}

async function sweepTemporary({ tempDir }: Context, before: number): Promise<void> {
  for (const name of await readdir(tempDir)) {
    const file = path.join(tempDir, name);
    // One that has gone since the listing was in use.
    const written = await stat(file).catch(() => null);
    if (written && written.mtimeMs < before) await rm(file, { recursive: true, force: true });
  }
}

export async function sweep(ctx: Context): Promise<void> {
  const before = abandonedBefore(ctx);
  await sweepTemporary(ctx, before);
  const expiry = new Date(ctx.now().getTime() - UPLOAD_LIFE_MS).toISOString();
  const expired = await ctx.db.selectFrom('uploads').select('id').where('touchedAt', '<', expiry).execute();
  for (const { id } of expired) await ctx.write((tx) => dropUpload(tx, id));
  await removeLoose(ctx, { before: new Date(before).toISOString() });
}
