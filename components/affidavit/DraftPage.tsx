import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/constants/theme';
import type { AffidavitDraft } from '@/domain/affidavit';
import { ERRORS } from '@/domain/errors';
import type { JobDetail } from '@/domain/job';
import { useAffidavitDraft } from '@/hooks/affidavits';
import { useColumnStyle } from '@/hooks/layout';
import { useOnline } from '@/hooks/network';
import { Cautions } from './Cautions';
import { DetailsSheet } from './DetailsSheet';
import { Paper } from './Paper';
import { Signing } from './Signing';

function Preview({ job, draft }: { job: JobDetail; draft: AffidavitDraft }): ReactElement {
  const { facts, factsDigest } = draft;
  const column = useColumnStyle();
  const [editing, setEditing] = useState(false);
  const [openedAtSeq] = useState(facts.historyHead.seq);
  // Each is the digest of the facts at that moment, since new facts bring a new pad.
  const [firstSignedUnder, setFirstSignedUnder] = useState<string | null>(null);
  const [penDownUnder, setPenDownUnder] = useState<string | null>(null);
  const changed = facts.historyHead.seq !== openedAtSeq || (firstSignedUnder ?? factsDigest) !== factsDigest;
  const onDrawing = (penDown: boolean): void => {
    setPenDownUnder(penDown ? factsDigest : null);
    if (penDown) setFirstSignedUnder(firstSignedUnder ?? factsDigest);
  };

  return (
    <ScrollView
      scrollEnabled={penDownUnder !== factsDigest}
      contentContainerStyle={[column, styles.stack]}
      keyboardShouldPersistTaps="handled"
    >
      <Cautions job={job} draft={draft} onEditDetails={() => setEditing(true)} />
      <Paper facts={facts} />
      {changed && <Notice tone="warning" message={ERRORS.staleFacts.message} />}
      <Signing key={factsDigest} draft={draft} onDrawing={onDrawing} />
      <DetailsSheet draft={draft} visible={editing} onClose={() => setEditing(false)} />
    </ScrollView>
  );
}

/** Scrolls by itself, because it must hold still under the pen. */
export function DraftPage({ job, header }: { job: JobDetail; header: ReactElement }): ReactElement {
  const { data: draft, error, refetch } = useAffidavitDraft(job);
  const online = useOnline();
  return (
    <Screen header={header} scroll={!draft}>
      {draft ? (
        <Preview job={job} draft={draft} />
      ) : !online ? (
        <EmptyState
          icon="cloud-offline"
          title="Signing needs a connection"
          message="The affidavit opens here as soon as you are online."
        />
      ) : error ? (
        <ErrorState error={error} title="Couldn't prepare the affidavit" onRetry={refetch} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.lg } });
