import { useEffect, useRef, type ReactElement } from 'react';
import Pad from 'signature_pad';
import { strokesOf } from '@/domain/affidavitSignature';
import { useTheme } from '@/hooks/theme';
import type { SignaturePadProps } from './SignaturePad.types';

export function SignaturePad({ onStrokeStart, onChange }: SignaturePadProps): ReactElement {
  const { ink } = useTheme().colors;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const listeners = useRef({ onStrokeStart, onChange });
  useEffect(() => void (listeners.current = { onStrokeStart, onChange }));

  useEffect(() => {
    const canvas = canvasRef.current!;
    const pad = new Pad(canvas, { penColor: ink, minDistance: 2, throttle: 0 });
    pad.addEventListener('beginStroke', () => listeners.current.onStrokeStart());
    pad.addEventListener('endStroke', () => listeners.current.onChange(strokesOf(pad.toData())));
    // Setting a canvas's size wipes it.
    const sizing = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth * devicePixelRatio;
      canvas.height = canvas.clientHeight * devicePixelRatio;
      canvas.getContext('2d')!.scale(devicePixelRatio, devicePixelRatio);
      pad.redraw();
    });
    sizing.observe(canvas);
    return () => {
      sizing.disconnect();
      pad.off();
    };
  }, [ink]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label="Signature pad"
      style={{ width: '100%', height: '100%', cursor: 'crosshair' }}
    />
  );
}
