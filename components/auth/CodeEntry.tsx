import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { CodeBoxes } from '@/components/ui/CodeBoxes';
import { Notice } from '@/components/ui/Notice';
import { AUTH } from '@/domain/auth';
import { failedWith } from '@/hooks/failure';
import { useProof, useRequestCode, useSecondsToResend, type Purpose } from '@/hooks/signIn';
import type { AwaitedCode } from '@/services/auth/signIn';
import { MailNotice } from './MailNotice';

interface Props {
  awaited: AwaitedCode;
  purpose: Purpose;
  onProved?: () => void;
}

export function CodeEntry({ awaited, purpose, onProved }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const proof = useProof(purpose, onProved);
  const resend = useRequestCode();
  const wait = useSecondsToResend(resend.data ?? awaited);
  const { email } = awaited;

  function submit(code: string): void {
    // A code that never reached the server stays, to be sent again.
    proof.mutate({ email, code }, { onError: (error) => failedWith(error, 'wrongCode') && setTyped('') });
  }
  function askAgain(): void {
    proof.reset();
    setTyped('');
    resend.mutate(email);
  }

  return (
    <>
      <CodeBoxes
        value={typed}
        onChange={(code) => {
          proof.reset();
          setTyped(code);
        }}
        onComplete={submit}
        disabled={proof.isPending}
        error={(proof.error ?? resend.error)?.message}
      />
      {resend.isSuccess && proof.isIdle && <Notice tone="success" message="A new code is on its way. Use that one." />}
      <Button
        label="Verify"
        onPress={() => submit(typed)}
        disabled={typed.length < AUTH.codeDigits}
        loading={proof.isPending}
      />
      <Button
        label={wait > 0 ? `Resend in ${wait} s` : 'Resend code'}
        variant="text"
        compact
        onPress={askAgain}
        disabled={wait > 0}
        loading={resend.isPending}
      />
      <MailNotice />
    </>
  );
}
