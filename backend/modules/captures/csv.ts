/** Captures as a spreadsheet opens them (RFC 4180). */
import type { LocationRecord } from '@/domain/captureRecords';
import { describeFlags } from '@/domain/flags';

type Cell = string | number | boolean | null | undefined;
export type Columns<Item> = Record<string, (item: Item) => Cell>;

/** Excel reads a file without it in the local code page. */
const BYTE_ORDER_MARK = '\ufeff';

function cell(value: Cell): string {
  if (typeof value !== 'string') return String(value ?? '');
  // A spreadsheet would run such a text as a formula.
  const text = /^[=+\-@\t\r＝＋－＠]/.test(value) ? `'${value}` : value;
  return /[",;\r\n\t]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

const line = (cells: Cell[]): string => `${cells.map(cell).join(',')}\r\n`;

export const csvHead = <Item>(columns: Columns<Item>): string => BYTE_ORDER_MARK + line(Object.keys(columns));

export function csvRows<Item>(columns: Columns<Item>, items: Item[]): string {
  return items.map((item) => line(Object.values(columns).map((read) => read(item)))).join('');
}

/** Columns that are fields of the item, under their own names. */
export function fieldColumns<Name extends string>(...names: Name[]): Columns<Record<Name, Cell>> {
  return Object.fromEntries(names.map((name) => [name, (item) => item[name]]));
}

export const LOCATION_COLUMNS: Columns<LocationRecord> = {
  ...fieldColumns('at', 'lat', 'lng', 'accuracyM', 'byName', 'deviceName'),
  flags: (capture) =>
    describeFlags(capture)
      .map(({ label }) => label)
      .join('; '),
  ...fieldColumns('noLocationCause', 'noLocationNote', 'fixAt', 'timeZone', 'receivedAt', 'clockOffsetMs'),
  ...fieldColumns('id', 'jobId', 'byUserId', 'sessionId', 'deviceId'),
};
