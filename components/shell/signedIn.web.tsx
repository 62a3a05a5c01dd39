import { useEffect, useState } from 'react';
import type { Parts, SignedIn } from './signedIn.types';

let loaded: Parts | undefined;
const load = async (): Promise<Parts> => (loaded ??= await import('./signedInParts'));

/** Not React.lazy, which suspends once for each part, and React then holds the page back for up to 300 ms. */
export const signedIn: SignedIn = (name) =>
  function SignedInPart() {
    const [parts, setParts] = useState(loaded);
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => void load().then(setParts, setFailure), []);
    if (failure) throw failure;
    const Part = parts?.[name];
    return Part ? <Part /> : null;
  };
