import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { OUTCOME_LABELS, SERVED_OUTCOMES, type Outcome } from '@/domain/vocabulary';

const ANSWERS = [
  { value: 'left', label: 'Yes, I left them' },
  { value: 'kept', label: 'No' },
] as const;
const SERVES = SERVED_OUTCOMES.map((value) => ({ value, label: `Record as ${OUTCOME_LABELS[value].toLowerCase()}` }));

/** Papers left with someone who will not take them may be served all the same. Only the server can say. */
export function RefusalQuestion({ onServed }: { onServed: (outcome: Outcome) => void }): ReactElement {
  const [answer, setAnswer] = useState<'left' | 'kept'>();
  return (
    <Card tone="warning">
      <Choice label="Were the papers left?" options={ANSWERS} value={answer} onChange={setAnswer} />
      {answer === 'left' && (
        <Choice
          label="If that is service under your court’s rules"
          hint="Left as Refused, the job stays unserved."
          layout="list"
          options={SERVES}
          value={null}
          onChange={onServed}
        />
      )}
    </Card>
  );
}
