import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { AffidavitDraft } from '@/domain/affidavit';
import { signatureProblem, type Strokes } from '@/domain/affidavitSignature';
import { countOf } from '@/domain/text';
import { useSignAffidavit } from '@/hooks/affidavits';
import { useOnline } from '@/hooks/network';
import { useOutbox } from '@/hooks/queue';
import { makeStyles } from '@/hooks/theme';
import { SignaturePad } from './SignaturePad';

interface Props {
  draft: AffidavitDraft;
  onDrawing: (penDown: boolean) => void;
}

/** Key it by the draft's digest: a signature belongs to the facts that it was drawn under. */
export function Signing({ draft, onDrawing }: Props): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const unsent = useOutbox(draft.jobId).length;
  const sign = useSignAffidavit(draft);
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [clearings, setClearings] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);

  const change = (drawn: Strokes): void => {
    setStrokes(drawn);
    setProblem(null);
    onDrawing(false);
  };
  const clear = (): void => {
    change([]);
    setClearings(clearings + 1);
  };
  const submit = (): void => {
    const found = signatureProblem(strokes);
    setProblem(found);
    if (!found) sign.mutate(strokes);
  };

  return (
    <Section title="Your signature">
      <Text>
        By signing, you, {draft.facts.signer.name}, make the declaration above under penalty of perjury. It cannot be
        edited afterwards.
      </Text>
      <View style={[styles.pad, sign.isPending && styles.locked]}>
        <SignaturePad key={clearings} onStrokeStart={() => onDrawing(true)} onChange={change} />
        <View style={styles.baseline} />
      </View>
      {problem && <Notice tone="danger" message={problem} />}
      {sign.error && <Notice tone="danger" title="Signing was not confirmed" message={sign.error.message} />}
      {!online && <Notice tone="warning" icon="cloud-offline" message="Signing needs a connection." />}
      {unsent > 0 && (
        <Notice
          tone="warning"
          message={`This job has ${countOf(unsent, 'unsent item')}. You can sign once everything has been sent.`}
          action={{ label: 'Open the Outbox', onPress: () => router.push('/outbox') }}
        />
      )}
      <View style={styles.buttons}>
        <Button label="Clear" variant="outline" disabled={strokes.length === 0 || sign.isPending} onPress={clear} />
        <Button
          label="Sign"
          icon="create"
          loading={sign.isPending}
          disabled={!online || unsent > 0}
          style={styles.sign}
          onPress={submit}
        />
      </View>
    </Section>
  );
}

const useStyles = makeStyles((t) => ({
  pad: {
    height: 180,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: t.colors.fieldEdge,
    backgroundColor: t.colors.paper,
  },
  locked: { pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: space.gutter * 2,
    height: 1,
    backgroundColor: t.colors.fieldEdge,
    pointerEvents: 'none',
  },
  buttons: { flexDirection: 'row', gap: space.md },
  sign: { flex: 1 },
}));
