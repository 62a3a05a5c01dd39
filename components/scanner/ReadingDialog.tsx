import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { ScanResult } from '@/domain/capture';
import type { Scanner } from '@/hooks/scanner';
import { RESULT_LOOK } from './look';
import { ScannedCode } from './ScannedCode';

const ONCE_SAVED: Record<ScanResult, string> = {
  verified: 'This is the code that the job expects. The scan is saved.',
  mismatch: 'The scan is saved, with your confirmation.',
  recorded: 'The job has no code to compare it with. The scan is saved.',
};
const TO_CONFIRM = 'This is not the code that the job expects. Check that you have the right papers.';

export function ReadingDialog({ scanner, onDone }: { scanner: Scanner; onDone: () => void }): ReactElement | null {
  const { reading, showing, dismiss } = scanner;
  if (!reading) return null;
  const { result, step } = reading;
  const { label, ...look } = RESULT_LOOK[result];
  const isMismatch = result === 'mismatch';
  const wording =
    step === 'saved'
      ? {
          title: isMismatch ? 'Mismatch confirmed' : label,
          message: ONCE_SAVED[result],
          cancelLabel: 'Scan another',
          confirmLabel: 'Done',
          onConfirm(): void {
            dismiss();
            onDone();
          },
        }
      : {
          title: label,
          message: isMismatch ? TO_CONFIRM : undefined,
          cancelLabel: 'Scan again',
          confirmLabel: isMismatch ? 'Confirm mismatch' : 'Save scan',
          onConfirm: (): void => void scanner.save(reading),
        };
  return (
    <Dialog {...look} {...wording} visible={showing === 'reading'} loading={step === 'saving'} onCancel={dismiss}>
      <Card tone={look.tone}>
        <ScannedCode scan={reading} />
      </Card>
      {step === 'unsaved' && <Notice tone="danger" title="The scan was not saved" message={reading.failure} />}
    </Dialog>
  );
}
