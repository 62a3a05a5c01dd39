import type { ComponentType } from 'react';
import type * as parts from './signedInParts';

export type Parts = typeof parts;

/** Gives one of the parts in signedInParts.ts without tying the caller's bundle to it. */
export type SignedIn = (name: keyof Parts) => ComponentType;
