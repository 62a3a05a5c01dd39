import { useRef, type ReactElement } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { strokesOf } from '@/domain/affidavitSignature';
import { useTheme } from '@/hooks/theme';
import type { SignaturePadProps } from './SignaturePad.types';

const BARE = `.m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
.m-signature-pad--footer { display: none; }`;

export function SignaturePad({ onStrokeStart, onChange }: SignaturePadProps): ReactElement {
  const { colors } = useTheme();
  const pad = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={pad}
      penColor={colors.ink}
      minDistance={2}
      webStyle={BARE}
      // On Android this keeps the page from taking a stroke for a scroll.
      nestedScrollEnabled
      webviewProps={{ 'aria-label': 'Signature pad' }}
      onBegin={onStrokeStart}
      onEnd={() => pad.current?.getData()}
      onGetData={(groups) => onChange(strokesOf(JSON.parse(groups)))}
      // iOS may end the web view while the app is away, and it comes back blank.
      onLoadEnd={() => onChange([])}
    />
  );
}
