import type { ReactElement } from 'react';
import { Fact } from '@/components/ui/Fact';
import { scanResult } from '@/domain/capture';

export interface ScanFacts {
  code: string;
  format: string;
  expectedBarcode?: string | null;
}

/** The code that was read, and beneath it the expected one where they differ. */
export function ScannedCode({ scan: { code, format, expectedBarcode } }: { scan: ScanFacts }): ReactElement {
  return (
    <>
      <Fact label={`Scanned (${format})`} value={code.trim()} />
      {scanResult(code, expectedBarcode) === 'mismatch' && <Fact label="Expected" value={expectedBarcode} />}
    </>
  );
}
