import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { JobDetail } from '@/domain/job';
import { awaitingHandBack, canHandBack, OPEN_TO_HAND_BACK } from '@/domain/jobRules';
import { countOf } from '@/domain/text';
import { SERVED_OUTCOMES } from '@/domain/vocabulary';
import { failedWith } from '@/hooks/failure';
import { useAssignJob } from '@/hooks/jobs';
import { useMembers } from '@/hooks/people';
import { useMe } from '@/hooks/session';
import { ChangeFailure } from './ChangeFailure';

/** Attempts that reached the office after the job had moved on. Unseen, they get a recipient served twice. */
export function LateAttempts({ job }: { job: JobDetail }): ReactElement {
  const authors = [...new Set(job.attempts.map(({ byUserId }) => byUserId))].filter(
    (id) => awaitingHandBack(job.attempts, id).length > 0,
  );
  return (
    <>
      {OPEN_TO_HAND_BACK.includes(job.status) && authors.map((id) => <FromAuthor key={id} job={job} authorId={id} />)}
    </>
  );
}

function FromAuthor({ job, authorId }: { job: JobDetail; authorId: string }): ReactElement {
  const me = useMe();
  const onTeam = useMembers().data?.some(({ id, active }) => id === authorId && active);
  const change = useAssignJob(job.id);
  const [asked, setAsked] = useState<JobDetail>();
  const late = awaitingHandBack(job.attempts, authorId);
  const served = late.some(({ outcome }) => SERVED_OUTCOMES.includes(outcome));
  const name = job.names[authorId];
  const loser = authorId !== job.assigneeId && job.assigneeName;
  const offered = onTeam && canHandBack(me, job, authorId);

  function handBack(opened: JobDetail): void {
    change.mutate({ assigneeId: authorId, seen: failedWith(change.error, 'staleVersion') ? job : opened });
  }

  return (
    <>
      <Notice
        tone={served ? 'danger' : 'warning'}
        icon="time"
        title={served ? `${name} reports having served this job` : `${countOf(late.length, 'late attempt')} by ${name}`}
        message="Their work reached the office after the job had moved on. It counts only if a dispatcher hands the job back."
        action={offered ? { label: 'Hand back', onPress: () => setAsked(job) } : undefined}
      />
      {asked && (
        <Dialog
          visible
          icon="return-up-back"
          title={`Hand back to ${name}?`}
          message={`Their ${served ? 'serve' : 'late work'} will count.${loser ? ` ${loser} loses the job, and is told.` : ''}`}
          confirmLabel="Hand back"
          cancelLabel="Not now"
          loading={change.isPending}
          onConfirm={() => handBack(asked)}
          onCancel={() => setAsked(undefined)}
        >
          <ChangeFailure error={change.error} />
        </Dialog>
      )}
    </>
  );
}
