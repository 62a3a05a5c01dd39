/** Where Job detail puts each action that the rules offer. Each appears once. */
import { offeredActions, refusalOf, type JobAction, type JobFacts } from '@/domain/jobRules';
import type { Person } from '@/domain/people';

export interface ActionLayout {
  /** What the job is waiting for from this person: the large button. */
  next: JobAction | undefined;
  beside: JobAction[];
  tools: JobAction[];
  /** Above the attempts. */
  outcomes: JobAction[];
  rest: JobAction[];
  /** Why "Mark non-served" is shown disabled, if it is. */
  nonServedGuard: string | undefined;
}

/** `delegates`: the person has sub-servers, so handing a job on is everyday work. */
export function layOutActions(person: Person, job: JobFacts, online: boolean, delegates = false): ActionLayout {
  const unplaced = new Set(offeredActions(person, job));
  const take = (...actions: (JobAction | false)[]): JobAction[] =>
    actions.filter((action): action is JobAction => action && unplaced.delete(action));
  const first = (...actions: (JobAction | false)[]): JobAction | undefined =>
    take(actions.find((action) => action && unplaced.has(action)) ?? false)[0];

  // Accepting needs a connection. An attempt does not, and implies it.
  const next = first(
    online && 'accept',
    'logAttempt',
    'signAffidavit',
    job.status === 'Unassigned' && 'assign',
    'returnForService',
  );
  const guard = refusalOf(person, job, 'markNonServed');
  return {
    next,
    beside: take(next === 'accept' && 'decline', 'start', 'edit', !next && 'assign'),
    tools: take('scan', 'addEvidence', delegates && 'assign'),
    outcomes: take('logAttempt', 'markServed', 'markNonServed'),
    rest: take('accept', 'assign', 'placePin', 'decline', 'reopen', 'returnForService', 'cancel'),
    nonServedGuard: guard?.code === 'ruleViolated' ? guard.message : undefined,
  };
}
