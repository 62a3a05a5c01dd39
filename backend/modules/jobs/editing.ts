import { randomUUID } from 'node:crypto';
import { geocode } from '../geocoding/geocode';
import { lockForAction } from './guard';
import { lockJob, readHistory, recordEvents } from './history';
import { sortKeyOf } from './ordering';
import { indexTerms } from './search';
import type { Member, Tx } from '@/backend/core/context';
import { AppError } from '@/backend/core/errors';
import type { JobRow } from '@/backend/core/schema';
import type { Point } from '@/domain/geo';
import { CHAIN_START } from '@/domain/history';
import type { JobEdit, JobField, JobInput } from '@/domain/job';
import { searchTextOf } from '@/domain/jobSearch';

type Pin = Pick<JobRow, 'lat' | 'lng' | 'pinPrecision'>;
type Editable = Partial<Pick<JobRow, JobField> & Pin>;

function pinFor(address: string): Pin {
  const place = geocode(address);
  return { lat: place?.lat ?? null, lng: place?.lng ?? null, pinPrecision: place?.precision ?? null };
}

function differences(
  job: JobRow,
  fields: Editable,
): Record<string, { from: string | number | null; to: string | number | null }> {
  const changed = (Object.keys(fields) as (keyof Editable)[]).filter(
    (name) => fields[name] !== undefined && fields[name] !== job[name],
  );
  return Object.fromEntries(changed.map((name) => [name, { from: job[name], to: fields[name]! }]));
}

async function change(tx: Tx, job: JobRow, actor: Member, fields: Editable): Promise<JobRow> {
  const changes = differences(job, fields);
  return Object.keys(changes).length === 0 ? job : recordEvents(tx, job, actor.id, [{ type: 'edited', changes }]);
}

/** A repeat is held against what the job was created with, since it may have been edited meanwhile. */
async function createdEarlier(tx: Tx, { orgId, id }: JobRow, input: Editable): Promise<JobRow> {
  const job = await lockJob(tx, orgId, id);
  const first = job && (await readHistory(tx.db, id))[0]?.event;
  if (job && first?.type === 'created' && Object.keys(differences({ ...job, ...first.fields }, input)).length === 0)
    return job;
  throw new AppError('idReused');
}

export async function createJob(tx: Tx, actor: Member, { id: givenId, ...input }: JobInput): Promise<JobRow> {
  const fields = { ...input, receivedAt: input.receivedAt ?? tx.now, ...pinFor(input.address) };
  const unsorted = { ...fields, id: givenId ?? randomUUID(), status: 'Unassigned' as const, createdAt: tx.now };
  const job: JobRow = {
    ...unsorted,
    orgId: actor.orgId,
    assigneeId: null,
    teamId: null,
    createdBy: actor.id,
    updatedAt: tx.now,
    version: 1,
    sortKey: sortKeyOf(unsorted, tx.now),
    searchText: searchTextOf(fields),
    historySeq: 0,
    historyHead: CHAIN_START,
  };
  const inserted = await tx.db
    .insertInto('jobs')
    .values(job)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return createdEarlier(tx, job, input);
  await indexTerms(tx.db, job);
  return recordEvents(tx, job, actor.id, [{ type: 'created', orgId: actor.orgId, fields }]);
}

export async function editJob(tx: Tx, actor: Member, id: string, { version, ...fields }: JobEdit): Promise<JobRow> {
  const { job } = await lockForAction(tx, actor, id, 'edit', version);
  const { address = job.address } = fields;
  return change(tx, job, actor, address === job.address ? fields : { ...fields, ...pinFor(address) });
}

export async function placePin(
  tx: Tx,
  actor: Member,
  id: string,
  { version, ...point }: Point & { version: number },
): Promise<JobRow> {
  const { job } = await lockForAction(tx, actor, id, 'placePin', version);
  return change(tx, job, actor, { ...point, pinPrecision: 'manual' });
}
