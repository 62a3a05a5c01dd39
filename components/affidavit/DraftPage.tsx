import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/constants/theme';
import { ERRORS } from '@/domain/errors';
import type { JobDetail } from '@/domain/job';
import { useAffidavitDraft } from '@/hooks/affidavits';
import { useColumnStyle } from '@/hooks/layout';
import { Cautions } from './Cautions';
import { DetailsSheet } from './DetailsSheet';
import { Paper } from './Paper';
import { Signing } from './Signing';

export function DraftPage({ job }: { job: JobDetail }): ReactElement {
  const column = useColumnStyle();
  const { data: draft, error, refetch } = useAffidavitDraft(job);
  const [editing, setEditing] = useState(false);
  const [firstSeq, setFirstSeq] = useState<number>();
  // The digest of the facts under which the pen last touched the pad, and whether it still does.
  const [pen, setPen] = useState<{ digest?: string; down?: boolean }>({});
  const seq = draft?.facts.historyHead.seq;
  if (firstSeq === undefined && seq) setFirstSeq(seq);
  const wiped = pen.digest !== undefined && pen.digest !== draft?.factsDigest;

  return (
    <ScrollView
      scrollEnabled={!pen.down || wiped}
      contentContainerStyle={[column, styles.stack]}
      keyboardShouldPersistTaps="handled"
    >
      {draft ? (
        <>
          <Cautions job={job} draft={draft} onEditDetails={() => setEditing(true)} />
          <Paper facts={draft.facts} />
          {(wiped || seq !== firstSeq) && <Notice tone="warning" message={ERRORS.staleFacts.message} />}
          <Signing
            key={draft.factsDigest}
            draft={draft}
            onDrawing={(down) => setPen((last) => ({ digest: down ? draft.factsDigest : last.digest, down }))}
          />
          <DetailsSheet draft={draft} visible={editing} onClose={() => setEditing(false)} />
        </>
      ) : error ? (
        <ErrorState error={error} title="Couldn't prepare the affidavit" onRetry={refetch} />
      ) : (
        <Skeleton />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.lg } });
