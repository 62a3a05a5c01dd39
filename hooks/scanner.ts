/** Takes a scan from the shutter to the queue. A mismatch is stored only once the user has confirmed it. */
import { useRef, useState } from 'react';
import { scanResult, type ScanResult } from '@/domain/capture';
import { newCaptureId, type Capture, type Moment } from '@/hooks/capture';
import { haptics } from '@/services/haptics';
import { imaging } from '@/services/imaging';

export interface FoundCode {
  code: string;
  /** As people write it: "Code 128", "QR Code". */
  format: string;
}

/** The codes in a photo, the one nearest its middle first. */
export type ReadCodes = (photoUri: string) => Promise<FoundCode[]>;

export interface Reading extends FoundCode {
  id: string;
  moment: Moment | undefined;
  /** What the job expected when the photo was taken. */
  expectedBarcode: string | null;
  result: ScanResult;
  step: 'unconfirmed' | 'saving' | 'saved' | 'unsaved';
  /** Why it is unsaved. */
  failure?: string;
}

export interface Scanner {
  /** The latest. It outlasts `dismiss`, for a dialog that is still fading. */
  reading: Reading | null;
  showing: 'camera' | 'reading' | 'noCode' | 'readerFailed';
  onShutter(): void;
  onShot(photo: { uri: string }): Promise<void>;
  /** Confirms a mismatch, or repeats a save that failed. */
  save(reading: Reading): Promise<void>;
  dismiss(): void;
}

export function useScanner(capture: Capture, expectedBarcode: string | null, read: ReadCodes): Scanner {
  const moment = useRef<Moment>(undefined);
  const [reading, setReading] = useState<Reading | null>(null);
  const [showing, setShowing] = useState<Scanner['showing']>('camera');

  async function save(scan: Reading): Promise<void> {
    const { id, code, format, result } = scan;
    const content = { code, format, expectedBarcode: scan.expectedBarcode, confirmedMismatch: result === 'mismatch' };
    setReading({ ...scan, step: 'saving' });
    try {
      await capture.save({ kind: 'scan', id, moment: scan.moment, content });
      haptics.success();
      setReading({ ...scan, step: 'saved' });
    } catch (error) {
      haptics.error();
      setReading({ ...scan, step: 'unsaved', failure: (error as Error).message });
    }
    setShowing('reading');
  }

  return {
    reading,
    showing,
    save,
    dismiss: () => setShowing('camera'),
    onShutter() {
      moment.current = capture.mark();
      setShowing('camera');
    },
    async onShot({ uri }) {
      const codes = await read(uri).catch(() => null);
      imaging.dispose(uri);
      // Court papers often carry a postal or filing barcode beside the one that the job names.
      const found = codes?.find(({ code }) => scanResult(code, expectedBarcode) === 'verified') ?? codes?.[0];
      if (!found) {
        haptics.error();
        return setShowing(codes ? 'noCode' : 'readerFailed');
      }
      const result = scanResult(found.code, expectedBarcode);
      const scan: Reading = {
        ...found,
        id: newCaptureId(),
        moment: moment.current,
        expectedBarcode,
        result,
        step: 'unconfirmed',
      };
      if (result !== 'mismatch') return save(scan);
      haptics.error();
      setReading(scan);
      setShowing('reading');
    },
  };
}
