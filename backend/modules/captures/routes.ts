import { logAttempt, logScan, voidAttempt } from './service';
import { route, type Route } from '@/backend/core/route';
import { attemptInput, scanInput, voidInput } from '@/domain/capture';
import { attemptRecord, scanRecord } from '@/domain/captureRecords';
import { idParams, uuid } from '@/domain/fields';

export const routes: Route[] = [
  route({
    method: 'post',
    path: '/jobs/:id/attempts',
    summary: 'Log an attempt; a repeat of the same id and content gives the same record',
    access: 'member',
    params: idParams,
    body: attemptInput,
    reply: attemptRecord,
    status: 201,
    handle({ ctx, actor, params, body }) {
      const sent = { jobId: params.id, input: body, arrivedAt: ctx.now() };
      return ctx.write((tx) => logAttempt(tx, actor, sent));
    },
  }),
  route({
    method: 'post',
    path: '/jobs/:id/scans',
    summary: 'Record a scanned barcode',
    access: 'member',
    params: idParams,
    body: scanInput,
    reply: scanRecord,
    status: 201,
    handle({ ctx, actor, params, body }) {
      const sent = { jobId: params.id, input: body, arrivedAt: ctx.now() };
      return ctx.write((tx) => logScan(tx, actor, sent));
    },
  }),
  route({
    method: 'post',
    path: '/jobs/:id/attempts/:attemptId/void',
    summary: 'Void one’s own attempt, which stays visible and stops counting',
    access: 'member',
    params: idParams.extend({ attemptId: uuid }),
    body: voidInput,
    reply: attemptRecord,
    handle: ({ ctx, actor, params, body }) =>
      ctx.write((tx) => voidAttempt(tx, actor, params.id, params.attemptId, body.reason)),
  }),
];
