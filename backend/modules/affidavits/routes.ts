import { receiveForm } from '../evidence/receive';
import { sendStored } from '../evidence/send';
import { draftAffidavit } from './draft';
import { readSigned } from './queries';
import { signAffidavit, visibleAffidavit } from './sign';
import { AppError, parseInput } from '@/backend/core/errors';
import { route, type Route } from '@/backend/core/route';
import { draftInput, draftRecord, signedRecord, signInput } from '@/domain/affidavit';
import { affidavitFileName } from '@/domain/affidavitFile';
import { idParams } from '@/domain/fields';

const PDF = 'application/pdf';
const byId = { access: 'member', params: idParams } as const;

const notSigned = (): AppError => new AppError('notFound', 'This affidavit has not been signed.');

export const routes: Route[] = [
  route({
    ...byId,
    method: 'post',
    path: '/jobs/:id/affidavits',
    summary: 'Open the job’s draft affidavit, and set any of its optional facts',
    body: draftInput,
    reply: draftRecord,
    handle: ({ ctx, actor, params, body }) => draftAffidavit(ctx, actor, params.id, body),
  }),
  route({
    ...byId,
    method: 'post',
    path: '/affidavits/:id/sign',
    summary: 'Sign a draft, which completes its job. Without a file, the server draws the PDF',
    form: signInput,
    reply: signedRecord,
    async handle(call) {
      const { ctx, actor, params } = call;
      const { affidavit } = await visibleAffidavit(ctx.db, actor, params.id);
      if (affidavit.signerId !== actor.id) throw new AppError('forbidden', 'Nobody signs for someone else.');
      return receiveForm(call, ({ fields, file }) => {
        const input = parseInput(signInput, fields);
        if (file && file.mimeType !== PDF) throw new AppError('unsupportedType', 'An affidavit is a PDF.');
        if (input.sha256 && input.sha256 !== file?.sha256) throw new AppError('hashMismatch');
        return signAffidavit(ctx, actor, affidavit, input, file);
      });
    },
  }),
  route({
    ...byId,
    method: 'get',
    path: '/affidavits/:id',
    summary: 'Read a signed affidavit, with the facts that were frozen on signing',
    reply: signedRecord,
    async handle({ ctx, actor, params }) {
      const { affidavit } = await visibleAffidavit(ctx.db, actor, params.id);
      if (!affidavit.signedAt) throw notSigned();
      return readSigned(ctx.db, affidavit);
    },
  }),
  route({
    ...byId,
    method: 'get',
    path: '/affidavits/:id/file',
    summary: 'Download a signed affidavit',
    produces: PDF,
    async handle({ ctx, actor, params, res }) {
      const { affidavit, job } = await visibleAffidavit(ctx.db, actor, params.id);
      const file = await ctx.db.selectFrom('files').selectAll().where('key', '=', affidavit.pdfKey).executeTakeFirst();
      if (!file) throw notSigned();
      await sendStored(ctx, res, { ...file, name: affidavitFileName(job), mimeType: PDF });
    },
  }),
];
