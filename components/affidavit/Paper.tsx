import { memo, type ReactElement } from 'react';
import { View, type TextProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { AffidavitFacts } from '@/domain/affidavit';
import { affidavitDocument, type Block } from '@/domain/affidavitDocument';
import { useIsWide } from '@/hooks/layout';
import { makeStyles } from '@/hooks/theme';

const SERIF = process.env.EXPO_OS === 'ios' ? 'Georgia' : 'serif';

function Ink({ style, ...rest }: TextProps): ReactElement {
  return <Text color="ink" selectable {...rest} style={[useStyles().ink, style]} />;
}

function Passage({ block }: { block: Block }): ReactElement {
  const styles = useStyles();
  if (block.kind === 'heading') {
    return (
      <Ink role="heading" aria-level={3} style={[styles.capitals, styles.heading]}>
        {block.text}
      </Ink>
    );
  }
  if (block.kind === 'paragraph') {
    return (
      <View style={styles.paragraph}>
        {block.number && <Ink style={styles.number}>{block.number}</Ink>}
        <Ink style={styles.fill}>{block.text}</Ink>
      </View>
    );
  }
  return (
    <View style={styles.lines}>
      {block.title && <Ink style={styles.bold}>{block.title}</Ink>}
      {block.lines.map(({ label, value, code }) => (
        <View key={label} style={styles.line}>
          <Ink style={styles.label}>{label}</Ink>
          <Ink style={[styles.value, code && styles.code]}>{value}</Ink>
        </View>
      ))}
    </View>
  );
}

/** The affidavit's very words, laid out for a screen. */
export const Paper = memo(function Paper({ facts }: { facts: AffidavitFacts }): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const { title, court, plaintiff, defendant, caseNumber, body, closing, annex } = affidavitDocument(facts);
  const passages = (blocks: Block[]): ReactElement[] => blocks.map((block, at) => <Passage key={at} block={block} />);
  return (
    <View role="article" aria-label={title} style={[styles.paper, wide && styles.roomy]}>
      <Ink style={styles.court}>{court}</Ink>
      <View style={styles.caption}>
        <View style={styles.half}>
          <Ink>{plaintiff}, Plaintiff,</Ink>
          <Ink>v.</Ink>
          <Ink>{defendant}, Defendant.</Ink>
        </View>
        <View style={styles.half}>
          <Ink>Case No. {caseNumber}</Ink>
          <Ink role="heading" aria-level={2} style={styles.capitals}>
            {title}
          </Ink>
        </View>
      </View>
      {passages(body)}
      <Ink>{closing.oath}</Ink>
      <Ink>{closing.executed}</Ink>
      <Ink style={styles.signer}>{closing.signer.join('\n')}</Ink>
      {passages(annex)}
    </View>
  );
});

const useStyles = makeStyles((t) => ({
  paper: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: t.colors.edge,
    backgroundColor: t.colors.paper,
    boxShadow: t.shadows.card,
  },
  roomy: { padding: space.section * 2 },
  ink: { fontFamily: SERIF, writingDirection: 'ltr' },
  bold: { fontWeight: 'bold' },
  capitals: { fontWeight: 'bold', textTransform: 'uppercase' },
  court: { fontSize: t.type.cardTitle.fontSize, fontWeight: 'bold', textAlign: 'center' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: t.colors.ink,
  },
  half: { flexGrow: 1, flexBasis: 220, maxWidth: '100%' },
  heading: { marginTop: space.sm, paddingTop: space.md, borderTopWidth: 1, borderColor: t.colors.ink },
  paragraph: { flexDirection: 'row' },
  number: { minWidth: space.section },
  fill: { flex: 1, minWidth: 0 },
  lines: { gap: 2, marginLeft: space.section },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  label: { minWidth: 96, fontStyle: 'italic' },
  value: { flex: 1, minWidth: 170 },
  code: { fontSize: t.type.chip.fontSize },
  signer: { alignSelf: 'flex-end', maxWidth: '80%' },
}));
