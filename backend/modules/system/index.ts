import * as z from 'zod';
import { readFact } from '@/backend/core/migrate';
import { route, type Module } from '@/backend/core/route';

export const system: Module = {
  name: 'System',
  routes: [
    route({
      method: 'get',
      path: '/health',
      summary: 'Whether the server and its database answer',
      access: 'public',
      reply: z.object({ status: z.literal('ok') }),
      async handle({ ctx }) {
        await readFact(ctx.db, 'schemaVersion');
        return { status: 'ok' as const };
      },
    }),
  ],
};
