import { useState, type ReactElement } from 'react';
import { PersonList } from '@/components/people/PersonList';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import type { JobDetail } from '@/domain/job';
import { awaitingHandBack, canAssignTo, holdersOf } from '@/domain/jobRules';
import type { Member } from '@/domain/team';
import { countOf } from '@/domain/text';
import { ROLE_LABELS } from '@/domain/vocabulary';
import { failedWith } from '@/hooks/failure';
import { useAssignJob } from '@/hooks/jobs';
import { useOnline } from '@/hooks/network';
import { useMembers } from '@/hooks/people';
import { useMe } from '@/hooks/session';
import { ChangeFailure } from './ChangeFailure';
import { NobodyToAssign } from './NobodyToAssign';

export function AssignSheet({ job, onClose }: { job: JobDetail; onClose: () => void }): ReactElement {
  const me = useMe();
  const online = useOnline();
  const members = useMembers();
  const change = useAssignJob(job.id);
  const [opened] = useState(job);

  const holders = holdersOf(job.history);
  const eligible = members.data?.filter((member) => member.id !== job.assigneeId && canAssignTo(me, member, holders));

  function hintFor({ id, role }: Member): string {
    const late = awaitingHandBack(job.attempts, id).length;
    if (late > 0) return `Hand back: ${countOf(late, 'late attempt')} will count`;
    return holders.includes(id) ? 'Had this job before' : ROLE_LABELS[role!];
  }
  function assign(assigneeId: string): void {
    const seen = failedWith(change.error, 'staleVersion') ? job : opened;
    change.mutate({ assigneeId, seen }, { onSuccess: onClose });
  }

  return (
    <Sheet
      visible
      title="Assign job"
      subtitle={job.assigneeName ? `Now with ${job.assigneeName}` : job.recipientName}
      onClose={onClose}
    >
      {!online && !change.error && (
        <Notice tone="warning" icon="cloud-offline" message="Assigning needs a connection." />
      )}
      <ChangeFailure error={change.error} />
      {!eligible &&
        (members.error ? <ErrorState error={members.error} onRetry={members.refetch} /> : <Skeleton count={2} />)}
      {eligible?.length === 0 && <NobodyToAssign members={members.data!} />}
      {eligible && (
        <PersonList
          people={eligible}
          describe={(member) => ({ hint: hintFor(member), value: countOf(member.openJobs, 'open job') })}
          busyId={change.isPending ? change.variables.assigneeId : undefined}
          onChoose={assign}
        />
      )}
    </Sheet>
  );
}
