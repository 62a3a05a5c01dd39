import type { SignedIn } from './signedIn.types';
import * as parts from './signedInParts';

export const signedIn: SignedIn = (name) => parts[name];
