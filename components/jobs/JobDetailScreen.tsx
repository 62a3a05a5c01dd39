import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AffidavitSection } from '@/components/affidavit/AffidavitSection';
import { AttemptSection } from '@/components/attempts/AttemptSection';
import { EvidenceDropZone } from '@/components/evidence/EvidenceDropZone';
import { EvidenceSection } from '@/components/evidence/EvidenceSection';
import { ProofSection } from '@/components/proof/ProofSection';
import { ScanSection } from '@/components/scanner/ScanSection';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { JobDetail } from '@/domain/job';
import { nonServedWarning, type JobAction } from '@/domain/jobRules';
import { useJobFacts } from '@/hooks/attempts';
import { showBanner } from '@/hooks/banner';
import { describeFailure, useRefreshJob, useStatusAction } from '@/hooks/jobs';
import { useOnline } from '@/hooks/network';
import { useHasSubServers } from '@/hooks/people';
import { useMe } from '@/hooks/session';
import { useTimeZone } from '@/hooks/today';
import { layOutActions } from '@/utils/jobActions';
import { ACTION_LOOK } from './actionLook';
import { AssignSheet } from './AssignSheet';
import { ActionBar, ActionRows, ActionTiles } from './JobActions';
import { CaseSection, JobSummary } from './JobSummary';
import { LateAttempts } from './LateAttempts';
import { Setback } from './Setback';
import { isAskedFirst, StatusDialog } from './StatusDialog';
import { Timeline } from './Timeline';
import { WithJob } from './WithJob';

export function JobDetailScreen(): ReactElement {
  return <WithJob title="Job">{(job) => <JobPage job={job} />}</WithJob>;
}

function JobPage({ job }: { job: JobDetail }): ReactElement {
  const facts = useJobFacts(job);
  const zone = useTimeZone();
  const me = useMe();
  const delegates = useHasSubServers(me);
  const { next, beside, tools, outcomes, rest, nonServedGuard } = layOutActions(me, facts, useOnline(), delegates);
  const change = useStatusAction(job.id);
  const refresh = useRefreshJob(job.id);
  const [asking, setAsking] = useState<JobAction>();
  const stopAsking = (): void => setAsking(undefined);

  function act(action: JobAction): void {
    const { page } = ACTION_LOOK[action];
    if (page) return router.navigate(`/jobs/${job.id}/${page}`);
    if (action !== 'accept' && action !== 'start') return setAsking(action);
    if (change.isPending) return;
    change
      .mutateAsync({ action, seen: job })
      .catch((error: Error) => showBanner({ tone: 'danger', ...describeFailure(error) }));
  }

  const busy = change.isPending ? change.variables.action : undefined;
  return (
    <EvidenceDropZone job={job}>
      <Screen
        header={<Header title={job.recipientName} subtitle={job.caseNumber} back />}
        footer={(next || beside.length > 0) && <ActionBar next={next} actions={beside} busy={busy} onAction={act} />}
        onRefresh={() => refresh.mutate()}
        refreshing={refresh.isPending}
      >
        <Setback job={job} />
        <LateAttempts job={job} />
        <JobSummary job={job} />
        <ActionTiles job={job} actions={tools} onAction={act} />
        <AffidavitSection job={job} />
        <AttemptSection job={job}>
          {outcomes.length > 0 && (
            <ActionRows
              actions={outcomes}
              hints={{ markNonServed: nonServedWarning(facts.attempts, zone) }}
              onAction={act}
            >
              {nonServedGuard && (
                <Row
                  {...ACTION_LOOK.markNonServed}
                  hint={nonServedGuard}
                  disabled
                  onPress={() => act('markNonServed')}
                />
              )}
            </ActionRows>
          )}
        </AttemptSection>
        <EvidenceSection job={job} />
        <ScanSection job={job} />
        <CaseSection job={job} />
        {rest.length > 0 && (
          <Section title="Manage">
            <ActionRows actions={rest} onAction={act} />
          </Section>
        )}
        <Timeline job={job} />
        <ProofSection job={job} />
      </Screen>
      {asking === 'assign' && <AssignSheet job={job} onClose={stopAsking} />}
      {asking && isAskedFirst(asking) && <StatusDialog job={job} facts={facts} action={asking} onClose={stopAsking} />}
    </EvidenceDropZone>
  );
}
