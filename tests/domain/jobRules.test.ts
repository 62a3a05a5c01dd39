import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  canAssignTo,
  isOpen,
  isOverdue,
  nonServedObstacle,
  nonServedWarning,
  offeredActions,
  statusWithout,
  versionToSend,
  withUnsent,
} from '@/domain/jobRules';
import { OUTCOMES, ROLES, STATUSES } from '@/domain/vocabulary';
import { isSameVisit, shownValues } from '@/utils/attemptDraft';
import { layOutActions } from '@/utils/jobActions';
import { dueText } from '@/utils/jobs';

const sam: any = { id: 'sam', role: 'server' };
const attempt = (fields = {}): any => ({
  id: 'a',
  byUserId: 'sam',
  outcome: 'nobodyHome',
  at: '2027-01-05T15:00:00Z',
  counts: true,
  ...fields,
});
const held = (status, attempts = []): any => ({ status, assigneeId: 'sam', assigneeActive: true, attempts });

test('non-served needs three attempts that count, or a bad address', () => {
  const obstacle = (...attempts) => nonServedObstacle(held('InProgress', attempts));
  expect(obstacle(attempt())).toBe('Needs 3 attempts or a bad address. 1 attempt so far.');
  expect(obstacle(attempt(), attempt(), attempt({ counts: false }))).toMatch('2 attempts so far');
  expect(obstacle(attempt({ outcome: 'badAddress', counts: false }))).toMatch('0 attempts so far');
  expect(obstacle(attempt(), attempt(), attempt())).toBeNull();
  expect(obstacle(attempt({ outcome: 'badAddress' }))).toBeNull();
});

test('the one-day warning goes by the organization’s days', () => {
  const visits = ['2027-01-05T14:00:00Z', '2027-01-05T20:00:00Z', '2027-01-06T02:00:00Z'].map((at) => attempt({ at }));
  expect(nonServedWarning(visits, 'America/New_York')).toBe('3 attempts on 1 day');
  expect(nonServedWarning(visits, 'UTC')).toBeNull();
  expect(nonServedWarning(visits.slice(0, 2), 'UTC')).toBeNull();
});

test('a job is overdue from the day after its due date, until it is closed', () => {
  const overdue = (dueDate) => STATUSES.filter((status) => isOverdue({ status, dueDate }, '2027-01-06'));
  expect(overdue('2027-01-05')).toEqual(['Unassigned', 'Assigned', 'Accepted', 'InProgress', 'Served', 'NonServed']);
  expect(overdue('2027-01-06')).toEqual([]);
  expect(
    ['2026-12-31', '2027-01-01', '2026-12-01', '2027-02-01'].map((dueDate) =>
      dueText({ dueDate, status: 'Assigned' }, '2026-12-31'),
    ),
  ).toEqual(['Due today', 'Due tomorrow', 'Due Dec 1', 'Due Feb 1, 2027']);
});

test('a dispatcher assigns to a sub-server only as a hand-back', () => {
  const priya: any = { id: 'priya', role: 'subServer', active: true, parentServerId: 'sam' };
  const dana: any = { id: 'dana', role: 'dispatcher' };
  expect([canAssignTo(dana, priya, []), canAssignTo(dana, priya, ['priya'])]).toEqual([false, true]);
  expect([canAssignTo(sam, priya, []), canAssignTo({ ...sam, id: 'olivia' }, priya, ['priya'])]).toEqual([true, false]);
  expect(canAssignTo(sam, { ...priya, active: false }, [])).toBe(false);
});

test('only someone else’s change makes a version stale', () => {
  const seen = { version: 2, history: [{}, {}] } as any;
  const after = (byUserId, type) =>
    versionToSend(sam, seen, { version: 3, history: [...seen.history, { byUserId, event: { type } }] });
  expect([after('sam', 'status'), after('dana', 'captured')]).toEqual([3, 3]);
  expect([after('dana', 'edited'), after('dana', 'status'), after('dana', 'assigned')]).toEqual([2, 2, 2]);
});

