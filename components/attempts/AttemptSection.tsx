import { useState, type ReactElement, type ReactNode } from 'react';
import { PendingItem } from '@/components/outbox/PendingItem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { JobDetail } from '@/domain/job';
import { useQueuedAttempts } from '@/hooks/attempts';
import { AttemptCard } from './AttemptCard';

const PAGE = 10;

/** Newest first, with what is unsent at the top. `children` come before them all. */
export function AttemptSection({ job, children }: { job: JobDetail; children: ReactNode }): ReactElement {
  const queued = useQueuedAttempts(job);
  const [shown, setShown] = useState(PAGE);
  const hidden = job.attempts.length - shown;
  const counted = job.attempts.filter(({ counts }) => counts);
  return (
    <Section title="Attempts">
      {children}
      {queued.map((entry) => <PendingItem key={entry.id} entry={entry} />).reverse()}
      {job.attempts
        .slice(-shown)
        .reverse()
        .map((attempt) => (
          <AttemptCard key={attempt.id} job={job} attempt={attempt} number={counted.indexOf(attempt) + 1} />
        ))}
      {hidden > 0 && (
        <Button
          label={`Show earlier attempts (${hidden})`}
          variant="text"
          compact
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {!children && queued.length + job.attempts.length === 0 && (
        <Card>
          <Text color="muted">No attempts yet.</Text>
        </Card>
      )}
    </Section>
  );
}
