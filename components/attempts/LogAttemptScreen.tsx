import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { AttemptPhotos } from '@/components/evidence/AttemptPhotos';
import { NotOffered } from '@/components/jobs/NotOffered';
import { WithJob } from '@/components/jobs/WithJob';
import { LocationStatus } from '@/components/location/LocationStatus';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { JobDetail } from '@/domain/job';
import { refusalOf } from '@/domain/jobRules';
import { onOneLine } from '@/domain/text';
import { formatMoment } from '@/domain/time';
import { useAttemptForm } from '@/hooks/attemptForm';
import { useJobFacts } from '@/hooks/attempts';
import { useCapture } from '@/hooks/capture';
import { useDraft, type Draft } from '@/hooks/drafts';
import { useGoBack } from '@/hooks/layout';
import { useMe } from '@/hooks/session';
import { useClock, useTimeZone } from '@/hooks/today';
import type { AttemptDraft } from '@/utils/attemptDraft';
import { AttemptFields } from './AttemptFields';

const TITLE = 'Log attempt';

export function LogAttemptScreen(): ReactElement {
  return (
    <WithJob title={TITLE} stay>
      {(job, gone) => <Admission job={job} gone={gone} />}
    </WithJob>
  );
}

/** A form that has opened stays open whatever happens to the job: the visit took place. */
function Admission({ job, gone }: { job: JobDetail; gone: boolean }): ReactElement | null {
  const draft = useDraft<AttemptDraft>(`attempt/${job.id}`);
  const offered = !refusalOf(useMe(), useJobFacts(job), 'logAttempt') && !gone;
  const [admitted, setAdmitted] = useState(offered);
  if (offered && !admitted) setAdmitted(true);
  if (!admitted) {
    return (
      <NotOffered
        title={TITLE}
        job={job}
        message="Only its assignee logs attempts, until the job is served or closed."
      />
    );
  }
  return draft.ready ? <AttemptPage job={job} draft={draft} movedOn={!offered} /> : null;
}

interface Props {
  job: JobDetail;
  draft: Draft<AttemptDraft>;
  movedOn: boolean;
}

function AttemptPage({ job, draft, movedOn }: Props): ReactElement {
  const { served } = useLocalSearchParams<{ served?: string }>();
  const capture = useCapture(job);
  const attempt = useAttemptForm(job, capture, draft, Boolean(served));
  const { id, form, address, stage, failure, resumedFrom, submit } = attempt;
  const { errors } = useFormState({ control: form.control });
  const zone = useTimeZone();
  const now = useClock();
  const header = <Header title={TITLE} subtitle={job.recipientName} back={`/jobs/${job.id}`} />;

  if (stage === 'stored' || stage === 'sealed') {
    return (
      <Screen header={header}>
        <Notice tone="success" title="Attempt saved" message="It is safe on this device, and is sent by itself." />
        <LocationStatus capture={capture} />
        {stage === 'sealed' && <BackToJob id={job.id} />}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {failure && <Notice tone="danger" title="The attempt was not saved" message={failure} />}
          {errors.outcome && (
            <Text variant="meta" color="danger" center>
              Say what happened, at the top of this form.
            </Text>
          )}
          <Button label="Save attempt" icon="checkmark" loading={stage === 'saving'} onPress={submit} />
        </>
      }
    >
      {movedOn && stage === 'editing' && (
        <Notice
          tone="warning"
          title="This job has moved on"
          message="If you have made this attempt, save it. It is kept as a late arrival, and the office is told."
        />
      )}
      {address !== job.address && (
        <Notice
          tone="warning"
          title="The office has changed the address"
          message={`It is now ${onOneLine(job.address)}. To log an attempt there, go back and open this form again.`}
        />
      )}
      {resumedFrom !== null && (
        <Notice
          icon="document-text"
          message={`Your draft from ${formatMoment(new Date(resumedFrom).toISOString(), zone)} is back.`}
          action={{ label: 'Start over', onPress: attempt.startOver }}
        />
      )}
      <Text variant="meta" color="body">
        {onOneLine(address)}
        {'\n'}
        <Text variant="meta">{now}</Text>
      </Text>
      <LocationStatus capture={capture} />
      <AttemptFields
        key={id}
        form={form}
        recipientName={job.recipientName}
        hasPhoto={attempt.hasPhoto}
        onSubmit={submit}
      >
        <AttemptPhotos job={job} attemptId={id} capture={capture} />
      </AttemptFields>
    </Screen>
  );
}

/** Leaves once this screen is in front: the position may come while the user is on another. */
function BackToJob({ id }: { id: string }): null {
  const goBack = useGoBack(`/jobs/${id}`);
  const [leave] = useState(() => goBack);
  useFocusEffect(useCallback(() => leave(), [leave]));
  return null;
}
