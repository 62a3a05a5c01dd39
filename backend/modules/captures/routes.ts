import { pipeline } from 'node:stream/promises';
import { logSecurityEvent } from '../auth/securityLog';
import { arrivalOf } from './arrival';
import { listOwnLocations, ownLocationsCsv } from './own';
import { logAttempt, logScan, voidAttempt } from './service';
import { route, type Route } from '@/backend/core/route';
import { attemptInput, scanInput, voidInput } from '@/domain/capture';
import { attemptRecord, ownLocationRecord, scanRecord } from '@/domain/captureRecords';
import { idParams, pageOf, pageQuery, uuid } from '@/domain/fields';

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
    async handle({ ctx, actor, params, body }) {
      const sent = await arrivalOf({ kind: 'attempt', actor, jobId: params.id, input: body, arrivedAt: ctx.now() });
      return ctx.write((tx) => logAttempt(tx, sent));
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
    async handle({ ctx, actor, params, body }) {
      const sent = await arrivalOf({ kind: 'scan', actor, jobId: params.id, input: body, arrivedAt: ctx.now() });
      return ctx.write((tx) => logScan(tx, sent));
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
  route({
    method: 'get',
    path: '/me/locations',
    summary: 'List every position that the firm holds about the caller, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(ownLocationRecord),
    handle: ({ ctx, actor, query }) => listOwnLocations(ctx.db, actor, query),
  }),
  route({
    method: 'get',
    path: '/me/locations/export',
    summary: 'Export those positions',
    access: 'member',
    produces: 'text/csv',
    async handle({ ctx, actor, res }) {
      await ctx.write((tx) =>
        logSecurityEvent(tx, { type: 'exported', userId: actor.id, detail: 'Own location records' }),
      );
      await pipeline(ownLocationsCsv(ctx.db, actor), res.attachment('my-location-records.csv'));
    },
  }),
];
