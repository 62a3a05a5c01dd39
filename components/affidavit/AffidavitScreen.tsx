import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithJob } from '@/components/jobs/WithJob';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { JobDetail } from '@/domain/job';
import { refusalOf } from '@/domain/jobRules';
import { useGoBack } from '@/hooks/layout';
import { useMe } from '@/hooks/session';
import { awaitedSignature } from '@/utils/affidavit';
import { DraftPage } from './DraftPage';
import { SignedPage } from './SignedPage';

const NOT_DUE = { label: 'Nothing to sign', hint: 'An affidavit is signed once a job is served or marked non-served.' };

function JobAffidavit({ job }: { job: JobDetail }): ReactElement {
  const me = useMe();
  const { signed: wantedId } = useLocalSearchParams<{ signed?: string }>();
  const toJob = { label: 'Back to the job', onPress: useGoBack(`/jobs/${job.id}`) };
  const maySign = !refusalOf(me, job, 'signAffidavit');
  const allSigned = job.affidavits.filter(({ state }) => state === 'signed');
  const shown = allSigned.find(({ id }) => id === wantedId) ?? (maySign ? undefined : allSigned.at(-1));
  const subtitle = `${job.recipientName} · ${job.caseNumber}`;
  const header = <Header title={shown ? 'Signed affidavit' : 'Affidavit'} subtitle={subtitle} onBack={toJob.onPress} />;

  if (shown) {
    return (
      <Screen header={header} footer={<Button label="Done" variant="outline" onPress={toJob.onPress} />}>
        <SignedPage job={job} affidavit={shown} />
      </Screen>
    );
  }
  if (maySign) return <DraftPage job={job} header={header} />;
  const { label, hint } = awaitedSignature(job, me.id) ?? NOT_DUE;
  return (
    <Screen header={header}>
      <EmptyState icon="create" title={label} message={hint} action={toJob} />
    </Screen>
  );
}

export function AffidavitScreen(): ReactElement {
  return <WithJob title="Affidavit">{(job) => <JobAffidavit job={job} />}</WithJob>;
}
