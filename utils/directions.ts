import { pointOf } from '@/domain/geo';
import type { Job } from '@/domain/job';
import { onOneLine } from '@/domain/text';

export type Destination = Pick<Job, 'address' | 'lat' | 'lng' | 'pinPrecision'>;

/**
 * The link that opens a job in a maps app: a `geo:` one for Android, or Apple's. Unless the pin is exact the address
 * is the search text, because the centre of a ZIP area is far from the door.
 */
export function directionsLink(job: Destination, kind: 'geo' | 'apple'): string {
  const pin = pointOf(job);
  const at = pin && `${pin.lat},${pin.lng}`;
  const isExact = pin && job.pinPrecision === 'manual';
  const address = encodeURIComponent(onOneLine(job.address));
  if (kind === 'geo') return `geo:${at ?? '0,0'}?q=${isExact ? at : address}`;
  return `https://maps.apple.com/?${isExact ? `daddr=${at}` : `q=${address}${at ? `&sll=${at}` : ''}`}`;
}
