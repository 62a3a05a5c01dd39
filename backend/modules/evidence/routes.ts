import { stampedCopyOf, thumbnailOf } from './copies';
import { evidenceFields, typedFields } from './fields';
import { receiveForm, requireFile } from './receive';
import { asDownload, sendStored } from './send';
import { addEvidence, deleteEvidence, evidenceWithFile } from './service';
import { parseInput } from '@/backend/core/errors';
import { route, type Route } from '@/backend/core/route';
import { evidenceRecord } from '@/domain/captureRecords';
import { copyName, type CopyKind } from '@/domain/evidence';
import { idParams } from '@/domain/fields';

function copyRoute(kind: CopyKind, summary: string, copyOf: typeof thumbnailOf): Route {
  return route({
    method: 'get',
    path: `/evidence/:id/${kind}`,
    summary,
    access: 'member',
    params: idParams,
    produces: 'image/jpeg',
    async handle({ ctx, actor, params, res }) {
      const item = await evidenceWithFile(ctx.db, actor, params.id);
      const bytes = await copyOf(ctx, item);
      asDownload(res, { name: copyName(item, kind), mimeType: 'image/jpeg', sizeBytes: bytes.length }).end(bytes);
    },
  });
}

export const routes: Route[] = [
  route({
    method: 'post',
    path: '/evidence',
    summary: 'Add a photo or PDF to a job; a repeat of the same id and content gives the same record',
    access: 'member',
    form: evidenceFields,
    reply: evidenceRecord,
    status: 201,
    handle(call) {
      const arrivedAt = call.ctx.now();
      return receiveForm(call, (form) => {
        const fields = parseInput(evidenceFields, typedFields(form.fields));
        return addEvidence(call.ctx, call.actor, { fields, file: requireFile(form), arrivedAt });
      });
    },
  }),
  route({
    method: 'get',
    path: '/evidence/:id/file',
    summary: 'The file, byte for byte as it was uploaded',
    access: 'member',
    params: idParams,
    produces: '*/*',
    async handle({ ctx, actor, params, res }) {
      const item = await evidenceWithFile(ctx.db, actor, params.id);
      await sendStored(ctx, res, { ...item, key: item.objectKey, name: item.fileName });
    },
  }),
  copyRoute('thumbnail', 'A small upright copy of a photo', thumbnailOf),
  copyRoute('stamped', 'A camera photo with its time, position and code printed beneath', stampedCopyOf),
  route({
    method: 'delete',
    path: '/evidence/:id',
    summary: 'Delete the file of one’s own evidence; who added it, when, and its hash stay',
    access: 'member',
    params: idParams,
    handle: ({ ctx, actor, params }) => ctx.write((tx) => deleteEvidence(tx, actor, params.id)),
  }),
];
