import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { JobDetail } from '@/domain/job';
import { nonServedWarning, type JobFacts } from '@/domain/jobRules';
import { failedWith } from '@/hooks/failure';
import { useStatusAction } from '@/hooks/jobs';
import { useTimeZone } from '@/hooks/today';
import { ACTION_LOOK } from './actionLook';
import { ReasonDialog } from './ReasonDialog';

const QUESTIONS = {
  decline: { title: 'Decline this job?', message: 'It goes back to the office and leaves your list.' },
  markNonServed: {
    title: 'Mark non-served?',
    message: 'This ends the attempts. You then sign an affidavit of non-service.',
  },
  cancel: { title: 'Cancel this job?', message: 'This is final. Its record is kept, and whoever holds it is told.' },
  reopen: {
    title: 'Reopen this job?',
    message: 'The signed affidavit is kept, and is marked superseded once a new one is signed.',
  },
  returnForService: {
    title: 'Return for re-service?',
    message: 'The person who had to sign has left. The job becomes unassigned, and keeps its history.',
  },
};

export const isAskedFirst = (action: string): action is keyof typeof QUESTIONS => action in QUESTIONS;

interface Props {
  job: JobDetail;
  facts: JobFacts;
  action: keyof typeof QUESTIONS;
  onClose: () => void;
}

export function StatusDialog({ job, facts, action, onClose }: Props): ReactElement {
  const change = useStatusAction(job.id);
  const warning = nonServedWarning(facts.attempts, useTimeZone());
  const [opened] = useState(job);
  const { label, icon, tone } = ACTION_LOOK[action];

  function confirm(reason: string): void {
    // Someone who confirms again has been told of the change.
    const seen = failedWith(change.error, 'staleVersion') ? job : opened;
    change.mutateAsync({ action, reason, seen }).then(
      () => {
        onClose();
        if (action === 'decline') router.dismissTo('/');
      },
      () => undefined,
    );
  }

  return (
    <ReasonDialog
      {...QUESTIONS[action]}
      icon={icon}
      tone={tone}
      confirmLabel={label}
      reason={action === 'reopen' ? 'required' : 'optional'}
      loading={change.isPending}
      error={change.error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {action === 'reopen' && !job.assigneeActive && (
        <Notice
          tone="danger"
          title="Nobody can sign a correction"
          message="The signer has left the team. Unless they return, a reopened job can only be served again or cancelled."
        />
      )}
      {action === 'markNonServed' && warning && (
        <Notice
          tone="warning"
          title={warning}
          message="Courts often expect attempts on different days and at different hours."
        />
      )}
    </ReasonDialog>
  );
}
