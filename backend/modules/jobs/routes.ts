import { createJob, editJob, placePin } from './editing';
import { listJobs, listPins, loadJobDetail, readJob } from './queries';
import { assignJob, changeStatus } from './workflow';
import type { Context, Tx } from '@/backend/core/context';
import { route, type Route } from '@/backend/core/route';
import type { JobRow } from '@/backend/core/schema';
import { idParams, pageOf } from '@/domain/fields';
import {
  assignInput,
  jobDetail,
  jobEdit,
  jobInput,
  jobPin,
  jobQuery,
  jobRecord,
  pinInput,
  statusInput,
  type JobDetail,
} from '@/domain/job';

const writeJob = (ctx: Context, work: (tx: Tx) => Promise<JobRow>): Promise<JobDetail> =>
  ctx.write(async (tx) => loadJobDetail(tx.db, await work(tx)));

const oneJob = { access: 'member', params: idParams, reply: jobDetail } as const;

export const routes: Route[] = [
  route({
    method: 'get',
    path: '/jobs',
    summary: 'List the jobs that the caller can see',
    access: 'member',
    query: jobQuery,
    reply: pageOf(jobRecord),
    handle: ({ ctx, actor, query }) => listJobs(ctx, actor, query),
  }),
  route({
    method: 'get',
    path: '/jobs/pins',
    summary: 'List the pins of those jobs, open ones first',
    access: 'member',
    reply: pageOf(jobPin),
    handle: ({ ctx, actor }) => listPins(ctx.db, actor),
  }),
  route({
    method: 'post',
    path: '/jobs',
    summary: 'Create a job',
    access: 'dispatcher',
    body: jobInput,
    reply: jobDetail,
    status: 201,
    handle: ({ ctx, actor, body }) => writeJob(ctx, (tx) => createJob(tx, actor, body)),
  }),
  route({
    ...oneJob,
    method: 'get',
    path: '/jobs/:id',
    summary: 'Read a job with its history, attempts, scans, evidence and affidavits',
    handle: ({ ctx, actor, params }) => readJob(ctx.db, actor, params.id),
  }),
  route({
    ...oneJob,
    method: 'patch',
    path: '/jobs/:id',
    summary: 'Edit a job',
    body: jobEdit,
    handle: ({ ctx, actor, params, body }) => writeJob(ctx, (tx) => editJob(tx, actor, params.id, body)),
  }),
  route({
    ...oneJob,
    method: 'post',
    path: '/jobs/:id/assign',
    summary: 'Assign a job',
    body: assignInput,
    handle: ({ ctx, actor, params, body }) => writeJob(ctx, (tx) => assignJob(tx, actor, params.id, body)),
  }),
  route({
    ...oneJob,
    method: 'post',
    path: '/jobs/:id/status',
    summary: 'Move a job to another state',
    body: statusInput,
    handle: ({ ctx, actor, params, body }) => writeJob(ctx, (tx) => changeStatus(tx, actor, params.id, body)),
  }),
  route({
    ...oneJob,
    method: 'post',
    path: '/jobs/:id/pin',
    summary: 'Place a job’s pin exactly',
    body: pinInput,
    handle: ({ ctx, actor, params, body }) => writeJob(ctx, (tx) => placePin(tx, actor, params.id, body)),
  }),
];
