/** Every position that the firm holds about one person, for that person. */
import { csvHead, csvRows, fieldColumns, LOCATION_COLUMNS, type Columns } from './csv';
import { namedCaptures, toLocationRecord, type NamedCapture } from './queries';
import { canSeeJob } from '@/backend/core/access';
import type { Member } from '@/backend/core/context';
import { toPage } from '@/backend/core/paging';
import type { Db } from '@/backend/core/schema';
import type { OwnLocation } from '@/domain/captureRecords';
import type { Page } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import type { Statement } from '@/domain/signing';

const cursorOf = ({ at, id }: NamedCapture): string => `${at}_${id}`;

async function newestRows(db: Db, userId: string, count: number, cursor?: string): Promise<NamedCapture[]> {
  const [at = '', id = ''] = cursor?.split('_') ?? [];
  const own = namedCaptures(db)
    .where('byUserId', '=', userId)
    .$if(cursor !== undefined, (query) =>
      query.where('at', '<=', at).where((eb) => eb('at', '<', at).or('captures.id', '<', id)),
    )
    .orderBy('at', 'desc')
    .orderBy('captures.id', 'desc')
    .limit(count);
  const located = await own.where('located', '=', 1).execute();
  // An imported photo can carry a position of its own even when the device gave none.
  const inPhotoOnly = await own.where('located', '=', 0).where('statement', 'like', '%,"exifLat":%').execute();
  return [...located, ...inPhotoOnly].sort((a, b) => (cursorOf(a) < cursorOf(b) ? 1 : -1)).slice(0, count);
}

/** Newest first. A job that the person can no longer see is not described. */
export async function listOwnLocations(
  db: Db,
  actor: Member,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<OwnLocation>> {
  const rows = await newestRows(db, actor.id, limit + 1, cursor);
  if (rows.length === 0) return { items: [], nextCursor: null };
  const jobs = await db
    .selectFrom('jobs')
    .select(['id', 'caseNumber', 'recipientName', 'orgId', 'teamId', 'assigneeId'])
    .where('id', 'in', [...new Set(rows.map(({ jobId }) => jobId))])
    .execute();
  const visible = new Map(
    jobs.filter((job) => canSeeJob(actor, job)).map(({ id, orgId, teamId, assigneeId, ...job }) => [id, job]),
  );
  return toPage(rows, limit, cursorOf, (row) => {
    const said = JSON.parse(row.statement) as Statement<'evidence'>;
    const { exifLat = null, exifLng = null } = said;
    return { ...toLocationRecord(row, said), kind: row.kind, exifLat, exifLng, job: visible.get(row.jobId) ?? null };
  });
}

const COLUMNS: Columns<OwnLocation> = {
  ...fieldColumns('kind'),
  caseNumber: ({ job }) => job?.caseNumber,
  ...LOCATION_COLUMNS,
  ...fieldColumns('exifLat', 'exifLng'),
};

export async function* ownLocationsCsv(db: Db, actor: Member): AsyncIterable<string> {
  yield csvHead(COLUMNS);
  let cursor: string | undefined;
  do {
    const page = await listOwnLocations(db, actor, { limit: LIMITS.maxPageSize, cursor });
    yield csvRows(COLUMNS, page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
