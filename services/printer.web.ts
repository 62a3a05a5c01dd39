import type { PrintAffidavit } from './printer.types';

/** A browser can print a page but cannot hand over the PDF. */
export const printAffidavit: PrintAffidavit = null;
