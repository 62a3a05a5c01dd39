import { evidenceFields } from './fields';
import { finishUpload, ownUpload } from './uploads';
import { route, type Call, type Route } from '@/backend/core/route';
import { evidenceRecord } from '@/domain/captureRecords';
import { idParams } from '@/domain/fields';

/** Few files are large enough to need the library, so it loads with the first that is. */
async function serveTus(call: Call<'member', unknown, unknown, unknown>): Promise<void> {
  await (await import('./tus')).serveTus(call);
}

function uploadRoute(method: Route['method'], status: number, summary: string): Route {
  return route({
    method,
    path: '/uploads/:id',
    summary,
    access: 'member',
    params: idParams,
    status,
    async handle(call) {
      await ownUpload(call.ctx.db, call.actor, call.params.id);
      await serveTus(call);
    },
  });
}

export const uploadRoutes: Route[] = [
  route({
    method: 'post',
    path: '/uploads',
    summary: 'Begin a resumable upload (tus 1.0); its “fields” metadata holds the fields of POST /evidence as JSON',
    access: 'member',
    status: 201,
    handle: serveTus,
  }),
  uploadRoute('head', 200, 'How much of one’s own upload is stored, as Upload-Offset'),
  uploadRoute('patch', 204, 'Add bytes to one’s own upload, at Upload-Offset'),
  uploadRoute('delete', 204, 'Give up one’s own upload'),
  route({
    method: 'post',
    path: '/uploads/:id/finish',
    summary: 'Turn a whole upload into evidence; a repeat gives the same record',
    access: 'member',
    params: idParams,
    body: evidenceFields.pick({ sentAt: true }),
    reply: evidenceRecord,
    status: 201,
    handle: ({ ctx, actor, params, body }) => finishUpload(ctx, actor, params.id, body.sentAt),
  }),
];