test('the large button is what the job waits for', () => {
  const next = (job, online = true, person = sam) => layOutActions(person, job, online).next;
  expect(next({ ...held('Unassigned'), assigneeId: null }, true, { id: 'dana', role: 'dispatcher' })).toBe('assign');
  expect([next(held('Assigned')), next(held('Assigned'), false)]).toEqual(['accept', 'logAttempt']);
  expect([next(held('Accepted')), next(held('InProgress'))]).toEqual(['logAttempt', 'logAttempt']);
  expect(next(withUnsent(sam, held('Accepted'), [attempt({ outcome: 'posted' })]))).toBe('signAffidavit');
  expect(next(held('Completed'))).toBeUndefined();
});

test('an attempt holds only what its form showed, and photos of its own visit', () => {
  const typed: any = { notes: 'n', personServed: 'p', capacity: 'c', substituteDescription: 'd', noPhotoReason: 'r' };
  expect(shownValues({ ...typed, outcome: 'nobodyHome' }, true)).toEqual({ outcome: 'nobodyHome', notes: 'n' });
  expect(shownValues({ ...typed, outcome: 'posted' }, true)).toEqual({
    outcome: 'posted',
    notes: 'n',
    substituteDescription: 'd',
  });
  expect(shownValues({ ...typed, outcome: 'substituteServed' }, false)).toEqual({
    ...typed,
    outcome: 'substituteServed',
  });
  const draft = { id: 'a', values: {}, touchedAt: 0 };
  expect([isSameVisit(draft, 10 * 60_000), isSameVisit(draft, 5 * 3_600_000)]).toEqual([true, false]);
});

describe('for any person and job', () => {
  const id = fc.constantFrom('sam', 'olivia');
  const person = fc.record({ id, role: fc.constantFrom(...ROLES) });
  const attempts = fc
    .array(fc.record({ byUserId: id, outcome: fc.constantFrom(...OUTCOMES), counts: fc.boolean() }), { maxLength: 5 })
    .map((all) => all.map((fields, at) => attempt({ ...fields, id: `a${at}` })));
  const job = fc.record({
    status: fc.constantFrom(...STATUSES),
    assigneeId: id,
    assigneeActive: fc.boolean(),
    attempts,
  });
  const holds = (check) =>
    fc.assert(
      fc.property(person, job, attempts, (...drawn) => void check(...drawn)),
      { seed: 11, numRuns: 1500 },
    );

  test('a closed job offers nothing but a dispatcher’s reopen', () =>
    holds((who, facts) => {
      if (isOpen(facts.status)) return;
      expect(offeredActions(who, facts)).toEqual(
        facts.status === 'Completed' && who.role === 'dispatcher' ? ['reopen'] : [],
      );
    }));

  test('field work is the assignee’s, and a sub-server never assigns', () =>
    holds((who, facts) => {
      const barred = [
        ...(who.id === facts.assigneeId
          ? []
          : ['accept', 'decline', 'start', 'logAttempt', 'markServed', 'markNonServed']),
        ...(who.role === 'dispatcher' ? [] : ['edit', 'cancel', 'reopen', 'returnForService']),
        ...(who.role === 'subServer' ? ['assign'] : []),
      ];
      expect(offeredActions(who, facts).filter((action) => barred.includes(action))).toEqual([]);
    }));

  test('the screen places each offered action once', () =>
    holds((who, facts, { length }) => {
      const { next, beside, tools, outcomes, rest } = layOutActions(who, facts, length % 2 === 0);
      expect([next ?? [], beside, tools, outcomes, rest].flat().sort()).toEqual(offeredActions(who, facts).sort());
    }));

  test('queued attempts never move a job backwards, and rule out declining', () =>
    holds((who, facts, queued) => {
      const coming = withUnsent(who, facts, queued);
      expect(STATUSES.indexOf(coming.status)).toBeGreaterThanOrEqual(STATUSES.indexOf(facts.status));
      if (queued.length > 0) expect(offeredActions(who, coming)).not.toContain('decline');
    }));

  test('voiding never moves a job forwards', () =>
    holds((_, facts) => {
      expect(STATUSES.indexOf(statusWithout({ ...facts, history: [] }, 'a0'))).toBeLessThanOrEqual(
        STATUSES.indexOf(facts.status),
      );
    }));
});
