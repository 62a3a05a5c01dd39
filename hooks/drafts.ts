import { useEffect, useMemo, useState } from 'react';
import { drafts } from '@/services/drafts';

export interface Draft<T> {
  /** False until storage has been read. */
  ready: boolean;
  /** What was stored when the screen opened. It does not follow `save`. */
  value: T | null;
  save(value: T): void;
  clear(): Promise<void>;
}

export function useDraft<T>(key: string): Draft<T> {
  const [read, setRead] = useState<{ key: string; value: T | null } | null>(null);
  useEffect(() => {
    let wanted = true;
    void drafts.read<T>(key).then((value) => wanted && setRead({ key, value }));
    return () => void (wanted = false);
  }, [key]);

  const actions = useMemo(
    () => ({ save: (value: T) => void drafts.write(key, value), clear: () => drafts.remove(key) }),
    [key],
  );
  return useMemo(
    () => ({ ...actions, ready: read?.key === key, value: read?.key === key ? read.value : null }),
    [actions, key, read],
  );
}
